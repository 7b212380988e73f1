import { printColors } from '../../constants/theme';
import type { Shape } from '../documents/drawing';
import { drawText } from '../documents/drawText';
import { type Block, CORNER_RADIUS } from '../documents/page';
import type { Sticker } from './buildSticker';
import { CONTENT, TEXT_STYLES } from './stickerLayout';

const HEIGHT = 86;
const LEGEND_BOX = { x: CONTENT.x + 122, width: CONTENT.width - 244, height: 14 };
const FIGURES_COLUMN = { x: CONTENT.x + 70, width: CONTENT.width - 80 };
/** The width of the combined figure's cell, relative to each other cell. */
const COMBINED_CELL_SPAN = 1.6;
const CELL_PADDING = 7;

const PUMP_PATH = 'M4 21V5q0-2 2-2h6q2 0 2 2v16M2 21h14M4 10h10M14 13h3v4a2 2 0 0 0 4 0V9l-3-4';
const BOLT_PATH = 'M14 2 4 14h7l-1 8 10-12h-7z';

function drawFrame(iconPath: string, y: number): Shape[] {
  const outline = { fill: 'none', stroke: printColors.foreground, strokeWidth: 2 };
  const legend = { ...LEGEND_BOX, ...TEXT_STYLES.heading, y, textAnchor: 'middle' } as const;
  const transform = `translate(${CONTENT.x + 20} ${y + 25}) scale(1.8)`;
  return [
    { kind: 'rect', ...CONTENT, ...outline, y: y + 7, height: HEIGHT - 7, rx: CORNER_RADIUS },
    { kind: 'rect', ...LEGEND_BOX, y, fill: printColors.paper },
    ...drawText('EPA FUEL ECONOMY WHEN NEW', legend),
    { kind: 'path', ...outline, d: iconPath, transform },
  ];
}

function drawFigures(figures: Sticker['fuelFigures'], y: number): Shape[] {
  if (figures.length === 0) {
    const style = { ...CONTENT, ...TEXT_STYLES.body, textAnchor: 'middle' } as const;
    return drawText('Not available', { ...style, y: y + 37 });
  }

  const cellWidth = FIGURES_COLUMN.width / (figures.length - 1 + COMBINED_CELL_SPAN);
  return figures.flatMap(({ label, value }, index) => {
    const isCombined = index === 0;
    const cellOffset = isCombined ? 0 : index - 1 + COMBINED_CELL_SPAN;
    const maxFontSize = isCombined ? 42 : 28;
    const cell = {
      x: FIGURES_COLUMN.x + cellOffset * cellWidth + CELL_PADDING,
      width: cellWidth * (isCombined ? COMBINED_CELL_SPAN : 1) - 2 * CELL_PADDING,
      textAnchor: 'middle',
      maxLineCount: 1,
    } as const;
    return [
      ...drawText(value, { ...cell, y: y + 14, height: 53, font: 'mono', maxFontSize }),
      ...drawText(label, { ...cell, y: y + 62, font: 'bold', maxFontSize: 11 }),
    ];
  });
}

export function createFuelBlock({ fuelFigures, isElectric }: Sticker): Block {
  const iconPath = isElectric ? BOLT_PATH : PUMP_PATH;
  return {
    height: HEIGHT,
    drawShapes: y => [...drawFrame(iconPath, y), ...drawFigures(fuelFigures, y)],
  };
}
