import { printColors } from '../../constants/theme';
import type { DocumentFont } from '../documents/documentFonts';
import { drawText } from '../documents/drawText';
import { type Block, PAGE_SIZE, stackBlocks } from '../documents/page';
import { formatCount } from '../format';
import { createParagraph } from './reportBlocks';

const ROW_HEIGHT = 18;
const FIGURE_COLUMN_WIDTH = 72;
const LABEL_WIDTH = PAGE_SIZE.width - 2 * FIGURE_COLUMN_WIDTH;

interface TableRow {
  label: string;
  detail?: string;
  value: string;
}

export function createTableRow(
  { label, detail = '', value }: TableRow,
  labelFont: DocumentFont = 'regular',
): Block {
  const cell = { height: ROW_HEIGHT, maxFontSize: 9 };
  const figureCell = {
    ...cell,
    width: FIGURE_COLUMN_WIDTH,
    textAnchor: 'end',
    maxLineCount: 1,
  } as const;
  return {
    height: ROW_HEIGHT,
    drawShapes: y => [
      { kind: 'rect', x: 0, y, width: PAGE_SIZE.width, height: 1, fill: printColors.tile },
      ...drawText(label, { ...cell, x: 0, y, width: LABEL_WIDTH, font: labelFont }),
      ...drawText(detail, { ...figureCell, x: LABEL_WIDTH, y, font: 'regular' }),
      ...drawText(value, { ...figureCell, x: LABEL_WIDTH + FIGURE_COLUMN_WIDTH, y, font: 'mono' }),
    ],
  };
}

/** Draws `rows`, and counts the rest of `totalCount` under them. `noun` is singular. */
export function createTable(rows: TableRow[], totalCount: number, noun: string): Block {
  const omittedCount = totalCount - rows.length;
  return stackBlocks([
    ...rows.map(row => createTableRow(row)),
    createParagraph(
      omittedCount > 0 ? `Not shown: ${formatCount(omittedCount, `more ${noun}`)}.` : null,
      'caption',
    ),
  ]);
}
