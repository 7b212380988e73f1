import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { createDataDirectory } from '../support/createDataDirectory.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { openTestCatalog, writeTemporaryFile } from '../support/importFiles.ts';
import { runCli } from '../support/runCli.ts';
import { startCli } from '../support/startServerProcess.ts';
import { buildVpicDump, COMET_VIN, DUMP_FILE_NAME, importVpicDump } from '../support/vpicDump.ts';

test('import prints a summary', () => {
  const result = runCli(
    createTemporaryDirectory(),
    'import',
    writeTemporaryFile(DUMP_FILE_NAME, buildVpicDump()),
  );

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('NHTSA vPIC: imported 1 '),
  });
});

test('import exits with 1 and the cause for a refused file', () => {
  const result = runCli(
    createTemporaryDirectory(),
    'import',
    writeTemporaryFile(DUMP_FILE_NAME, ''),
  );

  expect(result).toMatchObject({ status: 1, stderr: `error: ${DUMP_FILE_NAME}: file is empty\n` });
});

test('a command exits with 1 when DATA_DIRECTORY is unset', () => {
  expect(runCli('', 'import', DUMP_FILE_NAME)).toMatchObject({
    status: 1,
    stderr: 'error: DATA_DIRECTORY is not set\n',
  });
});

test('print-report prints one line per row, with a null vehicle for a VIN that does not decode', async () => {
  const dataDirectory = createTemporaryDirectory();
  await importVpicDump(openTestCatalog(dataDirectory));
  const path = writeTemporaryFile(
    'vins.csv',
    `VIN,Mileage\n${COMET_VIN.toLowerCase()},45000\nSHORT\n`,
  );

  const lines = runCli(dataDirectory, 'print-report', path).stdout.trim().split('\n');

  expect(lines.map(line => JSON.parse(line))).toEqual([
    { vin: COMET_VIN, vehicle: expect.objectContaining({ model: 'Comet' }), sections: {} },
    { vin: 'SHORT', vehicle: null, sections: {} },
  ]);
});

test('print-report refuses an unknown section name', () => {
  const result = runCli(
    createTemporaryDirectory(),
    'print-report',
    'vins.csv',
    '--sections',
    'unknown',
  );

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Expected one or more of: all'),
  });
});

async function printReport(contents: string | Buffer) {
  const { dataDirectory } = await createDataDirectory();
  const path = writeTemporaryFile('vins.csv', contents);
  const { status, stdout } = runCli(dataDirectory, 'print-report', path, '--sections', 'costRates');
  return {
    status,
    reports: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

test('print-report reads a UTF-16 export with a title and semicolons', async () => {
  const text = `\ufeffMy cars\r\n\r\nVIN #;Zip Code\r\n${COMET_VIN};30301\r\n`;

  const { reports } = await printReport(Buffer.from(text, 'utf16le'));

  expect(reports).toMatchObject([
    { vin: COMET_VIN, sections: { costRates: { data: { stateName: 'Georgia' } } } },
  ]);
});

test('print-report continues after an invalid row, and exits with 1', async () => {
  const result = await printReport(`vin,zip\n${COMET_VIN},00000\n${COMET_VIN},30301\n`);

  expect(result).toMatchObject({
    status: 1,
    reports: [
      { error: 'invalid zip "00000"' },
      { sections: { costRates: { status: 'available' } } },
    ],
  });
});

test("a relative path is resolved against npm's INIT_CWD", async () => {
  const settings = {
    DATA_DIRECTORY: createTemporaryDirectory(),
    INIT_CWD: dirname(writeTemporaryFile('feed.csv', `VIN,Price\n${COMET_VIN},9000\n`)),
  };

  const { output } = await startCli(settings, 'import-listings', 'feed.csv', '--feed', 'Lot')
    .result;

  expect(output).toContain('Lot: imported 1 ');
});

test('show-status refuses a DATA_DIRECTORY that does not exist', () => {
  const dataDirectory = join(createTemporaryDirectory(), 'missing');

  expect(runCli(dataDirectory, 'show-status')).toMatchObject({
    status: 1,
    stderr: `error: DATA_DIRECTORY ${dataDirectory} does not exist\n`,
  });
});

test('a DATA_DIRECTORY that is a file gives a one-line error', () => {
  const { stderr } = runCli(writeTemporaryFile('data', ''), 'show-status');

  expect(stderr).toMatch(/^error: cannot use DATA_DIRECTORY .*\n$/);
});
