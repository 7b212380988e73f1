import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { identitySettingsSchema } from '../src/auth/providers/identitySettings.ts';
import { configurationSchema, parseConfiguration } from '../src/configuration.ts';

const VALID_ENVIRONMENT = {
  DATA_DIRECTORY: '/var/lib/lotlight',
  PUBLIC_URL: 'https://lotlight.test/',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8',
  SMTP_HOST: 'smtp.lotlight.test',
  MAIL_FROM: 'Lotlight <hello@lotlight.test>',
  OPERATOR_NAME: 'Sample Operator',
  OPERATOR_EMAIL: 'support@lotlight.test',
};

test('normalizes valid settings and applies the defaults', () => {
  expect(parseConfiguration({ ...VALID_ENVIRONMENT, PORT: '' })).toMatchObject({
    PORT: 4000,
    PUBLIC_URL: 'https://lotlight.test',
    TRUSTED_PROXIES: ['127.0.0.1', '10.0.0.0/8'],
  });
});

test.each([
  ['SMTP_HOST', ''],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'http://lotlight.test'],
  ['PUBLIC_URL', 'lotlight'],
  ['TRUSTED_PROXIES', ''],
  ['TLS_KEY_PATH', 'key.pem'],
  ['TLS_CERTIFICATE_PATH', 'package.json'],
  ['OPERATOR_NAME', ''],
  ['SYNC_SCHEDULE', 'daily'],
  ['BACKUP_SCHEDULE', '0 0 31 2 *'],
  ['SYNC_MIRROR_URL', 'mirror'],
  ['SMTP_USERNAME', 'lotlight'],
  ['APP_STORE_APP_ID', '123456789'],
  ['GOOGLE_PLAY_KEY_PATH', 'key.json'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfiguration({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});

function readExampleSettings() {
  const text = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
  return parseEnv(text.replace(/^#(?=[A-Z_]+=)/gm, ''));
}

test('.env.example lists exactly the settings of the schemas', () => {
  const expectedNames = Object.keys({
    ...configurationSchema.shape,
    ...identitySettingsSchema.shape,
  });

  expect(Object.keys(readExampleSettings()).sort()).toEqual(expectedNames.sort());
});

test('each value in .env.example is the default', () => {
  expect(parseConfiguration({ ...readExampleSettings(), ...VALID_ENVIRONMENT })).toEqual(
    parseConfiguration(VALID_ENVIRONMENT),
  );
});
