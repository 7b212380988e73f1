import type { VpicNames } from './modelNames.ts';
import { TRIM_ABBREVIATIONS } from './nameSpellings.ts';
import { normalizeName } from './titleCase.ts';
import { removePlatformCode, removeTrimNoise } from './trimNoise.ts';

/** A longer list of alternatives says only that the VIN does not determine the trim. */
const MAX_LIST_LENGTH = 30;
const MAX_LIST_ITEM_COUNT = 3;

const BODY_STYLE = /(?<!Gran |Power )\b(?:Sedan|Coupe|Convertible|Hatchback|Wagon|SUV|SAV)\b/gi;
/** A slash separates alternatives, except within a badge such as R/T. */
const LIST_SEPARATOR = /[,;]| or |(?<!\b[A-Z])\/|\/(?![A-Z]\b)/;
const UNINFORMATIVE_NAME =
  /^(?:High|Medium|Mid|Mid Size|Low|Top|N|Normal|N\/A|Others?|Unknown|Incomplete|(?:All )?New|Fleet(?: Vehicle)?|Canada|Mexico|US)$/i;

/** Removes the body style, the model's words, a doubled word, and the punctuation left behind. */
function removeRepeatedWords(name: string, modelWords: Set<string>): string {
  return name
    .replace(BODY_STYLE, '')
    .split(' ')
    .filter(word => word !== '-' && !modelWords.has(word.toLowerCase()))
    .join(' ')
    .replace(/\b(\w+) +\1\b/, '$1')
    .replace(/^[\s.:&-]+|(?:[\s.:&-]|\band\b)+$/g, '');
}

function expandAbbreviations(name: string): string {
  return name.replace(/\w+/g, word => TRIM_ABBREVIATIONS[word.toUpperCase()] ?? word);
}

/** Returns the distinct trim names in `text`, which may be a list. */
function parseTrimNames(text: string, modelWords: Set<string>): string[] {
  const names = text
    .split(LIST_SEPARATOR)
    .filter(name => /\w/.test(name))
    .map(name => normalizeName(expandAbbreviations(removeRepeatedWords(name, modelWords))))
    .filter(name => !UNINFORMATIVE_NAME.test(name));
  // In "M5 / M5 Competition" the first item has no name of its own, but remains an alternative.
  return names.some(Boolean) ? [...new Set(names.map(name => name || 'Base'))] : [];
}

function joinIfShort(names: string[]): string | null {
  const text = names.join(' / ');
  const isShortList = names.length <= MAX_LIST_ITEM_COUNT && text.length <= MAX_LIST_LENGTH;
  return text && (names.length === 1 || isShortList) ? text : null;
}

/** Removes each name that extends another: "SX, SX X-Line" becomes "SX". */
function removeVariants(names: string[]): string[] {
  return names.filter(
    name => !names.some(base => name.startsWith(`${base} `) || name.startsWith(`${base}-`)),
  );
}

/** Returns the trim as a badge or a listing would give it, from `trim` or else from `series`. */
export function formatTrim({ make, trim, series }: VpicNames, displayModel: string): string | null {
  const modelWords = new Set(displayModel.toLowerCase().split(' '));
  for (const text of [trim, series && removePlatformCode(make, series)]) {
    const names = text ? parseTrimNames(removeTrimNoise(make, text), modelWords) : [];
    if (names.length > 0) {
      return joinIfShort(names) ?? joinIfShort(removeVariants(names));
    }
  }
  return null;
}
