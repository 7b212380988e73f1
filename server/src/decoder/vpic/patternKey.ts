// A pattern key is matched as a prefix of the VIN's key: positions 4-8, `|`, then positions 10-17.

/** The length of a key up to VIN position 11. The serial number follows. */
export const DESCRIPTOR_KEY_LENGTH = 8;

export function getVinKey(vin: string): string {
  return `${vin.slice(3, 8)}|${vin.slice(9)}`;
}

/** Returns one GLOB token per position of `key`: a character, a class, or `?` for any character. */
export function tokenizeKey(key: string): string[] {
  // A malformed class such as `[1-A-JT]` means 1, A to J, and T.
  const glob = key.toUpperCase().replace(/[*_]/g, '?').replaceAll('1-A-', '1A-');
  return glob.match(/\[[^\]]*\]|./g) ?? [];
}

export function toDescriptorGlob(key: string): string {
  return `${tokenizeKey(key).slice(0, DESCRIPTOR_KEY_LENGTH).join('')}*`;
}

/** Returns null if `key` accepts every serial number. */
export function toSerialGlob(key: string): string | null {
  const tokens = tokenizeKey(key).slice(DESCRIPTOR_KEY_LENGTH);
  return tokens.every(token => token === '?') ? null : `${tokens.join('')}*`;
}

function matchesToken(character: string, token: string): boolean {
  const ranges = [...token.matchAll(/(\w)(?:-(\w))?/g)];
  return ranges.some(([, first = '', last = first]) => character >= first && character <= last);
}

/** Counts the descriptor characters of `vin` that some of `keys` constrain and none allows. */
export function countInvalidCharacters(vin: string, keys: string[]): number {
  const tokenizedKeys = keys.map(tokenizeKey);
  const characters = [...getVinKey(vin).slice(0, DESCRIPTOR_KEY_LENGTH)];
  return characters.filter((character, index) => {
    const tokens = new Set(tokenizedKeys.map(key => key[index] ?? '?'));
    const constraints = [...tokens].filter(token => /\w/.test(token));
    return constraints.length > 0 && !constraints.some(token => matchesToken(character, token));
  }).length;
}
