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

/** Applies to each SMTP step, so that a stalled server fails within the app's 15 s timeout. */
const STEP_TIMEOUT_MS = 6000;

export function createSmtpMailer({ from, ...connection }: SmtpSettings): Mailer {
  const transport = createTransport({
    ...connection,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });

  return {
    async sendEmail({ to, ...content }) {
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
