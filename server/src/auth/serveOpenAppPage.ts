import type { Request, Response } from 'express';
import { html } from '../http/html.ts';
import { sendPage } from '../http/sendPage.ts';

/** The target of the emailed link. Mail scanners open links, so it never consumes the token. */
export function serveOpenAppPage(request: Request, response: Response): void {
  const { token } = request.query;
  if (typeof token !== 'string' || token === '') {
    sendPage(response.status(400), {
      title: 'This link is incomplete',
      body: html`<p>
        Open Lotlight and enter the 6-digit code from the email, or send a new link.
      </p>`,
    });
    return;
  }

  const deepLink = `lotlight://auth/open?${new URLSearchParams({ token })}`;
  sendPage(response, {
    title: 'Finish signing in',
    body: html`
      <p>Tap the button on the phone that has Lotlight.</p>
      <a class="button" href="${deepLink}">Open Lotlight</a>
      <p>Reading this on another device? Enter the 6-digit code from the email in the app.</p>
    `,
  });
}
