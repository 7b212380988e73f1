import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/mailer.ts';

test('rejects when the SMTP exchange outlasts timeoutMs', async () => {
  const stalledServer = createServer(socket => socket.unref());
  onTestFinished(() => {
    stalledServer.close();
  });
  await once(stalledServer.listen(0, '127.0.0.1'), 'listening');
  const { address: host, port } = stalledServer.address() as AddressInfo;
  const mailer = createSmtpMailer({ host, port, from: 'a@lotlight.test', requireTLS: false }, 200);

  const delivery = mailer.sendEmail({ to: 'b@lotlight.test', subject: '', text: '', html: '' });

  await expect(delivery).rejects.toThrow('within 200 ms');
});
