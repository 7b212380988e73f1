import { formatCompact, formatCount, formatDate, formatDollars } from '../format';

test('formatDollars puts the minus sign before the dollar sign', () => {
  expect(formatDollars(-1050)).toBe('−$1,050');
});

test('formatDollars shows no sign for an amount that rounds to zero', () => {
  expect(formatDollars(-0.2)).toBe('$0');
});

test.each([
  [950, '950'],
  [7240, '7.2k'],
  [8000, '8k'],
  [58_200, '58k'],
])('formatCompact formats %d as %s', (value, expected) => {
  expect(formatCompact(value)).toBe(expected);
});

test('formatCount uses the singular for a count of 1 only', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'recall'))).toEqual([
    '0 recalls',
    '1 recall',
    '2 recalls',
  ]);
});

test('formatDate keeps the calendar day of a date without a time', () => {
  expect(formatDate('2027-01-01')).toBe('Jan 1, 2027');
});

test.each([
  ['2025', '2025'],
  ['2026-10', 'Oct 2026'],
])('formatDate adds no precision to %s', (date, expectedText) => {
  expect(formatDate(date)).toBe(expectedText);
});
