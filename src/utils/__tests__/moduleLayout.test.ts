import { areLayoutsEqual, resolveLayout } from '../moduleLayout';

const DEFAULT_ORDER = ['a', 'b', 'c', 'd'];

describe('resolveLayout', () => {
  test.each([
    ['uses the default order for an empty layout', '', 'abcd'],
    ['keeps a complete order', 'dbca', 'dbca'],
    ['inserts a new key after its default predecessor', 'dba', 'dbca'],
    ['keeps consecutive new keys in their default order', 'da', 'dabc'],
    ["does not put a new first key above the user's first module", 'dbc', 'dabc'],
    ['drops unknown keys', 'dxcba', 'dcba'],
  ])('%s', (_, storedOrder, expectedOrder) => {
    const { order } = resolveLayout(DEFAULT_ORDER, { order: [...storedOrder], hidden: [] });

    expect(order.join('')).toBe(expectedOrder);
  });

  test('drops unknown hidden keys', () => {
    expect(resolveLayout(DEFAULT_ORDER, { order: [], hidden: ['x', 'b'] }).hidden).toEqual(['b']);
  });
});

describe('areLayoutsEqual', () => {
  const layout = { order: DEFAULT_ORDER, hidden: ['a', 'b'] };

  test.each([
    [true, { hidden: ['b', 'a'] }],
    [false, { hidden: ['a'] }],
    [false, { order: ['b', 'a', 'c', 'd'] }],
  ])('returns %s after the change %j', (expected, change) => {
    expect(areLayoutsEqual(layout, { ...layout, ...change })).toBe(expected);
  });
});
