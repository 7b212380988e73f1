import type { Shape } from '../documents/drawing';
import { drawStars } from '../documents/drawStars';
import { drawText } from '../documents/drawText';
import type { Block } from '../documents/page';
import type { Sticker } from './buildSticker';
import { CONTENT, TEXT_STYLES } from './stickerLayout';

const STAR_SIZE = 20;
const CELL_WIDTH = 5 * STAR_SIZE;

function drawRatings(ratings: Sticker['ratings'], y: number): Shape[] {
  if (ratings.length === 0) {
    return drawText('Not available', { ...CONTENT, ...TEXT_STYLES.body, y: y + 4 });
  }

  const cellStep = (CONTENT.width - CELL_WIDTH) / (ratings.length - 1);
  return ratings.flatMap(({ label, value }, index) => {
    const cell = { x: CONTENT.x + index * cellStep, y, width: CELL_WIDTH, maxLineCount: 1 };
    const valueCell = { ...cell, y: y + 15, height: STAR_SIZE };
    return [
      ...drawText(label, { ...cell, ...TEXT_STYLES.caption }),
      ...(typeof value === 'number'
        ? drawStars(value, STAR_SIZE, valueCell).shapes
        : drawText(value, { ...valueCell, font: 'bold', maxFontSize: 12 })),
    ];
  });
}

export function createRatingsBlock({ ratings, isRatedBefore2011 }: Sticker): Block {
  const note = isRatedBefore2011 ? 'Not comparable with ratings since 2011' : '';
  return {
    height: 54,
    drawShapes: y => [
      ...drawText('NHTSA SAFETY RATINGS', { ...CONTENT, ...TEXT_STYLES.heading, y }),
      ...drawText(note, { ...CONTENT, ...TEXT_STYLES.caption, y, textAnchor: 'end' }),
      ...drawRatings(ratings, y + 19),
    ],
  };
}
