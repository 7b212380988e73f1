import type { VpicNames } from './modelNames.ts';
import { collapseSpaces, normalizeNameCase, removeParentheticals } from './titleCase.ts';

/** A longer list of alternatives says only that the VIN does not determine the trim. */
const MAX_LIST_LENGTH = 30;
const MAX_LIST_ITEM_COUNT = 3;

/** Text that vPIC files under trim or series but that no badge carries. */
const NOISE_PATTERNS = [
  // Toyota and Porsche chassis codes: ASV50L, Type 992.
  /\b(?:[A-Z]{3,4}\d{2,3}L)+\b|\b[A-Z]{3,4}\d{2,3}(?=\/[A-Z]{3,4}\d)|\bType (?:9\w\w|[A-Z]\d\w?)\b/g,
  // Product lines and payload ratings.
  /\b(?:\w{1,3}[- ]Series|Super Duty|Econoline)\b|\b(?:\d\/)?\d[- ]ton\b|\b[1-5]500(?: ?HD)?\b/gi,
  // Body, cab and axle descriptions, which other fields carry.
  /\b(?:Style ?side|Flare ?side|Monocoque(?: Chassis)?|(?:Single|Dual) Rear Wheels?|SRW|DRW)\b/gi,
  /\b(?:Super ?(?:Crew|Cab)|(?:Regular|Double|Crew|Quad|Extended|King) Cab|[2-5][- ]?(?:Door|Dr))\b/gi,
  /(?<!Gran |Power )\b(?:Sedan|Coupe|Convertible|Hatchback|Wagon|SUV|SAV)\b/gi,
  /(?<![\w-])(?:[FRA24]WD|4x[24])\b/gi,
  // Makers' internal grade levels.
  /\b(?:(?:High|Middle|Mid|Low|Core|Entry|Top)[- ]*)+grade\b|\bMiddle(?:-(?:low|high))?\b/gi,
  /\b(?:Grade|Package|Pkg|Navi?|Honda Sensing)\b\.?/gi,
];
/** Equipment after a trim's name: "Limited+M/R+NAVI", "SEL w/ Convenience". */
const EQUIPMENT_SUFFIX = /(?:\+\s*\w|\bw\/|\bwith(?:out)?\b)[^,]*/gi;
/** A slash separates alternatives, except within a badge such as R/T. */
const LIST_SEPARATOR = /[,;]| or |(?<!\b[A-Z])\/|\/(?![A-Z]\b)/;
const UNINFORMATIVE_NAME =
  /^(?:\d?|High|Mid|Low|Top|STD|N\/A|Other|Unknown|Fleet|Canada|Mexico|US)$/i;

/** These makes file a platform code such as WK or DT under series. */
const PLATFORM_CODE_MAKES = new Set([
  'CHRYSLER',
  'DODGE',
  'JEEP',
  'RAM',
  'PLYMOUTH',
  'FIAT',
  'ALFA ROMEO',
]);
const PLATFORM_CODE = /^(?!SE|ES|GT)[A-Z][A-Z\d](?:\d\d)?\b/;

function cleanName(name: string, modelWords: Set<string>): string {
  const words = collapseSpaces(name).split(' ');
  // Short words stay: the Panamera 4 and the Model S would otherwise be confused with repetition.
  const ownWords = words.filter(word => word.length < 3 || !modelWords.has(word.toLowerCase()));
  return normalizeNameCase(ownWords.join(' ').replace(/^[\s.:-]+|[\s.:-]+$/g, ''))
    .replace(/[- ]4M(?:ATIC)?\b/i, ' 4MATIC')
    .replace(/-(V\d)$/, ' $1');
}

/** Returns the distinct trim names in `text`, which may be a list. */
function parseTrimNames(text: string, modelWords: Set<string>): string[] {
  const withoutEquipment = removeParentheticals(text).replace(EQUIPMENT_SUFFIX, '');
  const names = NOISE_PATTERNS.reduce(
    (rest, pattern) => rest.replace(pattern, ' '),
    withoutEquipment,
  )
    .split(LIST_SEPARATOR)
    .map(name => cleanName(name, modelWords))
    .filter(name => !UNINFORMATIVE_NAME.test(name));
  return [...new Set(names)];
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
  const seriesText = PLATFORM_CODE_MAKES.has(make) ? series?.replace(PLATFORM_CODE, '') : series;
  for (const text of [trim, seriesText]) {
    const names = text ? parseTrimNames(text, modelWords) : [];
    if (names.length > 0) {
      return joinIfShort(names) ?? joinIfShort(removeVariants(names));
    }
  }
  return null;
}
