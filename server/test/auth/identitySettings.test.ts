import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readIdentitySettings } from '../../src/auth/providers/identitySettings.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';

test('disables both providers without their settings', () => {
  expect(readIdentitySettings({ GOOGLE_CLIENT_IDS: '', APPLE_TEAM_ID: 'TEAM' })).toEqual({
    appleTeamId: 'TEAM',
  });
});

test('splits GOOGLE_CLIENT_IDS', () => {
  expect(readIdentitySettings({ GOOGLE_CLIENT_IDS: 'web, ios' }).google?.clientIds).toEqual([
    'web',
    'ios',
  ]);
});

test('reads the key at APPLE_SIGN_IN_KEY_PATH', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keyPath = join(createTemporaryDirectory(), 'AuthKey.p8');
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  const { apple } = readIdentitySettings({
    APPLE_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_KEY_PATH: keyPath,
  });

  expect(apple?.privateKey.equals(privateKey)).toBe(true);
});

test.each([
  ['GOOGLE_CLIENT_IDS', ','],
  ['APPLE_SIGN_IN_KEY_ID', 'KEY'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('names %s when it alone is set to "%s"', (name, value) => {
  expect(() => readIdentitySettings({ [name]: value })).toThrow(name);
});
