import { expect, test } from 'vitest';
import { seedGovernmentData } from '../../dev/samples/government/seedGovernmentData.ts';
import { complaintsSchema } from '../../src/government/complaints/complaintsSchema.ts';
import { recallsSchema } from '../../src/government/recalls/recallsSchema.ts';
import { importPaths } from '../../src/imports/importPaths.ts';
import { openTestCatalog, writeTemporaryFile } from '../support/importFiles.ts';
import {
  createGovernmentCatalog,
  formatComplaints,
  formatRecalls,
} from './createGovernmentCatalog.ts';

test.each([
  [
    'a truncated',
    formatRecalls([{ model: 'PILOT' }, {}]).slice(0, -8),
    'line 2: expected 29 fields, got 23',
  ],
  ['an empty', '', 'file is empty'],
  ['a blank', '\r\n', 'file has no vehicle recalls'],
  ["another source's", formatComplaints([{}]), 'line 1: expected 29 fields, got 51'],
])('refuses %s file and keeps the previous recalls', async (_kind, contents, message) => {
  const { importRecalls, importText, readData } = await createGovernmentCatalog();
  await importRecalls([{}]);

  await expect(importText('FLAT_RCL_POST_2010.txt', contents)).rejects.toThrow(message);

  expect(readData('recalls', recallsSchema)?.recalls).toHaveLength(1);
});

test.each([
  ['vehicles.csv', 'header is missing columns'],
  ['Safercar_data.csv', 'header is missing columns'],
  ['FLAT_INV.txt', 'expected 11 fields'],
  ['FLAT_CMPL.txt', 'expected 49 or 51 fields'],
])('refuses a web page saved as %s', async (fileName, message) => {
  const { importText } = await createGovernmentCatalog();

  await expect(importText(fileName, '<html>Not found</html>')).rejects.toThrow(
    `${fileName} line 1: ${message}`,
  );
});

test('imports complaints on a connection whose last complaint import failed', async () => {
  const { importComplaints, importText, readData } = await createGovernmentCatalog();
  await expect(importText('FLAT_CMPL.txt', 'truncated')).rejects.toThrow('expected 49 or 51');

  await importComplaints([{}]);

  expect(readData('complaints', complaintsSchema)?.totalCount).toBe(1);
});

test('keeps the older recalls when only the newer file is imported again', async () => {
  const { importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([{ year: 2003, campaignNumber: '04V901000' }], 'PRE_2010');
  await importRecalls([{ year: 2003, campaignNumber: '15V901000' }]);

  await importRecalls([{ year: 2003, campaignNumber: '16V901000' }]);

  expect(readData('recalls', recallsSchema, { year: 2003 })?.recalls).toMatchObject([
    { campaignNumber: '16V901000' },
    { campaignNumber: '04V901000' },
  ]);
});

test("serves the previous complaints until another connection's import commits", async () => {
  const { dataDirectory, importComplaints, readData } = await createGovernmentCatalog();
  await importComplaints([{}]);
  const totalCounts: unknown[] = [];
  const recordTotalCount = () =>
    totalCounts.push(readData('complaints', complaintsSchema)?.totalCount);

  const path = writeTemporaryFile('FLAT_CMPL.txt', formatComplaints([{}, {}]));
  await importPaths(openTestCatalog(dataDirectory), [path], {
    onProgress: recordTotalCount,
    onSummary: recordTotalCount,
  });

  expect(totalCounts).toEqual([1, 2]);
});

test('one real recall file removes the samples of both files', async () => {
  const { catalog, importRecalls, readData } = await createGovernmentCatalog();
  await seedGovernmentData(catalog);

  await importRecalls([{ year: 2003 }]);

  expect(readData('recalls', recallsSchema, { year: 2003 })?.recalls).toMatchObject([
    { campaignNumber: '21V901000' },
  ]);
});

test('samples do not replace real recalls', async () => {
  const { catalog, importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([{}]);

  await seedGovernmentData(catalog);

  expect(readData('recalls', recallsSchema)?.recalls).toMatchObject([
    { campaignNumber: '21V901000' },
  ]);
});

test('samples say nothing about a model year next to a sample vehicle', async () => {
  const { catalog, readData } = await createGovernmentCatalog();
  await seedGovernmentData(catalog);

  expect(readData('recalls', recallsSchema, { year: 2018 })).toBeNull();
});
