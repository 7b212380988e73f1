import { capitalizeWord, normalizeName } from '../../decoder/display/titleCase.ts';
import { GENERIC_NAME_WORD, PROPER_PHRASE, WORD_SPELLINGS } from './wordSpellings.ts';

const MIN_UPPER_CASE_SHARE = 0.9;
const WORD = /[A-Z\d]+(?:'[A-Z]+)?/gi;
const SENTENCE_BOUNDARY = /(?<=[.!?]"?)(?<!\b(?:INC|CO|CORP|LTD|NO|[A-Z]\.[A-Z])\.) /;
/** The files drop line breaks, which joins sentences: "FIRE.THE DEALER". */
const UNSPACED_PERIOD =
  /(?<=[A-Za-z]{2}|[\d)])(?<!WWW|www)\.(?!(?:COM|GOV|DOT|NET|ORG)\b|\S*@)(?=[A-Z][A-Za-z]|A )/g;

function isUpperCase(sentence: string): boolean {
  const letters = sentence.replace(/[^A-Z]/gi, '');
  return letters.replace(/[a-z]/g, '').length > MIN_UPPER_CASE_SHARE * letters.length;
}

function spellWord(word: string, nameWords: ReadonlySet<string>): string {
  const spelling = WORD_SPELLINGS.get(word);
  if (spelling) return spelling;
  if (word === 'A') return 'a';
  if (word.length === 1 || /\d|^[^AEIOUY]+$/.test(word)) return word;
  return nameWords.has(word) && !GENERIC_NAME_WORD.test(word)
    ? normalizeName(word)
    : word.toLowerCase();
}

function convertSentence(sentence: string, nameWords: ReadonlySet<string>): string {
  return sentence
    .replace(WORD, word => {
      const [stem = '', suffix] = word.split("'");
      return spellWord(stem, nameWords) + (suffix ? `'${suffix.toLowerCase()}` : '');
    })
    .replace(/\ba(?=-pillar|\/C\b)/g, 'A')
    .replace(PROPER_PHRASE, phrase => phrase.replace(WORD, capitalizeWord))
    .replace(/^\W*[a-z]/, start => start.toUpperCase());
}

/**
 * Converts each all-capitals sentence of `text` and leaves the others. Acronyms and codes keep
 * their capitals, and so do the makes and models in `names`.
 */
export function toSentenceCase(text: string, names: readonly string[] = []): string {
  const nameWords = new Set(names.join(' ').toUpperCase().match(WORD));
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(UNSPACED_PERIOD, '. ')
    .split(SENTENCE_BOUNDARY)
    .map(sentence => (isUpperCase(sentence) ? convertSentence(sentence, nameWords) : sentence))
    .join(' ');
}
