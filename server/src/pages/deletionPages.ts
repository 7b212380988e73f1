import { html } from '../http/html.ts';
import type { Page } from '../http/sendPage.ts';
import { type Operator, renderContactLink } from './operator.ts';

const CONSEQUENCES = html`
  <p>This deletes your profile, searches, saved vehicles, notes and layout. It can't be undone.</p>
  <p>
    <strong>It doesn't cancel a subscription.</strong> Cancel that in the App Store or Google Play,
    or the store will keep charging you.
  </p>
`;

export function renderRequestPage(invalidEmail?: string): Page {
  const error =
    invalidEmail === undefined
      ? ''
      : html`<p role="alert"><strong>Enter an email address, like you@example.com.</strong></p>`;
  return {
    title: 'Delete your account',
    body: html`
      ${CONSEQUENCES}
      <form method="post" action="/delete-account">
        <label for="email">The email address of your account</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          value="${invalidEmail ?? ''}"
          required
        />
        ${error}
        <button class="button">Email me a link</button>
      </form>
      <p>If you hid your address from us with Apple, enter the one that Apple made for Lotlight.</p>
    `,
  };
}

export function renderEmailSentPage(email: string, operator: Operator): Page {
  return {
    title: 'Check your email',
    body: html`
      <p>If ${email} has an account, a link to confirm is on its way.</p>
      <p>
        Nothing after a few minutes? <a href="/delete-account">Try again</a> or write to
        ${renderContactLink(operator)}.
      </p>
    `,
  };
}

export function renderConfirmationPage(token: string): Page {
  return {
    title: 'Delete your data?',
    body: html`
      ${CONSEQUENCES}
      <form method="post" action="/delete-account/confirm">
        <input type="hidden" name="token" value="${token}" />
        <button class="button">Delete everything</button>
      </form>
    `,
  };
}

export const LINK_EXPIRED_PAGE: Page = {
  title: 'That link has expired',
  body: html`<p>
    It is too old or was already used. <a href="/delete-account">Get a new link</a>.
  </p>`,
};

export const DELETED_PAGE: Page = {
  title: 'Your data is deleted',
  body: html`<p>If you have a subscription, cancel it in the App Store or Google Play.</p>`,
};
