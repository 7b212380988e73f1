import { expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.ts';

test.each(['/privacy', '/terms'])('%s shows the escaped operator settings', async path => {
  const operator = { name: 'Smith & <Sons>', email: 'help@smith.test' };
  const { anonymousClient } = await startTestServer({ operator });

  const { text } = await anonymousClient.get(path).expect(200);

  expect(text).toContain('Smith &amp; &lt;Sons&gt;');
  expect(text).toContain('mailto:help@smith.test');
});

test('associates only the sign-in link with the iOS app', async () => {
  const { anonymousClient } = await startTestServer({ identity: { appleTeamId: 'TEAM' } });

  const { body } = await anonymousClient.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['TEAM.com.lotlight.app'], components: [{ '/': '/auth/open' }] },
  ]);
});

test("lists the Android app's certificate fingerprints", async () => {
  const identity = { androidCertificateFingerprints: ['AB:CD'] };
  const { anonymousClient } = await startTestServer({ identity });

  const { body } = await anonymousClient.get('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'com.lotlight.app', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test.each([
  ['apple-app-site-association', 'APPLE_TEAM_ID'],
  ['assetlinks.json', 'ANDROID_CERTIFICATE_FINGERPRINTS'],
])('%s returns 404 without %s', async (fileName, settingName) => {
  const { anonymousClient } = await startTestServer({ identity: {} });

  const { body } = await anonymousClient.get(`/.well-known/${fileName}`);

  expect(body).toMatchObject({ status: 404, detail: `${settingName} is not set` });
});
