import { printColors } from '../../constants/theme';
import type { Shape, TextShape } from './drawing';
import { fitText, LINE_HEIGHT, type TextConstraints } from './fitText';

/** The distance from the middle of a line to its baseline: half the height of a capital. */
const BASELINE_OFFSET_EM = 0.36;
const AVERAGE_CHARACTER_WIDTH_EM = 0.52;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

interface TextOptions extends Omit<TextConstraints, 'height'> {
  x: number;
  y: number;
  /** Defaults to one line at `maxFontSize`. */
  height?: number;
  textAnchor?: TextShape['textAnchor'];
  fill?: string;
}

/** Fits `text` into the box of `options`, centered vertically. Returns one shape per line. */
export function drawText(text: string, options: TextOptions): TextShape[] {
  const { x, y, width, height = options.maxFontSize * LINE_HEIGHT, font } = options;
  const { letterSpacingEm = 0, textAnchor = 'start', fill = printColors.foreground } = options;
  const { lines, fontSize } = fitText(text, { ...options, height });
  const middleIndex = (lines.length - 1) / 2;

  return lines.map((line, index) => ({
    kind: 'text',
    text: line,
    x: x + width * ANCHOR_FRACTIONS[textAnchor],
    y: y + height / 2 + ((index - middleIndex) * LINE_HEIGHT + BASELINE_OFFSET_EM) * fontSize,
    font,
    fontSize,
    letterSpacing: letterSpacingEm * fontSize,
    textAnchor,
    fill,
  }));
}

/** Returns a bar of about the size of a text `shape`, and any other shape unchanged. */
export function replaceTextWithBar(shape: Shape): Shape {
  if (shape.kind !== 'text') return shape;

  const width = shape.text.length * shape.fontSize * AVERAGE_CHARACTER_WIDTH_EM;
  const height = shape.fontSize / 2;
  const x = shape.x - width * ANCHOR_FRACTIONS[shape.textAnchor];
  return { kind: 'rect', x, y: shape.y - height, width, height, rx: height / 2, fill: shape.fill };
}
