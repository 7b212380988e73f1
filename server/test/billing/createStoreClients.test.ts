import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { generateCertificateChain } from '../../dev/billing/generateCertificateChain.ts';
import { createStoreClients } from '../../src/billing/createStoreClients.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';

// These clients have the real stores' addresses, so the tests create them and never call them.

const PUBLIC_URL = 'https://lotlight.test';

function writeSettingFile(content: Buffer | string) {
  const path = join(createTemporaryDirectory(), 'setting');
  writeFileSync(path, content);
  return path;
}

function createClientsWithPlayKey(key: object) {
  return createStoreClients({
    PUBLIC_URL,
    GOOGLE_PLAY_KEY_PATH: writeSettingFile(JSON.stringify(key)),
    GOOGLE_PLAY_PUSH_ACCOUNT: 'push@lotlight.test',
  });
}

test('creates only the App Store client from its settings', async () => {
  const { rootCertificate } = await generateCertificateChain();

  const clients = createStoreClients({
    PUBLIC_URL,
    APP_STORE_APP_ID: 1,
    APP_STORE_ROOT_CERTIFICATE_PATHS: [writeSettingFile(rootCertificate)],
  });

  expect(clients).toEqual({ appStore: expect.any(Object) });
});

test('creates only the Google Play client from its settings', () => {
  const clients = createClientsWithPlayKey({
    client_email: 'api@lotlight.test',
    private_key: 'key',
  });

  expect(clients).toEqual({ googlePlay: expect.any(Object) });
});

test('names the missing field of a service account key', () => {
  expect(() => createClientsWithPlayKey({ private_key: 'key' })).toThrow('client_email');
});
