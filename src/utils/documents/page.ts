import { sumValues } from '../math';
import type { Shape } from './drawing';

/** US Letter inside half-inch margins, in points. */
export const PAGE_SIZE = { width: 540, height: 720 };

export const CORNER_RADIUS = 12;

/** A full-width part of a page. */
export interface Block {
  height: number;
  /** `y` is the top edge of the block. */
  drawShapes: (y: number) => Shape[];
}

export function createSpacer(height: number): Block {
  return { height, drawShapes: () => [] };
}

export const EMPTY_BLOCK = createSpacer(0);

/** Joins `blocks` into one that no page break can split. */
export function stackBlocks(blocks: Block[]): Block {
  const heights = blocks.map(({ height }) => height);
  return {
    height: sumValues(heights),
    drawShapes: y =>
      blocks.flatMap((block, index) => block.drawShapes(y + sumValues(heights.slice(0, index)))),
  };
}
