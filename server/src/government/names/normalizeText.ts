/**
 * Returns `text` as upper-case words and numbers with one space between them, so that "F-150",
 * "F150" and "f 150" are equal. A slash, which separates alternatives, is kept as a word.
 */
export function normalizeText(text: string): string {
  const plainText = text
    .normalize('NFD')
    .toUpperCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('&', ' AND ')
    .replaceAll('+', ' PLUS ');
  return plainText.match(/[A-Z]+|\d+|\//g)?.join(' ') ?? '';
}

/** Returns only the letters and digits of `text`, so that "CR-V" and "CRV" are equal. */
export function toNameKey(text: string): string {
  return text.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** Whether the normalized `text` contains the normalized `phrase` as whole words. */
export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${text} `.includes(` ${phrase} `);
}
