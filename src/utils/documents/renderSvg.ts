import type { Drawing, Shape } from './drawing';
import { type Html, html } from './html';

function renderShape(shape: Shape): Html {
  if (shape.kind === 'text') {
    return html`<text
      x="${shape.x}"
      y="${shape.y}"
      class="${shape.font}"
      font-size="${shape.fontSize}"
      letter-spacing="${shape.letterSpacing}"
      text-anchor="${shape.textAnchor}"
      fill="${shape.fill}"
      >${shape.text}</text
    >`;
  }

  const { fill, stroke = 'none', strokeWidth = 1 } = shape;
  const style = html`fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"`;
  if (shape.kind === 'path') {
    return html`<path d="${shape.d}" transform="${shape.transform}" ${style} />`;
  }
  const { x, y, width, height, rx = 0 } = shape;
  return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" ${style} />`;
}

/** Returns an inline SVG. Its fills print even where CSS backgrounds do not. */
export function renderSvg({ width, height, shapes }: Drawing): Html {
  return html`<svg
    width="${width}"
    height="${height}"
    viewBox="0 0 ${width} ${height}"
    stroke-linecap="round"
    stroke-linejoin="round"
    text-rendering="geometricPrecision"
  >
    ${shapes.map(renderShape)}
  </svg>`;
}
