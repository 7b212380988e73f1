import type { EmailContent } from '../mail/mailer.ts';
import { renderActionEmail } from '../mail/renderActionEmail.ts';
import { LINK_LIFETIME_MINUTES } from './magicLinkStore.ts';

export function renderSignInEmail(link: string, code: string): EmailContent {
  return renderActionEmail({
    subject: 'Sign in to Lotlight',
    introduction: `Open this link on your phone. It works once, within ${LINK_LIFETIME_MINUTES} minutes.`,
    buttonLabel: 'Sign in',
    link,
    code: {
      instruction: 'Reading this on another device? Enter this code in the app:',
      digits: code,
    },
    footnote:
      "Never share this link or code. If you didn't ask to sign in, you can ignore this email.",
  });
}
