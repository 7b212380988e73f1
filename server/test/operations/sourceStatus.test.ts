import { expect, test } from 'vitest';
import { createDataDirectory } from '../support/createDataDirectory.ts';
import { createFeedFixture } from '../support/createFeedFixture.ts';
import { runCli } from '../support/runCli.ts';
import { START_TIME, startTestServer, type TestServer } from '../support/startTestServer.ts';

async function getSourceStatus(server: TestServer, key: string) {
  const { body } = await server.anonymousClient.get('/health').expect(200);
  return body.sources.find((source: { key: string }) => source.key === key);
}

test("/health shows an imported source's row count and age", async () => {
  const server = await startTestServer();
  server.advanceClock({ hours: 30 });

  expect(await getSourceStatus(server, 'vpic')).toMatchObject({
    rowCount: 1,
    importedAt: START_TIME,
    ageHours: 30,
  });
});

test('/health shows null for a source that was never imported', async () => {
  const status = await getSourceStatus(await startTestServer(), 'recalls');

  expect(status).toMatchObject({ rowCount: null, ageHours: null });
});

test('/health counts the listings of all feeds', async () => {
  const { catalog, importRecords } = createFeedFixture();
  await importRecords([{}], { name: 'First feed' });
  await importRecords([{}], { name: 'Second feed' });

  const status = await getSourceStatus(await startTestServer({ catalog }), 'listings');

  expect(status.rowCount).toBe(2);
});

test('show-status prints imported and missing sources', async () => {
  const { dataDirectory } = await createDataDirectory();

  const { stdout } = runCli(dataDirectory, 'show-status');

  expect(stdout).toMatch(/^vpic: \d+ rows, 0 h old/);
  expect(stdout).toContain('recalls: not imported');
});
