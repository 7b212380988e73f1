import { fitText } from '../fitText';

/** Holds three lines of ten characters at `maxFontSize`. */
const CONSTRAINTS = { font: 'mono', maxFontSize: 10, width: 62, height: 40 } as const;

test('wraps at spaces and keeps maxFontSize when the text fits', () => {
  expect(fitText('one owner, new tires', CONSTRAINTS)).toEqual({
    lines: ['one owner,', 'new tires'],
    fontSize: 10,
  });
});

test('breaks a word that is wider than a line', () => {
  expect(fitText('abcdefghijkl', CONSTRAINTS).lines).toEqual(['abcdefghij', 'kl']);
});

test('keeps line breaks and drops blank lines', () => {
  expect(fitText('one\r\n\r\n  two ', CONSTRAINTS).lines).toEqual(['one', 'two']);
});

test('reduces fontSize instead of truncating', () => {
  expect(fitText('a'.repeat(20), { ...CONSTRAINTS, maxLineCount: 1 })).toEqual({
    lines: ['a'.repeat(20)],
    fontSize: 5,
  });
});

test('does not split a surrogate pair', () => {
  expect(fitText('abcdefghi🚗🚗', CONSTRAINTS).lines).toEqual(['abcdefghi🚗', '🚗']);
});
