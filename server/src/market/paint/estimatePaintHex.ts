const COLOR_FAMILIES = [
  { hex: '#F1F1EE', words: 'white snow blizzard alabaster ivory' },
  { hex: '#15161A', words: 'black ebony onyx obsidian' },
  { hex: '#B9BDC2', words: 'silver quicksilver aluminum' },
  { hex: '#6D7278', words: 'gray grey steel granite graphite charcoal gunmetal magnetic' },
  { hex: '#25508F', words: 'blue navy blueprint' },
  { hex: '#A81C26', words: 'red scarlet crimson' },
  { hex: '#5E1A26', words: 'burgundy maroon' },
  { hex: '#35583F', words: 'green moss' },
  { hex: '#1F6F73', words: 'teal turquoise' },
  { hex: '#5A4132', words: 'brown bronze mocha coffee mahogany' },
  { hex: '#C5B596', words: 'beige tan champagne cream' },
  { hex: '#B6954A', words: 'gold' },
  { hex: '#D6621F', words: 'orange copper' },
  { hex: '#E8C323', words: 'yellow' },
  { hex: '#53307A', words: 'purple violet plum' },
];

const HEX_BY_WORD = new Map(
  COLOR_FAMILIES.flatMap(({ hex, words }) => words.split(' ').map(word => [word, hex] as const)),
);

/** Returns a swatch for the last color word of `paintName`: "Obsidian Blue Pearl" is blue. */
export function estimatePaintHex(paintName: string): string | null {
  const words = paintName.toLowerCase().split(/[^a-z]+/);
  return words.map(word => HEX_BY_WORD.get(word)).findLast(hex => hex !== undefined) ?? null;
}
