import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the email. */
  sendEmail(email: EmailContent & { to: string }): Promise<void>;
}

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

/** Covers the whole exchange, so that a slow server fails within the app's 15 s timeout. */
export const SEND_TIMEOUT_MS = 10_000;
/** Applies to each SMTP step, and closes a stalled connection. */
const STEP_TIMEOUT_MS = 6000;

async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error(`The SMTP server did not accept the email within ${timeoutMs} ms`);
}

export function createSmtpMailer(
  { from, ...connection }: SmtpSettings,
  timeoutMs = SEND_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    ...connection,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });

  return {
    async sendEmail({ to, ...content }) {
      await Promise.race([
        transport.sendMail({ ...content, from, to: { name: '', address: to } }),
        rejectAfterTimeout(timeoutMs),
      ]);
    },
  };
}
