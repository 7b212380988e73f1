import { printColors } from '../../constants/theme';
import { drawText } from '../documents/drawText';
import { fitText, LINE_HEIGHT, splitParagraphs } from '../documents/fitText';
import type { Block } from '../documents/page';
import { joinDetails } from '../format';
import type { Sticker } from './buildSticker';
import { CONTENT, TEXT_STYLES } from './stickerLayout';

const PRICE_LABEL_COLUMN = { x: CONTENT.x, width: 150 };
const PRICE_COLUMN = {
  x: CONTENT.x + PRICE_LABEL_COLUMN.width,
  width: CONTENT.width - PRICE_LABEL_COLUMN.width,
};
/** More lines than this would need an illegible font size, so they are joined instead. */
const MAX_PARAGRAPH_COUNT = 4;

export function createPriceBlock({ askingPrice }: Sticker): Block {
  const height = 56;
  return {
    height,
    drawShapes: y => [
      ...drawText('ASKING PRICE', { ...PRICE_LABEL_COLUMN, ...TEXT_STYLES.overline, y, height }),
      ...drawText(askingPrice ?? 'Ask the seller', {
        ...PRICE_COLUMN,
        ...(askingPrice === null ? TEXT_STYLES.title : TEXT_STYLES.price),
        // Digits are shorter than their line box, so it can overlap the gaps around the block.
        y: y - 12,
        height: height + 24,
        textAnchor: 'end',
      }),
    ],
  };
}

export function createDescriptionBlock({ description }: Sticker): Block | null {
  const paragraphs = splitParagraphs(description);
  if (paragraphs.length === 0) return null;

  const text = paragraphs.length > MAX_PARAGRAPH_COUNT ? joinDetails(paragraphs) : description;
  const style = { ...CONTENT, ...TEXT_STYLES.body };
  const { lines, fontSize } = fitText(text, { ...style, height: 60 });
  const height = lines.length * fontSize * LINE_HEIGHT;
  return { height, drawShapes: y => drawText(text, { ...style, y, height }) };
}

export function createContactBlock({ contact }: Sticker): Block | null {
  const text = joinDetails(splitParagraphs(contact));
  if (text === '') return null;

  const height = 34;
  const textBox = { x: CONTENT.x + 10, width: CONTENT.width - 20, height: height - 6 };
  return {
    height,
    drawShapes: y => [
      { kind: 'rect', ...CONTENT, y, height, rx: 9, fill: printColors.header },
      ...drawText(text, { ...textBox, ...TEXT_STYLES.contact, y: y + 3, fill: printColors.paper }),
    ],
  };
}
