import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { createVinDecoder } from '../../src/decoder/createVinDecoder.ts';
import { importPaths } from '../../src/imports/importPaths.ts';
import { createZip, openTestCatalog, writeTemporaryFile } from '../support/importFiles.ts';
import {
  buildPattern,
  buildVpicDump,
  COMET_VIN,
  DUMP_FILE_NAME,
  importVpicDump,
} from '../support/vpicDump.ts';

const SPORT_DUMP = buildVpicDump({ pattern: [buildPattern('C', 'trim', 'Sport')] });

test('imports the newest dump of a directory and ignores unrecognized files', async () => {
  const catalog = openTestCatalog();
  const directory = dirname(writeTemporaryFile(DUMP_FILE_NAME, buildVpicDump()));
  writeFileSync(
    join(directory, 'vPICList_lite_2026_02.plain.zip'),
    await createZip({ 'dump.sql': SPORT_DUMP }),
  );
  writeFileSync(join(directory, 'notes.txt'), 'notes');

  const summaries = await importPaths(catalog, [directory]);

  expect(summaries).toMatchObject([{ key: 'vpic', label: 'NHTSA vPIC', rowCount: 2 }]);
  expect(createVinDecoder(catalog).decodeVin(COMET_VIN)?.trim).toBe('Sport');
});

test('dates the source by its newest pattern', async () => {
  const pattern = [buildPattern('C', 'trim', 'Sport', { updatedon: '2024-02-03 10:00:00' })];
  const path = writeTemporaryFile(DUMP_FILE_NAME, buildVpicDump({ pattern }));

  expect(await importPaths(openTestCatalog(), [path])).toMatchObject([{ dataDate: '2024-02-03' }]);
});

test('labels a sample import "Sample data"', async () => {
  const path = writeTemporaryFile(DUMP_FILE_NAME, SPORT_DUMP);

  const summaries = await importPaths(openTestCatalog(), [path], { isSample: true });

  expect(summaries).toMatchObject([{ label: 'Sample data', isSample: true }]);
});

test('refuses a file without an official name', async () => {
  const path = writeTemporaryFile('dump.sql', SPORT_DUMP);

  await expect(importPaths(openTestCatalog(), [path])).rejects.toThrow(
    'expected an official file name',
  );
});

test('unescapes backslash sequences', async () => {
  const catalog = openTestCatalog();

  await importVpicDump(
    catalog,
    buildVpicDump({ pattern: [buildPattern('C', 'trim', 'A\\\\B\\tC')] }),
  );

  expect(createVinDecoder(catalog).decodeVin(COMET_VIN)?.trim).toBe('A\\B\tC');
});

test('skips function bodies and unused tables', async () => {
  const catalog = openTestCatalog();
  const preamble = [
    'CREATE FUNCTION vpic.example() RETURNS integer AS $$\n\tSELECT 1;\n$$;',
    'COPY vpic.wmiyearvalidchars (id, wmi, "position", "char") FROM stdin;\n1\t1AC\t4\tC\n\\.',
  ];

  await importVpicDump(catalog, [...preamble, SPORT_DUMP].join('\n'));

  expect(createVinDecoder(catalog).decodeVin(COMET_VIN)?.trim).toBe('Sport');
});

test.each([
  ['is truncated', SPORT_DUMP.slice(0, SPORT_DUMP.lastIndexOf('\\.')), /\.sql: truncated/],
  ['is a web page', '<html>Not found</html>', /not a PostgreSQL dump/],
  [
    'has an extra field',
    SPORT_DUMP.replace('FWD/', 'FWD\t'),
    /\.sql line 2: expected 2 fields, got 3/,
  ],
  ['lacks a column', SPORT_DUMP.replace('keys', 'other'), /table pattern is missing columns: keys/],
  ['lacks a table', SPORT_DUMP.replace('vpic.model ', 'vpic.other '), /missing or empty: model/],
])('refuses a dump that %s and keeps the previous data', async (_, dump, expectedMessage) => {
  const catalog = openTestCatalog();
  await importVpicDump(catalog);

  await expect(importVpicDump(catalog, dump)).rejects.toThrow(expectedMessage);

  expect(createVinDecoder(catalog).decodeVin(COMET_VIN)).toMatchObject({
    model: 'Comet',
    trim: null,
  });
});
