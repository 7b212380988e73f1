/** Rules match by pattern because NHTSA rewords its lookup values between releases. */
export type TextRules<T> = [pattern: RegExp, result: T][];

/** Returns the result of the first rule that matches `text`. */
export function matchText<T>(text: string | null, rules: TextRules<T>): T | null {
  return text === null ? null : (rules.find(([pattern]) => pattern.test(text))?.[1] ?? null);
}
