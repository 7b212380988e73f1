import { printColors } from '../../constants/theme';
import type { Shape } from '../documents/drawing';
import { drawStars } from '../documents/drawStars';
import { drawText } from '../documents/drawText';
import { fitText, LINE_HEIGHT } from '../documents/fitText';
import { type Block, createSpacer, EMPTY_BLOCK, PAGE_SIZE, stackBlocks } from '../documents/page';

/** A longer paragraph gets a smaller font, so that every block fits on one page. */
const MAX_PARAGRAPH_HEIGHT = 540;
const PARAGRAPH_GAP = 4;
const TILE = { height: 46, gap: 8, padding: 10, cornerRadius: 8 };

const PARAGRAPH_STYLES = {
  title: { font: 'bold', maxFontSize: 13 },
  strong: { font: 'bold', maxFontSize: 9.5 },
  body: { font: 'regular', maxFontSize: 9.5 },
  caption: { font: 'regular', maxFontSize: 8, fill: printColors.foregroundMuted },
} as const;

interface PrintedFigure {
  label: string;
  /** A number is a star count. */
  value: string | number;
}

/** An empty or null `text` takes no space. */
export function createParagraph(
  text: string | null,
  styleName: keyof typeof PARAGRAPH_STYLES = 'body',
  inset = 0,
): Block {
  if (!text) return EMPTY_BLOCK;

  const options = { ...PARAGRAPH_STYLES[styleName], x: inset, width: PAGE_SIZE.width - 2 * inset };
  const { lines, fontSize } = fitText(text, { ...options, height: MAX_PARAGRAPH_HEIGHT });
  const height = lines.length * fontSize * LINE_HEIGHT;
  return {
    height: height + PARAGRAPH_GAP,
    drawShapes: y => drawText(text, { ...options, y, height }),
  };
}

/** A section title over a rule, with `credit` at the trailing edge. */
export function createHeading(title: string, credit: string): Block {
  const titleWidth = 210;
  return {
    height: 37,
    drawShapes: y => [
      ...drawText(title, { ...PARAGRAPH_STYLES.title, x: 0, y: y + 10, width: titleWidth }),
      ...drawText(credit, {
        ...PARAGRAPH_STYLES.caption,
        x: titleWidth,
        y: y + 9,
        width: PAGE_SIZE.width - titleWidth,
        height: 20,
        textAnchor: 'end',
      }),
      {
        kind: 'rect',
        x: 0,
        y: y + 29,
        width: PAGE_SIZE.width,
        height: 1,
        fill: printColors.header,
      },
    ],
  };
}

function drawTile({ label, value }: PrintedFigure, x: number, y: number, width: number): Shape[] {
  const textBox = { x: x + TILE.padding, width: width - 2 * TILE.padding, maxLineCount: 1 };
  return [
    {
      kind: 'rect',
      x,
      y,
      width,
      height: TILE.height,
      rx: TILE.cornerRadius,
      fill: printColors.tile,
    },
    ...drawText(label, { ...PARAGRAPH_STYLES.caption, ...textBox, y: y + 8 }),
    ...(typeof value === 'number'
      ? drawStars(value, 16, { x: textBox.x, y: y + 21 }).shapes
      : drawText(value, {
          ...textBox,
          y: y + 20,
          font: 'mono',
          maxFontSize: 15,
          letterSpacingEm: -0.03,
        })),
  ];
}

export function createFigureRow(figures: PrintedFigure[]): Block {
  const columnWidth = (PAGE_SIZE.width + TILE.gap) / figures.length;
  return {
    height: TILE.height + TILE.gap,
    drawShapes: y =>
      figures.flatMap((figure, index) =>
        drawTile(figure, index * columnWidth, y, columnWidth - TILE.gap),
      ),
  };
}

export function createAlert(title: string, message: string): Block {
  const content = stackBlocks([
    createSpacer(TILE.padding),
    createParagraph(title, 'title', TILE.padding + 2),
    createParagraph(message, 'body', TILE.padding + 2),
    createSpacer(TILE.padding - PARAGRAPH_GAP),
  ]);
  return {
    height: content.height + TILE.gap,
    drawShapes: y => [
      {
        kind: 'rect',
        x: 1,
        y,
        width: PAGE_SIZE.width - 2,
        height: content.height,
        rx: TILE.cornerRadius,
        fill: 'none',
        stroke: printColors.alert,
        strokeWidth: 2,
      },
      ...content.drawShapes(y),
    ],
  };
}
