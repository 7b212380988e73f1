import fc from 'fast-check';
import { sum } from 'simple-statistics';
import { beforeEach, expect, test } from 'vitest';
import {
  createMarketFixture,
  type MarketFixture,
  PREMIUM_VARIANT,
  SEATTLE_ZIP,
} from './createMarketFixture.ts';

let fixture: MarketFixture;

beforeEach(() => {
  fixture = createMarketFixture();
});

/** Each group differs from the default listing in one respect. */
async function importVariedListings(): Promise<void> {
  await fixture.importRecords([
    ...fixture.buildRecords(100),
    ...fixture.buildRecords(100, { Price: 15_000, Mileage: 100_000 }),
    ...fixture.buildRecords(100, { Price: 23_000 }, { year: 2020 }),
    ...fixture.buildRecords(100, { Price: 26_000 }, { variant: PREMIUM_VARIANT }),
  ]);
}

test('identical listings give their price as the value', async () => {
  await fixture.importRecords(fixture.buildRecords(3));

  expect(fixture.readMarket()).toMatchObject({ retailValue: 20_000, nationalValue: 20_000 });
});

test.each([
  ['mileage', { mileage: 100_000 }, 15_000],
  ['model year', { year: 2020 }, 23_000],
  ['trim', { variant: PREMIUM_VARIANT }, 26_000],
])('recovers the effect of %s within 2 percent', async (_name, query, expectedValue) => {
  await importVariedListings();

  expect(Math.abs(fixture.readMarket(query).nationalValue / expectedValue - 1)).toBeLessThan(0.02);
});

test('retailValue is above nationalValue where prices are higher', async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(60, { Zip: SEATTLE_ZIP }),
    ...fixture.buildRecords(20, { Price: 22_000 }),
  ]);

  const market = fixture.readMarket();

  expect(market.retailValue).toBeGreaterThan(21_800);
  expect(market.nationalValue).toBeLessThan(20_500);
});

test('one mistyped price moves the value by less than 1 percent', async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(10),
    ...fixture.buildRecords(1, { Price: 200_000 }),
  ]);

  expect(fixture.readMarket().retailValue).toBeLessThan(20_200);
});

test.each([
  ['new cars', { Price: 30_000, Mileage: 5, 'New/Used': 'New' }],
  ['teaser prices', { Price: 1 }],
  ['placeholder mileages', { Price: 30_000, Mileage: 888_888 }],
])('leaves %s out of the fit', async (_name, record) => {
  await fixture.importRecords([...fixture.buildRecords(3), ...fixture.buildRecords(10, record)]);

  expect(fixture.readMarket()).toMatchObject({ retailValue: 20_000, basis: { listingCount: 3 } });
});

test.each([
  [30_000, 24_600, 27_300],
  [10_000, 7000, 8500],
  [3000, 900, 1950],
])(
  'retail %i gives trade-in %i and private sale %i',
  async (price, tradeInValue, privateSaleValue) => {
    await fixture.importRecords(fixture.buildRecords(3, { Price: price }, { year: 2010 }));

    expect(fixture.readMarket({ year: 2010 })).toMatchObject({ tradeInValue, privateSaleValue });
  },
);

test('the range is wider for a model year with fewer listings', async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(50),
    ...fixture.buildRecords(2, {}, { year: 2020 }),
  ]);

  expect(fixture.readMarket({ year: 2020 }).spread).toBeGreaterThan(fixture.readMarket().spread);
});

test('the range widens with the distance from the listed model years', async () => {
  await fixture.importRecords(fixture.buildRecords(50));

  expect(fixture.readMarket({ year: 2023 }).spread).toBeGreaterThan(
    fixture.readMarket({ year: 2020 }).spread,
  );
});

test('valueSteps sum to retailValue at any mileage', async () => {
  await importVariedListings();

  fc.assert(
    fc.property(fc.nat(250_000), mileage => {
      const market = fixture.readMarket({ mileage, variant: PREMIUM_VARIANT });

      expect(sum(Object.values(market.valueSteps).map(Number))).toBe(market.retailValue);
    }),
    { seed: 1 },
  );
});

test("valueCurve spans the vehicle's mileage and its comparables'", async () => {
  await fixture.importRecords(fixture.buildRecords(5));

  const { valueCurve } = fixture.readMarket({ mileage: 121_000 });

  expect(valueCurve.at(0)).toMatchObject({ mileage: 50_000, value: 20_000 });
  expect(valueCurve.at(-1)?.mileage).toBe(125_000);
});

test('assumes the typical mileage when the request has none', async () => {
  await fixture.importRecords(fixture.buildRecords(3));

  expect(fixture.readMarket({ mileage: null })).toMatchObject({
    mileage: 89_000,
    isMileageAssumed: true,
  });
});

test('treats 0 miles as an entered mileage', async () => {
  await fixture.importRecords(fixture.buildRecords(3));

  expect(fixture.readMarket({ mileage: 0 })).toMatchObject({ mileage: 0, isMileageAssumed: false });
});

test('the value falls with mileage even when listed prices rise with it', async () => {
  await fixture.importRecords([
    ...fixture.buildRecords(50),
    ...fixture.buildRecords(50, { Price: 24_000, Mileage: 150_000 }),
  ]);

  expect(fixture.readMarket({ mileage: 150_000 }).nationalValue).toBeLessThan(
    fixture.readMarket().nationalValue,
  );
});

test('an unlisted variant is valued within the prices of listed ones', async () => {
  await importVariedListings();

  const { nationalValue } = fixture.readMarket({ variant: 'ZZZZZ' });

  expect(nationalValue).toBeGreaterThan(19_500);
  expect(nationalValue).toBeLessThan(26_000);
});

test.each([
  ['at 999,999 miles', { mileage: 999_999 }],
  ['far above every listed mileage', { mileage: 250_000 }],
  ['6 model years from every listing', { year: 2025 }],
])('is unavailable %s', async (_name, query) => {
  await fixture.importRecords(fixture.buildRecords(20));

  expect(fixture.readResult(query).status).toBe('unavailable');
});

test('is unavailable with 2 listings nationwide', async () => {
  await fixture.importRecords(fixture.buildRecords(2));

  expect(fixture.readResult().status).toBe('unavailable');
});
