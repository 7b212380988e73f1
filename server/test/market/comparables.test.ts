import { beforeEach, expect, test } from 'vitest';
import { MAX_COMPARABLE_COUNT } from '../../src/market/marketSchema.ts';
import {
  createMarketFixture,
  MACON_ZIP,
  type MarketFixture,
  OTHER_MODEL_VARIANT,
  PREMIUM_VARIANT,
  SEATTLE_ZIP,
  SUBJECT_VIN,
} from './createMarketFixture.ts';

let fixture: MarketFixture;

beforeEach(() => {
  fixture = createMarketFixture();
});

test('summarizes the prices and mileages of the comparables', async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(1, { Price: 18_000, Mileage: 80_000 }),
    ...fixture.buildRecords(1, { Price: 19_000, Mileage: 50_000 }),
    ...fixture.buildRecords(1, { Price: 23_000, Mileage: 35_000 }),
  ]);

  expect(fixture.readMarket()).toMatchObject({
    compCount: 3,
    medianAsk: 19_000,
    priceMin: 18_000,
    priceMax: 23_000,
    avgMileage: 55_000,
  });
});

test("returns a comparable's listing details", async () => {
  const record = {
    'Dealer Name': 'Peach Motors',
    URL: 'https://dealer.example/1',
    'Image URL': 'https://dealer.example/1.jpg',
  };
  await fixture.importRecords(fixture.buildRecords(3, record));
  fixture.advanceClock({ days: 4 });

  expect(fixture.readMarket().comparables[0]).toMatchObject({
    year: 2019,
    trim: 'LX',
    distanceMi: 0,
    dealerName: 'Peach Motors',
    listingUrl: 'https://dealer.example/1',
    photoId: expect.any(String),
    daysListed: 4,
  });
});

test("priceDifference is the price minus the value at the listing's own mileage", async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(10),
    ...fixture.buildRecords(1, { Price: 15_000, Mileage: 90_000 }),
  ]);

  const { comparables, retailValue } = fixture.readMarket({ mileage: 90_000 });

  const comparable = comparables.find(({ mileage }) => mileage === 90_000);
  expect(comparable?.priceDifference).toBeCloseTo(15_000 - Number(retailValue), -2);
});

test('gives only national values with 2 comparables', async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(2),
    ...fixture.buildRecords(10, { Zip: SEATTLE_ZIP }),
  ]);

  expect(fixture.readMarket()).toMatchObject({
    compCount: 2,
    radiusMi: 200,
    retailValue: null,
    medianAsk: null,
    nationalValue: 20_000,
    nationalTradeInValue: 16_400,
  });
});

test('gives only national values without a ZIP code', async () => {
  await fixture.importRecords(fixture.buildRecords(10));

  expect(fixture.readMarket({ zip: null })).toMatchObject({
    radiusMi: null,
    retailValue: null,
    nationalValue: 20_000,
  });
});

test.each([
  [10, 50],
  [9, 100],
])('with %i listings in the city the radius is %i miles', async (cityCount, expectedRadiusMi) => {
  await fixture.importRecords([
    ...fixture.buildRecords(cityCount),
    ...fixture.buildRecords(5, { Zip: MACON_ZIP }),
  ]);

  expect(fixture.readMarket().radiusMi).toBe(expectedRadiusMi);
});

test.each([
  ['excludes', 10, 10],
  ['includes', 9, 14],
])(
  '%s listings 2 model years away when %i are nearer',
  async (_verb, sameYearCount, expectedCount) => {
    await fixture.importRecords([
      ...fixture.buildRecords(sameYearCount),
      ...fixture.buildRecords(5, {}, { year: 2021 }),
    ]);

    expect(fixture.readMarket().compCount).toBe(expectedCount);
  },
);

test('ranks the same variant above a nearer listing of another', async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(2, {}, { variant: PREMIUM_VARIANT }),
    ...fixture.buildRecords(1, { Zip: MACON_ZIP }),
  ]);

  expect(fixture.readMarket().comparables.map(({ trim }) => trim)).toEqual([
    'LX',
    'Touring',
    'Touring',
  ]);
});

test('counts every comparable but returns at most MAX_COMPARABLE_COUNT', async () => {
  await fixture.importRecords(fixture.buildRecords(40));

  const market = fixture.readMarket();

  expect(market.compCount).toBe(40);
  expect(market.comparables).toHaveLength(MAX_COMPARABLE_COUNT);
});

test.each([
  ["the vehicle's own listing", { VIN: SUBJECT_VIN }, {}],
  ['a listing without a location', { Zip: '' }, {}],
  ['a mistyped price', { Price: 200_000 }, {}],
  ['another model', {}, { variant: OTHER_MODEL_VARIANT }],
])('%s is not a comparable', async (_name, record, vinOptions) => {
  await fixture.importRecords([
    ...fixture.buildRecords(5),
    ...fixture.buildRecords(1, record, vinOptions),
  ]);

  expect(fixture.readMarket().compCount).toBe(5);
});

test('a VIN in two feeds counts once, at its latest price', async () => {
  const records = fixture.buildRecords(3);
  await fixture.importRecords(records);
  fixture.advanceClock({ hours: 1 });
  await fixture.importRecords(
    records.map(record => ({ ...record, Price: 19_000 })),
    { name: 'Second feed' },
  );

  expect(fixture.readMarket()).toMatchObject({ compCount: 3, medianAsk: 19_000 });
});

test('a listing that its feed dropped is not a comparable', async () => {
  const records = fixture.buildRecords(5);
  await fixture.importRecords(records);
  await fixture.importRecords(records.slice(1));

  expect(fixture.readMarket().compCount).toBe(4);
});
