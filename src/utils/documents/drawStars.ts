import { printColors } from '../../constants/theme';
import type { Drawing } from './drawing';

const MAX_STAR_COUNT = 5;
const STAR_PATH_SIZE = 24;
const STAR_PATH = 'M12 3l3 6.2 6.7.9-4.9 4.7 1.2 6.7-6-3.2-6 3.2 1.2-6.7-4.9-4.7 6.7-.9z';

/** Draws `starCount` solid stars out of five. The rest are outlines, which need no color. */
export function drawStars(starCount: number, size: number, { x, y } = { x: 0, y: 0 }): Drawing {
  return {
    width: size * MAX_STAR_COUNT,
    height: size,
    shapes: Array.from({ length: MAX_STAR_COUNT }, (_, index) => ({
      kind: 'path',
      d: STAR_PATH,
      transform: `translate(${x + index * size} ${y}) scale(${size / STAR_PATH_SIZE})`,
      fill: index < starCount ? printColors.foreground : 'none',
      stroke: printColors.foreground,
      strokeWidth: 1.4,
    })),
  };
}
