import { expect, test } from 'vitest';
import zipcodes from 'zipcodes';
import { costRatesSchema } from '../../src/ownership/costRatesSchema.ts';
import { readCostRates } from '../../src/ownership/costRatesSection.ts';
import { readInsurance } from '../../src/ownership/insuranceSection.ts';
import { STATE_NAMES } from '../../src/ownership/states.ts';
import { PUERTO_RICO_ZIP, readSectionData } from './readSectionData.ts';

test('lists 50 states and DC', () => {
  expect(Object.keys(STATE_NAMES)).toHaveLength(51);
});

test.each(Object.entries(STATE_NAMES))('%s has its own rates', (stateCode, stateName) => {
  const zip = zipcodes.lookupByState(stateCode)[0]?.zip;

  const rates = costRatesSchema.parse(readSectionData(readCostRates, { zip }));

  expect(rates.stateName).toBe(stateName);
  expect(Object.values(rates.energyPrices).map(({ area }) => area)).not.toContain('US');
  expect(readSectionData(readInsurance, { zip }).stateName).toBe(stateName);
});

test('a territory gets national figures and no state name', () => {
  expect(readSectionData(readCostRates, { zip: PUERTO_RICO_ZIP })).toMatchObject({
    stateName: null,
    energyPrices: { regular: { price: 3.32, area: 'US' }, electricity: { area: 'US' } },
  });
});

test("a state with its own gasoline price keeps its region's diesel price", () => {
  expect(readSectionData(readCostRates, { zip: '77002' }).energyPrices).toMatchObject({
    regular: { price: 2.85, area: 'Texas' },
    diesel: { price: 4.38, area: 'Gulf Coast' },
  });
});

test.each([
  ['2026-12-31', 12_000],
  ['2027-01-02', 13_000],
  ['2028-12-31', 14_000],
  ['2029-01-02', null],
])("Michigan's trade-in cap on %s is %s", (date, expectedCap) => {
  expect(readSectionData(readCostRates, { zip: '48201', date }).tax.maxTradeInCredit).toBe(
    expectedCap,
  );
});

test('the rates of a new EV compound to the published five-year loss', () => {
  const { depreciationRates } = readSectionData(readCostRates, {
    year: 2026,
    powertrain: 'electric',
  });

  expect(1 - depreciationRates.reduce((share, rate) => share * (1 - rate), 1)).toBeCloseTo(0.588);
});

test.each([
  [2026, 'gasoline', ['2025']],
  [2023, 'gasoline', ['2025', '2017']],
  [2015, 'gasoline', ['2017']],
  [2015, 'electric', []],
] as const)(
  'the depreciation of a %i %s vehicle cites data of %j',
  (year, powertrain, expectedDates) => {
    const { sources } = readSectionData(readCostRates, { year, powertrain });

    expect(sources.depreciation.map(({ asOf }) => asOf)).toEqual(expectedDates);
  },
);
