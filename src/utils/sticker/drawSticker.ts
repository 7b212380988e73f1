import type { Drawing } from '../documents/drawing';
import { type Block, createSpacer, PAGE_SIZE, stackBlocks } from '../documents/page';
import type { Sticker } from './buildSticker';
import { createFuelBlock } from './fuelBlock';
import { createListsBlock } from './listsBlock';
import { createRatingsBlock } from './ratingsBlock';
import { createContactBlock, createDescriptionBlock, createPriceBlock } from './sellerBlocks';
import { drawFooter, drawHeader, FOOTER_Y, HEADER_HEIGHT } from './stickerFrame';

const BODY_HEIGHT = FOOTER_Y - HEADER_HEIGHT;
const MIN_TOTAL_GAP_HEIGHT = 63;

/** Returns the blocks from top to bottom. The lists get the height that the others leave. */
function createBodyBlocks(sticker: Sticker): Block[] {
  const priceBlock = createPriceBlock(sticker);
  const lowerBlocks = [
    createFuelBlock(sticker),
    createRatingsBlock(sticker),
    createDescriptionBlock(sticker),
    createContactBlock(sticker),
  ].filter(block => block !== null);
  const listsHeight =
    BODY_HEIGHT - MIN_TOTAL_GAP_HEIGHT - stackBlocks([priceBlock, ...lowerBlocks]).height;
  const listsBlock = createListsBlock(sticker, listsHeight);
  return [priceBlock, listsBlock, ...lowerBlocks].filter(block => block !== null);
}

/** Lays out the preview and the PDF. The size is fixed, so no content can add a page. */
export function drawSticker(sticker: Sticker): Drawing {
  const blocks = createBodyBlocks(sticker);
  const gap = (BODY_HEIGHT - stackBlocks(blocks).height) / (blocks.length + 1);
  const body = stackBlocks(blocks.flatMap(block => [createSpacer(gap), block]));
  return {
    ...PAGE_SIZE,
    shapes: [...drawHeader(sticker), ...body.drawShapes(HEADER_HEIGHT), ...drawFooter(sticker)],
  };
}
