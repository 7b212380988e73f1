import { expect, test } from 'vitest';
import type { Vehicle } from '../../src/decoder/vehicleSchema.ts';
import { recallsSchema } from '../../src/government/recalls/recallsSchema.ts';
import { createGovernmentCatalog } from './createGovernmentCatalog.ts';

type NameCase = [
  make: string,
  vehicle: Partial<Vehicle> & { model: string },
  ownNames: string[],
  otherNames: string[],
];

/** The other models that vPIC lists for a make. */
const SIBLING_MODELS: Partial<Record<string, string[]>> = {
  HONDA: ['Civic', 'Civic Type R'],
  HYUNDAI: ['Elantra GT', 'Elantra N'],
  NISSAN: ['Rogue', 'Rogue Sport'],
  TOYOTA: ['Prius', 'Prius C', 'RAV4 Prime (PHEV)'],
  VOLKSWAGEN: ['CC'],
};

const CASES: NameCase[] = [
  ['FORD', { model: 'F-250' }, ['F250', 'F-250 SD', 'REDUNDANT  F-250', 'F SERIES'], ['F-350 SD']],
  ['FORD', { model: 'Fusion', powertrain: 'plugInHybrid' }, ['FUSION ENERGI', 'FUSION HYBRID'], []],
  ['NISSAN', { model: 'Rogue' }, ['ROGUE', 'ROGUE ROCK CREEK'], ['ROGUE SPORT', 'ROGUE HYBRID']],
  ['NISSAN', { model: 'Rogue Sport' }, ['redundant ROGUE SPORT'], ['ROGUE']],
  ['JEEP', { model: 'Cherokee' }, ['CHEROKEE'], ['GRAND CHEROKEE']],
  ['TOYOTA', { model: 'Prius V' }, ['PRIUS V'], ['PRIUS', 'PRIUS C']],
  ['TOYOTA', { model: 'RAV4', powertrain: 'hybrid' }, ['RAV4', 'RAV4 HYBRID'], ['RAV4 PRIME']],
  ['MAZDA', { model: 'CX-5' }, ['CX5'], ['CX-50']],
  ['MAZDA', { model: 'Mazda3' }, ['3 4-Door', 'MAZDASPEED3'], ['MAZDA6']],
  [
    'CHEVROLET',
    { model: 'Silverado', series: '1/2 Ton' },
    ['SILVERADO', 'SILVERADO 1500'],
    ['SILVERADO 2500', 'SILVERADO EV'],
  ],
  ['CHEVROLET', { model: 'Blazer', powertrain: 'electric' }, ['BLAZER EV'], ['BLAZER']],
  [
    'MERCEDES-BENZ',
    { model: 'C-Class', trim: 'C300' },
    ['C 300', 'C300 4MATIC', 'C-CLASS'],
    ['AMG C63', 'CLA 250', 'GLC 300'],
  ],
  ['LEXUS', { model: 'RX', trim: '350' }, ['RX', 'RX350'], ['RX HYBRID', 'RX450H']],
  ['BMW', { model: '328i' }, ['328XI', '3 SERIES'], ['328D', '335I', '528I']],
  ['HONDA', { model: 'Civic Si' }, ['CIVIC', 'CIVIC SEDAN SI'], ['CIVIC TYPE R']],
  ['HYUNDAI', { model: 'Elantra' }, ['ELANTRA N-LINE'], ['ELANTRA N', 'ELANTRA GT']],
  ['HYUNDAI', { model: 'Elantra', bodyType: 'hatchback' }, ['ELANTRA GT'], ['ELANTRA']],
  ['VOLKSWAGEN', { model: 'Passat', year: 2013, vin: 'WVWBP7AN0DE500001' }, ['CC'], ['PASSAT']],
  ['DODGE', { model: 'Caravan/Grand Caravan' }, ['CARAVAN', 'GRAND CARAVAN SXT'], []],
  ['CHRYSLER', { model: 'Town and Country' }, ['TOWN & COUNTRY'], []],
  ['GMC', { model: 'Jimmy Utility' }, ['JIMMY'], []],
];

test.each(CASES)('%s %j matches %j and not %j', async (make, vehicle, ownNames, otherNames) => {
  const { importRecalls, readData } = await createGovernmentCatalog(make, [
    vehicle.model,
    ...(SIBLING_MODELS[make] ?? []),
  ]);
  const year = vehicle.year ?? 2019;
  await importRecalls(
    [...ownNames, ...otherNames].map(model => ({ make, model, year, campaignNumber: model })),
  );

  const recalls = readData('recalls', recallsSchema, vehicle)?.recalls;

  expect(new Set(recalls?.map(recall => recall.campaignNumber))).toEqual(new Set(ownNames));
});

test.each([
  ['RAM', '1500', 'DODGE', 'RAM 1500'],
  ['TOYOTA', 'SCION xB', 'SCION', 'XB'],
  ['GENESIS', 'G70', 'HYUNDAI', 'GENESIS G70'],
])('%s %s matches the make %s with the model %s', async (make, model, filedMake, filedModel) => {
  const { importRecalls, readData } = await createGovernmentCatalog(make, [model]);
  await importRecalls([{ make: filedMake, model: filedModel }]);

  expect(readData('recalls', recallsSchema, { model })?.recalls).toHaveLength(1);
});
