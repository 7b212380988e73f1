import iconv from 'iconv-lite';
import { capitalizeWord, normalizeName } from '../../decoder/display/titleCase.ts';
import { GENERIC_NAME_WORD, PROPER_PHRASE, WORD_SPELLINGS } from './wordSpellings.ts';

const MIN_UPPER_CASE_SHARE = 0.9;
const WORD = /[A-Z\d]+(?:'[A-Z]+)?/gi;
const SENTENCE_BOUNDARY = /(?<=[.!?]"?)(?<!\b(?:INC|CO|CORP|LTD|NO|[A-Z]\.[A-Z])\.) /;
/** The files drop line breaks, which joins sentences: "FIRE.THE DEALER". */
const UNSPACED_PERIOD =
  /(?<=[A-Za-z]{2}|[\d)])(?<!WWW|www)\.(?!(?:COM|GOV|DOT|NET|ORG)\b|\S*@)(?=[A-Z][A-Za-z]|A )/g;

/** Older records have Windows-1252 quotation marks that were read as Latin-1 control characters. */
function repairPunctuation(text: string): string {
  return text
    .replace(/[\x80-\x9f]/g, character => iconv.decode(Buffer.from(character, 'latin1'), 'win1252'))
    .replaceAll('’', "'");
}

/** Returns the acronyms that `text` defines, such as CEM in "CENTRAL ELECTRONIC MODULE (CEM)". */
function listDefinedAcronyms(text: string): string[] {
  return [...text.matchAll(/(?<=\()[A-Z]{2,5}(?=\))/g)]
    .filter(({ 0: acronym, index }) =>
      text.slice(0, index).match(/\b\w/g)?.join('').endsWith(acronym),
    )
    .map(([acronym]) => acronym);
}

function isUpperCase(sentence: string): boolean {
  const letters = sentence.replace(/[^A-Z]/gi, '');
  return letters.replace(/[a-z]/g, '').length > MIN_UPPER_CASE_SHARE * letters.length;
}

function spellWord(word: string, spellings: ReadonlyMap<string, string>): string {
  const spelling = WORD_SPELLINGS.get(word);
  if (spelling) return spelling;
  if (word === 'A') return 'a';
  if (word.length === 1 || /\d|^[^AEIOUY]+$/.test(word)) return word;
  return spellings.get(word) ?? word.toLowerCase();
}

function convertSentence(sentence: string, spellings: ReadonlyMap<string, string>): string {
  return sentence
    .replace(WORD, word => {
      const [stem = '', suffix] = word.split("'");
      return spellWord(stem, spellings) + (suffix ? `'${suffix.toLowerCase()}` : '');
    })
    .replace(/\ba(?=-pillar|\/C\b)/g, 'A')
    .replace(/\bMY(?= \d{4})/g, 'model year')
    .replace(PROPER_PHRASE, phrase => phrase.replace(WORD, capitalizeWord))
    .replace(/^\W*[a-z]/, start => start.toUpperCase());
}

/**
 * Converts each all-capitals sentence of `text` and leaves the others. Acronyms and codes keep
 * their capitals, and so do the makes and models in `names`.
 */
export function toSentenceCase(text: string, names: readonly string[] = []): string {
  const nameWords = new Set(names.join(' ').toUpperCase().match(WORD));
  const spellings = new Map<string, string>([
    ...[...nameWords]
      .filter(word => !GENERIC_NAME_WORD.test(word))
      .map(word => [word, normalizeName(word)] as const),
    ...listDefinedAcronyms(text).map(acronym => [acronym, acronym] as const),
  ]);
  return repairPunctuation(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(UNSPACED_PERIOD, '. ')
    .split(SENTENCE_BOUNDARY)
    .map(sentence => (isUpperCase(sentence) ? convertSentence(sentence, spellings) : sentence))
    .join(' ');
}
