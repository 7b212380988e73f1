import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { openTestCatalog, writeTemporaryFile } from '../support/importFiles.ts';
import { runCli } from '../support/runCli.ts';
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
