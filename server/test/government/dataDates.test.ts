import { expect, test } from 'vitest';
import { createGovernmentCatalog } from './createGovernmentCatalog.ts';

test('dates recalls by the newest report of either file', async () => {
  const { importRecalls, readSection } = await createGovernmentCatalog();
  await importRecalls([{ reportDate: '20230102' }]);
  await importRecalls([{ campaignNumber: '08V901000', reportDate: '20080304' }], 'PRE_2010');

  expect(readSection('recalls')).toMatchObject({ asOf: '2023-01-02' });
});

test('dates complaints by the latest date of receipt', async () => {
  const { importComplaints, readSection } = await createGovernmentCatalog();
  await importComplaints([{ receivedDate: '20240506' }, { receivedDate: '20220101' }]);

  expect(readSection('complaints')).toMatchObject({ asOf: '2024-05-06' });
});

test('dates investigations by the latest opening or closing', async () => {
  const { importInvestigations, readSection } = await createGovernmentCatalog();
  await importInvestigations([{ closedDate: '20220708' }, { actionNumber: 'PE21902' }]);

  expect(readSection('investigations')).toMatchObject({ asOf: '2022-07-08' });
});

test('dates fuel economy by the latest modification', async () => {
  const { importEpaRows, readSection } = await createGovernmentCatalog();
  await importEpaRows([{ modifiedOn: 'Mon Mar 03 00:00:00 EST 2025' }, {}]);

  expect(readSection('fuelEconomy')).toMatchObject({ asOf: '2025-03-03' });
});

test('dates crash ratings, whose file has no dates, by their import', async () => {
  const { importRatings, readSection } = await createGovernmentCatalog();
  const [summary] = await importRatings([{}]);

  expect(readSection('safetyRatings')).toMatchObject({ asOf: summary?.importedAt });
});
