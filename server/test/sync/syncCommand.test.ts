import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { formatSampleComplaints } from '../../dev/samples/government/sampleComplaints.ts';
import { formatSampleInvestigations } from '../../dev/samples/government/sampleInvestigations.ts';
import { formatSampleRecalls } from '../../dev/samples/government/sampleRecalls.ts';
import { formatFeed } from '../support/createFeedFixture.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { createZip } from '../support/importFiles.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { startCli } from '../support/startServerProcess.ts';
import { buildVpicDump, COMET_VIN, DUMP_FILE_NAME } from '../support/vpicDump.ts';

const GOVERNMENT_SOURCE_COUNT = 6;

function readSampleFile(fileName: string) {
  return readFileSync(new URL(`../../dev/samples/government/${fileName}`, import.meta.url), 'utf8');
}

async function startMirror() {
  const mirror = await startFileServer({
    '/downloads/': '<a href="vPICList_lite_2026_01.plain.zip">',
    '/downloads/vPICList_lite_2026_01.plain.zip': await createZip({
      [DUMP_FILE_NAME]: buildVpicDump(),
    }),
    '/feg/epadata/vehicles.csv.zip': await createZip({
      'vehicles.csv': readSampleFile('vehicles.csv'),
    }),
    '/nhtsa/downloads/Safercar/Safercar_data.csv': readSampleFile('Safercar_data.csv'),
  });
  for (const [directory, name, contents] of [
    ['rcl', 'FLAT_RCL_PRE_2010', formatSampleRecalls('PRE_2010')],
    ['rcl', 'FLAT_RCL_POST_2010', formatSampleRecalls('POST_2010')],
    ['inv', 'FLAT_INV', formatSampleInvestigations()],
    ['cmpl', 'FLAT_CMPL', formatSampleComplaints()],
  ] as const) {
    mirror.files[`/odi/ffdd/${directory}/${name}.zip`] = await createZip({
      [`${name}.txt`]: contents,
    });
  }

  const settings = { DATA_DIRECTORY: createTemporaryDirectory(), SYNC_MIRROR_URL: mirror.url };
  const runCommand = (...cliArguments: string[]) => startCli(settings, ...cliArguments).result;
  return { mirror, runCommand };
}

test('sync imports every government source into an empty catalog', async () => {
  const { runCommand } = await startMirror();

  const { exitCode, output } = await runCommand('sync');

  expect(output.match(/: imported /g)).toHaveLength(GOVERNMENT_SOURCE_COUNT);
  expect(exitCode).toBe(0);
});

test('a later sync imports only the feed that changed', async () => {
  const { mirror, runCommand } = await startMirror();
  await runCommand('sync');
  mirror.files['/feed.csv'] = formatFeed([{ VIN: COMET_VIN }]);
  await runCommand('import-listings', `${mirror.url}/feed.csv`, '--feed', 'Test feed');
  mirror.files['/feed.csv'] = formatFeed([{ VIN: COMET_VIN, Price: 19_000 }]);

  const { output } = await runCommand('sync');

  expect(output.match(/: unchanged/g)).toHaveLength(GOVERNMENT_SOURCE_COUNT);
  expect(output).toContain('Test feed: imported 1 rows');
});

test('sync imports the other sources and exits with 1 when a file is missing', async () => {
  const { mirror, runCommand } = await startMirror();
  delete mirror.files['/odi/ffdd/inv/FLAT_INV.zip'];

  const { exitCode, output } = await runCommand('sync');

  expect(output).toContain('FLAT_INV.zip: download failed with HTTP 404');
  expect(output.match(/: imported /g)).toHaveLength(GOVERNMENT_SOURCE_COUNT - 1);
  expect(exitCode).toBe(1);
});
