import { expect, test } from 'vitest';
import { investigationsSchema } from '../../src/government/investigations/investigationsSchema.ts';
import { createGovernmentCatalog } from './createGovernmentCatalog.ts';

test('lists open investigations before newer closed ones', async () => {
  const { importInvestigations, readData } = await createGovernmentCatalog();
  await importInvestigations([
    { actionNumber: 'EA23901', openedDate: '20230105', closedDate: '20240105' },
    {},
  ]);

  expect(readData('investigations', investigationsSchema)?.investigations).toMatchObject([
    { type: 'Preliminary evaluation', status: 'open', closedDate: null },
    { type: 'Engineering analysis', status: 'closed', closedDate: '2024-01-05' },
  ]);
});

test("links the one of an investigation's recalls that covers the vehicle", async () => {
  const { importInvestigations, importRecalls, readData } = await createGovernmentCatalog();
  await importInvestigations([{ campaignNumber: '20V900000' }, { campaignNumber: '21V901000' }]);
  await importRecalls([{ campaignNumber: '20V900000', model: 'PILOT' }, {}]);

  expect(readData('investigations', investigationsSchema)?.investigations).toMatchObject([
    { campaignNumber: '21V901000' },
  ]);
});

test('reports zero together with the number of investigations on file', async () => {
  const { importInvestigations, importRatings, readData } = await createGovernmentCatalog();
  await importInvestigations([{ model: 'PILOT' }]);
  await importRatings([{}]);

  expect(readData('investigations', investigationsSchema)).toEqual({
    investigations: [],
    onFileCount: 1,
  });
});
