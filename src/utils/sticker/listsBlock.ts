import { printColors } from '../../constants/theme';
import type { Shape } from '../documents/drawing';
import { drawText } from '../documents/drawText';
import { fitText } from '../documents/fitText';
import type { Block } from '../documents/page';
import type { Sticker } from './buildSticker';
import { CONTENT, TEXT_STYLES } from './stickerLayout';

const COLUMN_GAP = 20;
const HEADING_HEIGHT = 24;
const COMPACT_ROW_HEIGHT = 15;
const MAX_ROW_HEIGHT = 24;

interface List {
  heading: string;
  items: string[];
}

interface ListLayout {
  x: number;
  y: number;
  width: number;
  rowHeight: number;
}

/** Draws one row per item, all at the font size that fits the longest. */
function drawList({ heading, items }: List, { x, y, width, rowHeight }: ListLayout): Shape[] {
  const row = { ...TEXT_STYLES.body, x, width, height: rowHeight };
  const maxFontSize = Math.min(...items.map(item => fitText(item, row).fontSize));
  return [
    ...drawText(heading, { ...TEXT_STYLES.heading, x, y, width }),
    { kind: 'rect', x, y: y + 18, width, height: 1.25, fill: printColors.foreground },
    ...items.flatMap((item, index) =>
      drawText(item, { ...row, y: y + HEADING_HEIGHT + index * rowHeight, maxFontSize }),
    ),
  ];
}

/** Sets the specifications beside the equipment, with rows that shrink to fit `maxHeight`. */
export function createListsBlock(sticker: Sticker, maxHeight: number): Block | null {
  const equipmentHeading = sticker.isEquipmentConfirmed ? 'EQUIPMENT' : 'STANDARD EQUIPMENT';
  const lists = [
    { heading: 'SPECIFICATIONS', items: sticker.specifications },
    { heading: equipmentHeading, items: sticker.equipment },
  ].filter(({ items }) => items.length > 0);
  if (lists.length === 0) return null;

  const rowCount = Math.max(...lists.map(({ items }) => items.length));
  const availableRowHeight = (maxHeight - HEADING_HEIGHT) / rowCount;
  // Above the compact height, half of the spare space is left to the gaps between blocks.
  const sharedRowHeight = (availableRowHeight + COMPACT_ROW_HEIGHT) / 2;
  const rowHeight = Math.min(MAX_ROW_HEIGHT, availableRowHeight, sharedRowHeight);
  const width = (CONTENT.width + COLUMN_GAP) / lists.length - COLUMN_GAP;
  return {
    height: HEADING_HEIGHT + rowCount * rowHeight,
    drawShapes: y =>
      lists.flatMap((list, index) =>
        drawList(list, { x: CONTENT.x + index * (width + COLUMN_GAP), y, width, rowHeight }),
      ),
  };
}
