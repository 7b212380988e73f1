import { expect, test } from 'vitest';
import { formatFeed } from '../support/createFeedFixture.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { openTestCatalog, writeTemporaryFile } from '../support/importFiles.ts';
import { runCli } from '../support/runCli.ts';
import { COMET_VIN, importVpicDump } from '../support/vpicDump.ts';

const OPTIONS = { timeout: 60_000 };

test('print-report shows the dealer and color from import-listings', OPTIONS, async () => {
  const dataDirectory = createTemporaryDirectory();
  await importVpicDump(openTestCatalog(dataDirectory));
  const feedPath = writeTemporaryFile('feed.csv', formatFeed([{ VIN: COMET_VIN, Color: 'Red' }]));

  runCli(dataDirectory, 'import-listings', feedPath, '--feed=Lot', '--dealer=Acme', '--zip=30301');
  const { stdout } = runCli(dataDirectory, 'print-report', feedPath, '--sections=listings');

  expect(JSON.parse(stdout).sections.listings).toMatchObject({
    source: 'Lot',
    data: { currentListing: { dealerName: 'Acme', city: 'Atlanta', paintName: 'Red' } },
  });
});

test('import-listings refuses an unassigned --zip', OPTIONS, () => {
  const result = runCli(
    createTemporaryDirectory(),
    'import-listings',
    'feed.csv',
    '--feed=Lot',
    '--zip=00000',
  );

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('assigned US ZIP') });
});
