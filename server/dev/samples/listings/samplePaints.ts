export interface SamplePaint {
  code: string;
  name: string;
  hex: string;
}

/** The first color is that of the sample VIN itself. */
export type SamplePalette = [SamplePaint, ...SamplePaint[]];

export const SAMPLE_PAINTS = {
  accord: [
    { code: 'B-588P', name: 'Obsidian Blue Pearl', hex: '#27478A' },
    { code: 'NH-883P', name: 'Platinum White Pearl', hex: '#F0F0EC' },
    { code: 'NH-731P', name: 'Crystal Black Pearl', hex: '#14151A' },
    { code: 'NH-797M', name: 'Modern Steel Metallic', hex: '#5A5D62' },
    { code: 'NH-830M', name: 'Lunar Silver Metallic', hex: '#B0B4B9' },
    { code: 'R-569M', name: 'Radiant Red Metallic', hex: '#9C1622' },
  ],
  accord2003: [
    { code: 'NH-623M', name: 'Satin Silver Metallic', hex: '#BCC0C4' },
    { code: 'NH-578', name: 'Taffeta White', hex: '#F3F3EF' },
    { code: 'B-92P', name: 'Nighthawk Black Pearl', hex: '#14161E' },
  ],
  camry: [
    { code: '1J9', name: 'Celestial Silver Metallic', hex: '#AEB3B9' },
    { code: '040', name: 'Super White', hex: '#F4F4F1' },
    { code: '218', name: 'Midnight Black Metallic', hex: '#15171C' },
    { code: '1H1', name: 'Predawn Gray Mica', hex: '#66676A' },
    { code: '3T3', name: 'Ruby Flare Pearl', hex: '#97192A' },
  ],
  rav4: [
    { code: '3T3', name: 'Ruby Flare Pearl', hex: '#97192A' },
    { code: '040', name: 'Super White', hex: '#F4F4F1' },
    { code: '218', name: 'Midnight Black Metallic', hex: '#15171C' },
    { code: '1G3', name: 'Magnetic Gray Metallic', hex: '#5B5E63' },
    { code: '8X8', name: 'Blueprint', hex: '#223A6E' },
  ],
  prius: [
    { code: '8X7', name: 'Electric Storm Blue', hex: '#1F6FC0' },
    { code: '1F7', name: 'Classic Silver Metallic', hex: '#BBBEC2' },
    { code: '070', name: 'Blizzard Pearl', hex: '#F0EFE9' },
    { code: '1G3', name: 'Magnetic Gray Metallic', hex: '#5B5E63' },
  ],
  rav4Prime: [
    { code: '8X8', name: 'Blueprint', hex: '#223A6E' },
    { code: '3U5', name: 'Supersonic Red', hex: '#B3131F' },
    { code: '070', name: 'Blizzard Pearl', hex: '#F0EFE9' },
    { code: '1G3', name: 'Magnetic Gray Metallic', hex: '#5B5E63' },
  ],
  grandCherokee: [
    { code: 'PW7', name: 'Bright White', hex: '#F4F5F3' },
    { code: 'PXJ', name: 'Diamond Black Crystal Pearl', hex: '#15161A' },
    { code: 'PAU', name: 'Granite Crystal Metallic', hex: '#53555A' },
    { code: 'PSC', name: 'Billet Silver Metallic', hex: '#A5A9AE' },
    { code: 'PRV', name: 'Velvet Red Pearl', hex: '#711824' },
  ],
  outback: [
    { code: 'SAZ', name: 'Abyss Blue Pearl', hex: '#2C4A75' },
    { code: 'K1X', name: 'Crystal White Pearl', hex: '#F0F0EC' },
    { code: 'D4S', name: 'Crystal Black Silica', hex: '#14151A' },
    { code: 'G1U', name: 'Ice Silver Metallic', hex: '#BCC2C8' },
    { code: 'P8Y', name: 'Magnetite Gray Metallic', hex: '#585C62' },
  ],
  v60: [
    { code: '723', name: 'Denim Blue Metallic', hex: '#34496B' },
    { code: '707', name: 'Crystal White Pearl', hex: '#F0F0EA' },
    { code: '717', name: 'Onyx Black Metallic', hex: '#15161A' },
    { code: '714', name: 'Osmium Gray Metallic', hex: '#737A82' },
  ],
  f150: [
    { code: 'PQ', name: 'Race Red', hex: '#CE1B22' },
    { code: 'YZ', name: 'Oxford White', hex: '#F3F3F0' },
    { code: 'UM', name: 'Agate Black Metallic', hex: '#15161A' },
    { code: 'JS', name: 'Iconic Silver Metallic', hex: '#B2B6BB' },
    { code: 'J7', name: 'Magnetic Metallic', hex: '#55585D' },
  ],
  model3: [
    { code: 'PPMR', name: 'Red Multi-Coat', hex: '#A8121F' },
    { code: 'PPSW', name: 'Pearl White Multi-Coat', hex: '#F0F0EE' },
    { code: 'PBSB', name: 'Solid Black', hex: '#121317' },
    { code: 'PMNG', name: 'Midnight Silver Metallic', hex: '#565B63' },
    { code: 'PPSB', name: 'Deep Blue Metallic', hex: '#1B3F8F' },
  ],
  telluride: [
    { code: 'GMS', name: 'Dark Moss', hex: '#33473C' },
    { code: 'GWP', name: 'Glacial White Pearl', hex: '#F0F1EE' },
    { code: 'EB', name: 'Ebony Black', hex: '#14151A' },
    { code: 'KDG', name: 'Gravity Gray', hex: '#53565C' },
  ],
} satisfies Record<string, SamplePalette>;
