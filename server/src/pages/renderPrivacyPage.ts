import { html } from '../http/html.ts';
import type { Page } from '../http/sendPage.ts';
import { type Operator, renderContactLink } from './operator.ts';

/** Keep it in step with docs/privacy.md, which maps each statement to the code. */
export function renderPrivacyPage(operator: Operator): Page {
  return {
    title: 'Privacy policy',
    body: html`
      <p>
        Lotlight is run by ${operator.name}. We don't sell your data, and the app has no advertising
        or analytics.
      </p>

      <h2>What we keep</h2>
      <ul>
        <li>
          Your email address and, if you sign in with Apple or Google, the ID they give us. Apple
          also gives us a token, which we use only to end that sign-in when you delete your account.
        </li>
        <li>The ZIP code you type. The app never asks for your phone's location.</li>
        <li>The VINs you search and save, what you enter about them, and your report layout.</li>
        <li>Your plan and the store's reference for it. We never see your payment details.</li>
      </ul>
      <p>
        We use these to sign you in, build your reports and count your free searches. They travel
        encrypted and stay at most until you delete your account. Your phone keeps a copy of your
        reports until you sign out.
      </p>

      <h2>Who else is involved</h2>
      <ul>
        <li>Reports and photos come from our server. No dealer or agency learns who searched.</li>
        <li>Our mail service receives your address to deliver the emails you ask for.</li>
        <li>
          Apple or Google knows that you use Lotlight if you sign in or pay through them. A purchase
          carries your account's random ID.
        </li>
        <li>A website that you open from a report, such as a dealer's, has its own policy.</li>
      </ul>

      <h2>The camera</h2>
      <p>
        VINs are read on your phone, and no picture is uploaded. On Android, the scanner is Google's
        ML Kit, and the app is built with its usage reporting disconnected.
      </p>

      <h2>Your choices</h2>
      <p>
        Choose Delete my data in the app's Account tab, or
        <a href="/delete-account">delete your account here</a>. Your data leaves our database at
        once. Cached market values and a subscription's status remain, with no link to you. An
        earlier backup holds your data for less than 30 days more.
      </p>
      <p>For a copy of your data, or with any question, write to ${renderContactLink(operator)}.</p>
    `,
  };
}
