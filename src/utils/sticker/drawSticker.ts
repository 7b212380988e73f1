import type { Drawing } from '../documents/drawing';
import type { Sticker } from './buildSticker';
import { createFuelBlock } from './fuelBlock';
import { createListsBlock } from './listsBlock';
import { createRatingsBlock } from './ratingsBlock';
import { createContactBlock, createDescriptionBlock, createPriceBlock } from './sellerBlocks';
import { drawFooter, drawHeader, FOOTER_Y, HEADER_HEIGHT } from './stickerFrame';
import { type Block, STICKER_SIZE } from './stickerLayout';

const BODY_HEIGHT = FOOTER_Y - HEADER_HEIGHT;
const MIN_TOTAL_GAP_HEIGHT = 63;

function sumHeights(blocks: (Block | null)[]): number {
  return blocks.reduce((total, block) => total + (block?.height ?? 0), 0);
}

/** Returns the blocks from top to bottom. The lists get the height that the others leave. */
function createBodyBlocks(sticker: Sticker): Block[] {
  const priceBlock = createPriceBlock(sticker);
  const lowerBlocks = [
    createFuelBlock(sticker),
    createRatingsBlock(sticker),
    createDescriptionBlock(sticker),
    createContactBlock(sticker),
  ];
  const listsHeight = BODY_HEIGHT - MIN_TOTAL_GAP_HEIGHT - sumHeights([priceBlock, ...lowerBlocks]);
  const listsBlock = createListsBlock(sticker, listsHeight);
  return [priceBlock, listsBlock, ...lowerBlocks].filter(block => block !== null);
}

/** Lays out the preview and the PDF. The size is fixed, so no content can add a page. */
export function drawSticker(sticker: Sticker): Drawing {
  const blocks = createBodyBlocks(sticker);
  const gap = (BODY_HEIGHT - sumHeights(blocks)) / (blocks.length + 1);
  const bodyShapes = blocks.flatMap((block, index) =>
    block.drawShapes(HEADER_HEIGHT + sumHeights(blocks.slice(0, index)) + (index + 1) * gap),
  );
  return {
    ...STICKER_SIZE,
    shapes: [...drawHeader(sticker), ...bodyShapes, ...drawFooter(sticker)],
  };
}
