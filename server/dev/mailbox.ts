import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer, type Mailer } from '../src/mail/mailer.ts';

export interface ReceivedEmail {
  to: string;
  link: string | null;
  code: string | null;
  html: string;
}

export interface Mailbox {
  /** The production mailer, pointed at this mailbox. */
  mailer: Mailer;
  /** Without `to`, returns the latest email to any address. */
  findLatestEmail(to?: string): ReceivedEmail | undefined;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

/** Starts an SMTP server on an ephemeral loopback port. It keeps emails in memory. */
export async function startMailbox(): Promise<Mailbox> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseEmail(stream).then(email => {
        emails.push(email);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    mailer: createSmtpMailer({
      host: HOST,
      port,
      from: 'Lotlight <hello@lotlight.test>',
      requireTLS: false,
    }),
    findLatestEmail: to => emails.findLast(email => to === undefined || email.to === to),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

async function parseEmail(stream: NodeJS.ReadableStream): Promise<ReceivedEmail> {
  const { to, text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return {
    to: to?.[0]?.address ?? '',
    link: text.match(/^https?:\S+/m)?.[0] ?? null,
    code: text.match(/^\d{6}$/m)?.[0] ?? null,
    html,
  };
}
