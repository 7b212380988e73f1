import { expect, test } from 'vitest';
import { complaintsSchema } from '../../src/government/complaints/complaintsSchema.ts';
import { importPaths } from '../../src/imports/importPaths.ts';
import { writeTemporaryFile } from '../support/importFiles.ts';
import { createGovernmentCatalog, formatComplaints } from './createGovernmentCatalog.ts';

test('counts a complaint once in the total and once in each merged component', async () => {
  const { importComplaints, readData } = await createGovernmentCatalog();
  const crash = { odiNumber: 7, crash: 'Y', injuryCount: 2 };
  await importComplaints([
    { ...crash, component: 'ENGINE' },
    { ...crash, component: 'ENGINE AND ENGINE COOLING' },
    { ...crash, component: 'SERVICE BRAKES' },
    { component: 'SERVICE BRAKES, HYDRAULIC:PEDAL', fire: 'Y' },
  ]);

  expect(readData('complaints', complaintsSchema)).toMatchObject({
    totalCount: 2,
    crashCount: 1,
    fireCount: 1,
    injuryCount: 2,
    groups: [
      { key: 'brakes', component: 'Brakes', count: 2 },
      { key: 'engine', count: 1, injuryCount: 2 },
    ],
  });
});

test('counts a complaint once across overlapping files', async () => {
  const { catalog, readData } = await createGovernmentCatalog();
  const fileNames = ['FLAT_CMPL.txt', 'COMPLAINTS_RECEIVED_2020-2024.txt'];
  await importPaths(
    catalog,
    fileNames.map(name => writeTemporaryFile(name, formatComplaints([{}]))),
  );

  expect(readData('complaints', complaintsSchema)?.totalCount).toBe(1);
});

test('counts a complaint once when it is filed under two names of the vehicle', async () => {
  const { importComplaints, readData } = await createGovernmentCatalog();
  await importComplaints([{ odiNumber: 7 }, { odiNumber: 7, model: 'ACCORD HYBRID' }]);

  expect(readData('complaints', complaintsSchema, { powertrain: 'hybrid' })?.totalCount).toBe(1);
});

test('lists the model years within three that have complaints', async () => {
  const { importComplaints, readData } = await createGovernmentCatalog();
  await importComplaints([2015, 2016, 2016, 2019].map(year => ({ year })));

  expect(readData('complaints', complaintsSchema)?.modelYears).toEqual([
    { year: 2016, totalCount: 2 },
    { year: 2019, totalCount: 1 },
  ]);
});

test('takes the period from all vehicles in the file', async () => {
  const { importComplaints, readData } = await createGovernmentCatalog();
  await importComplaints([{}, { model: 'PILOT', receivedDate: '20200102' }]);

  expect(readData('complaints', complaintsSchema)).toMatchObject({
    periodStart: '2020-01-02',
    periodEnd: '2024-01-15',
  });
});

test('does not report zero for a name that no nearby year has', async () => {
  const { importComplaints, importRatings, readData } = await createGovernmentCatalog();
  await importComplaints([{ model: 'PILOT' }]);
  await importRatings([{}]);

  expect(readData('complaints', complaintsSchema)).toBeNull();
});

test.each([49, 51])('stores no personal field of a row with %i fields', async fieldCount => {
  const { catalog, importText, readData } = await createGovernmentCatalog();
  const fields = formatComplaints([{}])
    .split('\t', fieldCount)
    .map(field => field.trim() || 'PERSONAL');

  await importText('FLAT_CMPL.txt', fields.join('\t'));

  expect(readData('complaints', complaintsSchema)?.totalCount).toBe(1);
  expect(catalog.$client.serialize().includes('PERSONAL')).toBe(false);
});
