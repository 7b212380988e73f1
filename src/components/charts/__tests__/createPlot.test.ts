import { createPlot } from '../createPlot';
import { formatDollarTick } from '../formatTick';

const SIZE = { width: 300, height: 200 };
const POINTS = [
  { x: 0, y: 21_000 },
  { x: 5, y: 22_400 },
];

test('maps the x extent to the edges of the plot', () => {
  const { scaleX, left, right } = createPlot({ points: POINTS, ...SIZE });

  expect([scaleX(0), scaleX(5)]).toEqual([left, right]);
});

test('starts the y axis at 0 when isZeroBased is set', () => {
  const { scaleY, bottom } = createPlot({ points: POINTS, isZeroBased: true, ...SIZE });

  expect(scaleY(0)).toBe(bottom);
});

test('gives a constant series several y ticks', () => {
  const { yTicks } = createPlot({ points: [{ x: 1, y: 20_000 }], ...SIZE });

  expect(yTicks.length).toBeGreaterThan(1);
});

test('gives ticks less than $1,000 apart distinct labels', () => {
  const { yTicks } = createPlot({ points: POINTS, ...SIZE });

  expect(yTicks.map(formatDollarTick)).toEqual(['$21k', '$21.5k', '$22k', '$22.5k']);
});
