import type { Response } from 'express';
import { html, type Html } from './html.ts';
import { COLORS, FONT_FAMILY } from './pageStyle.ts';

export interface Page {
  title: string;
  body: Html;
}

const STYLESHEET = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 600px;
    margin: 0 auto;
    padding: 40px 18px;
    background: ${COLORS.background};
    color: ${COLORS.foregroundMuted};
    font: 16px/1.55 ${FONT_FAMILY};
  }
  header {
    margin-bottom: 18px;
    color: ${COLORS.accent};
    font-size: 22px;
    font-weight: 800;
    letter-spacing: -0.03em;
  }
  main {
    padding: 24px;
    border-radius: 22px;
    background: ${COLORS.card};
    overflow-wrap: break-word;
  }
  main > :last-child {
    margin-bottom: 0;
  }
  h1,
  h2 {
    color: ${COLORS.foreground};
    line-height: 1.15;
    letter-spacing: -0.03em;
  }
  h1 {
    margin-top: 0;
    font-size: 30px;
  }
  a {
    color: ${COLORS.accent};
  }
  strong,
  label {
    color: ${COLORS.foreground};
  }
  ul {
    padding-left: 20px;
  }
  input {
    width: 100%;
    margin-top: 6px;
    padding: 14px;
    border: 1px solid ${COLORS.foregroundMuted};
    border-radius: 16px;
    background: ${COLORS.cardRaised};
    color: ${COLORS.foreground};
    font: inherit;
  }
  .button {
    display: block;
    width: 100%;
    margin: 20px 0;
    padding: 14px;
    border: 0;
    border-radius: 16px;
    background: ${COLORS.accent};
    color: ${COLORS.onAccent};
    font: inherit;
    font-weight: 800;
    text-align: center;
    text-decoration: none;
  }
  .button:active {
    opacity: 0.8;
  }
</style>`;

/** Sends `body` inside the layout that all server pages share. */
export function sendPage(response: Response, { title, body }: Page): void {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${title} · Lotlight</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>Lotlight</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  // A page can contain a single-use token.
  response.set('Cache-Control', 'no-store').type('html').send(page.markup);
}
