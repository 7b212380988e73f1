import { html } from '../http/html.ts';
import type { Page } from '../http/sendPage.ts';
import { type Operator, renderContactLink } from './operator.ts';

export function renderTermsPage(operator: Operator): Page {
  return {
    title: 'Terms of use',
    body: html`
      <p>Lotlight is run by ${operator.name}. By using it, you agree to these terms.</p>

      <h2>What a report is</h2>
      <p>
        A report combines US government data with dealers' listings. Either can be late, incomplete
        or wrong. Values, payments, insurance and other costs are estimates, not offers, quotes or
        appraisals.
      </p>
      <p>
        Recalls, complaints and ratings are matched by year, make and model, so a report can't tell
        whether one vehicle was repaired. It is not a title, accident or theft history, and it
        doesn't replace an inspection. A window sticker made in the app is not the manufacturer's
        label.
      </p>

      <h2>Free searches and subscriptions</h2>
      <p>
        A new account has a limited number of free searches. The Monthly and Yearly plans have no
        limit. The App Store or Google Play charges the price shown before you subscribe, and renews
        the plan automatically until you cancel it there. After you cancel, it lasts to the end of
        the period you paid for. The store handles refunds.
      </p>
      <p>Deleting your account or the app does not cancel a subscription.</p>

      <h2>Fair use</h2>
      <p>
        Use Lotlight to research vehicles that you might buy, sell or own. Don't copy its data in
        bulk or resell it. Listing photos belong to their owners.
      </p>

      <h2>Contact</h2>
      <p>
        Write to ${renderContactLink(operator)}. The <a href="/privacy">privacy policy</a> says what
        we keep and how to delete it.
      </p>
    `,
  };
}
