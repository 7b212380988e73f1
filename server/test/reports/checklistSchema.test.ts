import { expect, test } from 'vitest';
import { checklistSchema } from '../../src/reports/checklistSchema.ts';

const MARK = { status: 'problem', note: '<b>Pulls left</b>' };

function buildMarks(markCount: number) {
  const keys = [...'abcdefghi'].flatMap(first => [...'abcdefghi'].map(second => first + second));
  return Object.fromEntries(keys.slice(0, markCount).map(key => [key, MARK]));
}

test('accepts 80 marks unchanged', () => {
  expect(checklistSchema.parse(buildMarks(80))).toEqual(buildMarks(80));
});

test.each([
  ['81 marks', buildMarks(81)],
  ['an unknown status', { brakes: { ...MARK, status: 'maybe' } }],
  ['a note of 201 characters', { brakes: { ...MARK, note: 'a'.repeat(201) } }],
  ['a key with a space', { 'front brakes': MARK }],
])('rejects %s', (_, marks) => {
  expect(checklistSchema.safeParse(marks).success).toBe(false);
});
