import { expect, test } from 'vitest';
import { recallsSchema } from '../../src/government/recalls/recallsSchema.ts';
import { createGovernmentCatalog } from './createGovernmentCatalog.ts';

test('lists each campaign once, newest first', async () => {
  const { importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([
    { component: 'ENGINE' },
    { component: 'STEERING' },
    { campaignNumber: '23V90M000', reportDate: '20230102' },
  ]);

  expect(readData('recalls', recallsSchema)?.recalls).toMatchObject([
    { campaignNumber: '23V90M000', reportDate: '2023-01-02' },
    { campaignNumber: '21V901000' },
  ]);
});

test('returns null for a blank remedy or advisory', async () => {
  const { importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([{ doNotDrive: 'Yes' }]);

  expect(readData('recalls', recallsSchema)?.recalls).toMatchObject([
    { doNotDrive: true, parkOutside: null, remedy: null },
  ]);
});

test('skips an equipment recall that names the vehicle', async () => {
  const { importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([{}, { campaignNumber: '21E901000', productType: 'E' }]);

  expect(readData('recalls', recallsSchema)?.recalls).toMatchObject([
    { campaignNumber: '21V901000' },
  ]);
});

test("adds a related model's campaign only when its summary names the vehicle", async () => {
  const { importRecalls, readData } = await createGovernmentCatalog('Nissan', [
    'Rogue',
    'Rogue Select',
  ]);
  await importRecalls([
    { make: 'NISSAN', model: 'ROGUE', summary: 'Covers the Rogue and Rogue Select.' },
    { make: 'NISSAN', model: 'ROGUE', summary: 'Covers the Rogue.', campaignNumber: '21V902000' },
  ]);

  expect(readData('recalls', recallsSchema, { model: 'Rogue Select' })?.recalls).toMatchObject([
    { campaignNumber: '21V901000' },
  ]);
});

test('ignores a summary when the campaign is filed under other years of the model', async () => {
  const { importRecalls, readData } = await createGovernmentCatalog('Nissan', [
    'Rogue',
    'Rogue Select',
  ]);
  const recall = { make: 'NISSAN', summary: 'Covers the 2019 Rogue and 2015 Rogue Select.' };
  await importRecalls([
    { ...recall, model: 'ROGUE' },
    { ...recall, model: 'ROGUE SELECT', year: 2015 },
  ]);

  expect(readData('recalls', recallsSchema, { model: 'Rogue Select' })).toBeNull();
});

test('matches a hybrid name when vPIC says gasoline and EPA lists only a hybrid', async () => {
  const { importRecalls, importEpaRows, readData } = await createGovernmentCatalog();
  await importRecalls([{ model: 'ACCORD HYBRID' }]);
  await importEpaRows([{ atvType: 'Hybrid' }]);

  expect(readData('recalls', recallsSchema)?.recalls).toHaveLength(1);
});

test('reports zero for a vehicle that NHTSA lists elsewhere', async () => {
  const { importRecalls, importRatings, readData } = await createGovernmentCatalog();
  await importRecalls([{ model: 'PILOT' }]);
  await importRatings([{}]);

  expect(readData('recalls', recallsSchema)).toEqual({ recalls: [] });
});

test('is unavailable for a vehicle that NHTSA lists nowhere', async () => {
  const { importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([{ model: 'PILOT' }]);

  expect(readData('recalls', recallsSchema)).toBeNull();
});

test('is unavailable when an unresolved name resembles the model', async () => {
  const { importRecalls, importRatings, readData } = await createGovernmentCatalog();
  await importRecalls([{ model: 'EURO ACCORD' }]);
  await importRatings([{}]);

  expect(readData('recalls', recallsSchema)).toBeNull();
});

test('does not report zero for an older vehicle without the file of older recalls', async () => {
  const { importRecalls, importRatings, readData } = await createGovernmentCatalog();
  await importRecalls([{}]);
  await importRatings([{ MODEL_YR: 2003 }]);

  expect(readData('recalls', recallsSchema, { year: 2003 })).toBeNull();
});

test.each([
  'Honda Motor Co. (Honda) is recalling certain 2019 Honda Accord vehicles.',
  'Honda is recalling certain 2018-2020 Pilot, Civic, and Accord vehicles.',
  'HONDA IS RECALLING 90 MY 2017 PILOT AND MY 2019 ACCORD VEHICLES.',
])('adds a campaign filed under another model and year with the summary %j', async summary => {
  const { importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([{ model: 'PILOT', year: 2017, summary }]);

  expect(readData('recalls', recallsSchema)?.recalls).toHaveLength(1);
});

test.each([
  ['other years', '2019 Pilot and 2016-2018 Accord vehicles.'],
  ['a build date', '2020 Accord vehicles built May 1, 2019, to June 2, 2019.'],
  ['a longer model name', '2019 Accord Tourer vehicles.'],
  ['another powertrain', '2019 Accord and 2020 Pilot plug-in hybrid vehicles.'],
  [
    'an abridged list',
    '2010-2020 Pilot and Accord vehicles. See the recall report for each model.',
  ],
  ['a conversion', '2019 Accord vehicles modified with hand controls.'],
])('ignores a summary that names the model with %s', async (_case, text) => {
  const { importRecalls, readData } = await createGovernmentCatalog('Honda', [
    'Accord',
    'Accord Tourer',
  ]);
  await importRecalls([{ model: 'PILOT', summary: `Honda is recalling certain ${text}` }]);

  expect(readData('recalls', recallsSchema)).toBeNull();
});

test("does not read the payload class in another model's name as a model", async () => {
  const { importRecalls, readData } = await createGovernmentCatalog('Ram', ['3500', 'ProMaster']);
  const summary = 'Chrysler is recalling certain 2019 Ram ProMaster 2500 and 3500 vehicles.';
  await importRecalls([{ make: 'RAM', model: 'PROMASTER', summary }]);

  expect(readData('recalls', recallsSchema, { model: '3500' })).toBeNull();
});

test('lists a campaign once when both its rows and its summary name the vehicle', async () => {
  const { importRecalls, readData } = await createGovernmentCatalog();
  await importRecalls([{ summary: 'Honda is recalling certain 2019 Accord vehicles.' }]);

  expect(readData('recalls', recallsSchema)?.recalls).toHaveLength(1);
});

test.each(['RCX', 'RCX103', 'RCA/RCX'])('matches a motorcycle by its code %s', async series => {
  const { importRecalls, readData } = await createGovernmentCatalog('Acme', ['Road Comet']);
  await importRecalls([
    { make: 'ACME', model: 'RCX' },
    { make: 'ACME', model: 'RCXS', campaignNumber: '21V902000' },
  ]);

  expect(
    readData('recalls', recallsSchema, {
      model: 'Road Comet',
      series,
      bodyType: 'motorcycle',
    })?.recalls,
  ).toMatchObject([{ campaignNumber: '21V901000' }]);
});
