const WORD = /\p{L}[\p{L}\d]*/gu;

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/** Returns a function that title-cases text, except for the words in `spellings`. */
export function createTitleCaser(spellings: string[]): (text: string) => string {
  const spellingsByWord = new Map(spellings.map(word => [word.toUpperCase(), word]));
  return text =>
    text.replace(WORD, word => spellingsByWord.get(word.toUpperCase()) ?? capitalizeWord(word));
}

/** Badges of four or more letters that makers write in capitals, although they have a vowel. */
const UPPER_CASE_BADGES = new Set([
  'PHEV',
  'PZEV',
  'SULEV',
  'ULEV',
  'MHEV',
  'FCEV',
  'TFSI',
  'DOHC',
  'SOHC',
  'VTEC',
  'NISMO',
  'IROC',
]);
/** Three-letter words. Any other three capitals are taken to be a badge, such as XLE. */
const SHORT_WORDS = new Set([
  'BIG',
  'CAB',
  'CAR',
  'ECO',
  'FIT',
  'NEW',
  'OFF',
  'ONE',
  'POP',
  'PRO',
  'RIO',
  'TOP',
  'TWO',
  'VAN',
]);

/** Title-cases the upper-case words of a model or trim name, and keeps badges such as RAV4 or SLT. */
export function normalizeNameCase(name: string): string {
  return name.replace(/\b[A-Z]{3,}\b/g, word => {
    const isWord =
      word.length > 3
        ? /[AEIOUY]/.test(word) && !UPPER_CASE_BADGES.has(word)
        : SHORT_WORDS.has(word);
    return isWord ? capitalizeWord(word) : word;
  });
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function removeParentheticals(text: string): string {
  return collapseSpaces(text.replace(/\([^)]*\)?/g, ' '));
}
