import { expect, test } from 'vitest';
import { parseConfiguration } from '../src/configuration.ts';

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
  ['SMTP_USERNAME', 'lotlight'],
  ['APP_STORE_APP_ID', '123456789'],
  ['GOOGLE_PLAY_KEY_PATH', 'key.json'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfiguration({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});
