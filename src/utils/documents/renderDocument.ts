import { printColors } from '../../constants/theme';
import { DOCUMENT_FONTS } from './documentFonts';
import { type Html, html } from './html';

// The URLs are relative to the app's bundled fonts. Without `swap`, a web view that prints before a
// font has loaded leaves its text blank.
const FONT_CSS = Object.entries(DOCUMENT_FONTS).map(
  ([className, { family, weight, fallback }]) => `
    @font-face {
      font-family: ${family}; font-weight: ${weight}; src: url(${family}.ttf); font-display: swap;
    }
    .${className} { font-family: ${family}, ${fallback}; font-weight: ${weight}; }`,
);

// The half-inch margin is a percentage of the page width, so it holds at any scale that a web view
// prints at. No bottom margin is set, so rounding cannot add a blank page.
const PAGE_CSS = `
  @page { size: letter; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${printColors.foreground}; -webkit-text-size-adjust: none; }
  .page { padding: 5.88% 5.88% 0; font-variant-ligatures: none; }
  .page + .page { break-before: page; }
  .page > svg { display: block; width: 100%; height: auto; }`;

interface DocumentContent {
  title: string;
  pages: Html[];
  /** Inserted without escaping, so it must not hold user input. */
  css?: string;
}

/** Returns a US Letter HTML document that loads nothing from the network. */
export function renderDocument({ title, pages, css = '' }: DocumentContent): string {
  const styleElement = { markup: `<style>${[...FONT_CSS, PAGE_CSS, css].join('')}</style>` };
  return html`<!doctype html>
    <html lang="en-US">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body class="regular">
        ${pages.map(page => html`<section class="page">${page}</section>`)}
      </body>
    </html>`.markup;
}
