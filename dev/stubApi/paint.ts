import type { Paint } from '../../src/services/api/generated/schema';

const PALETTE = [
  { code: 'NH-731P', name: 'Crystal Black Pearl', hex: '#101114' },
  { code: 'B-575P', name: 'Still Night Pearl', hex: '#1F3F94' },
];

export const STUB_PAINT: Paint = {
  paintName: 'Still Night Pearl',
  paintCode: 'B-575P',
  paintHex: '#1F3F94',
  palette: PALETTE,
  paletteScope: 'model',
  knownCodes: [...PALETTE, { code: 'R-513', name: 'Rallye Red', hex: '#C4161C' }],
};
