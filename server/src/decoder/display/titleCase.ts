import { NAME_SPELLINGS, PHRASE_SPELLINGS } from './nameSpellings.ts';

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

/** Four or more capitals with a vowel, or a listed short word. Others are badges, such as XLE. */
const UPPER_CASE_WORD =
  /\b(?:(?=[A-Z]*[AEIOUY])[A-Z]{4,}|BIG|CAB|CAR|ECO|FIT|LUX|OFF|ONE|POP|PRO|RIO|VAN)\b/g;

/** Spells a model or trim name as its maker does, and keeps badges such as RAV4 in capitals. */
export function normalizeName(name: string): string {
  const text = PHRASE_SPELLINGS.reduce(
    (result, [pattern, phrase]) => result.replace(pattern, phrase),
    name,
  );
  return collapseSpaces(text).replace(
    /[\w-]+/g,
    word => NAME_SPELLINGS.get(word.toUpperCase()) ?? word.replace(UPPER_CASE_WORD, capitalizeWord),
  );
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function removeParentheticals(text: string): string {
  return collapseSpaces(text.replace(/\([^)]*\)?|\[[^\]]*\]?/g, ' '));
}
