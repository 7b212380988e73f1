import { html } from '../http/html.ts';
import { COLORS, FONT_FAMILY } from '../http/pageStyle.ts';
import type { EmailContent } from './mailer.ts';

interface ActionEmail {
  subject: string;
  introduction: string;
  buttonLabel: string;
  link: string;
  code?: { instruction: string; digits: string };
  footnote: string;
}

/** Renders an email with one button. Styles are inline because many mail clients drop stylesheets. */
export function renderActionEmail(email: ActionEmail): EmailContent {
  const { subject, introduction, buttonLabel, link, code, footnote } = email;

  const codeBlock = code
    ? html`<p>${code.instruction}</p>
        <p
          style="padding: 14px; border-radius: 16px; background: ${COLORS.cardRaised}; color: ${COLORS.foreground}; font: bold 30px Menlo, Consolas, monospace; letter-spacing: 6px; text-align: center"
        >
          ${code.digits}
        </p>`
    : '';

  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
      </head>
      <body style="margin: 0; background: ${COLORS.background}">
        <div
          style="max-width: 460px; margin: 0 auto; padding: 24px 18px; background: ${COLORS.background}; color: ${COLORS.foregroundMuted}; font: 16px/1.55 ${FONT_FAMILY}"
        >
          <p style="color: ${COLORS.accent}; font-size: 22px; font-weight: 800">Lotlight</p>
          <div style="padding: 24px 24px 1px; border-radius: 22px; background: ${COLORS.card}">
            <h1 style="margin: 0; color: ${COLORS.foreground}; font-size: 26px; line-height: 1.15">
              ${subject}
            </h1>
            <p>${introduction}</p>
            <a
              href="${link}"
              style="display: block; margin: 24px 0; padding: 14px; border-radius: 16px; background: ${COLORS.accent}; color: ${COLORS.onAccent}; font-weight: 800; text-align: center; text-decoration: none"
              >${buttonLabel}</a
            >
            ${codeBlock}
          </div>
          <p style="font-size: 13px">${footnote}</p>
        </div>
      </body>
    </html>`;

  const codeParagraphs = code ? [code.instruction, code.digits] : [];
  const text = [subject, introduction, link, ...codeParagraphs, footnote].join('\n\n');
  return { subject, text, html: document.markup };
}
