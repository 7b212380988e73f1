import JsBarcode from 'jsbarcode';
import { printColors } from '../../constants/theme';
import type { Box, Shape } from './drawing';

/** Draws `value` as Code 39 across the box. The caller leaves a quiet zone on both sides. */
export function drawBarcode(value: string, { x, y, width, height }: Box): Shape {
  // Given a plain object instead of an element, JsBarcode stores the modules in it as 0s and 1s.
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, value, { format: 'CODE39' });
  const modules = output.encodings.map(({ data }) => data).join('');

  const bars = Array.from(
    modules.matchAll(/1+/g),
    bar => `M${bar.index} 0h${bar[0].length}v1H${bar.index}z`,
  );
  return {
    kind: 'path',
    d: bars.join(''),
    transform: `translate(${x} ${y}) scale(${width / modules.length} ${height})`,
    fill: printColors.foreground,
  };
}
