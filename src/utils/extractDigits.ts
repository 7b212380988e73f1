/** Returns the first `maxLength` digits of typed or pasted `text`. */
export function extractDigits(text: string, maxLength: number): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, maxLength);
}
