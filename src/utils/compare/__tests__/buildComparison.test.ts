import { STUB_COMPLAINTS } from '../../../../dev/stubApi/complaints';
import { STUB_CVT_CONFIGURATION } from '../../../../dev/stubApi/fuelEconomy';
import { STUB_MARKET } from '../../../../dev/stubApi/market';
import { STUB_RECALL } from '../../../../dev/stubApi/recalls';
import { STUB_SAFETY_RATINGS, STUB_VARIANT_RATINGS } from '../../../../dev/stubApi/safetyRatings';
import { STUB_WARRANTY } from '../../../../dev/stubApi/warranty';
import { getPriceVerdict } from '../../market/priceVerdict';
import { calculateOwnershipCost } from '../../ownership/ownershipCost';
import { getWarrantyStatus } from '../../ownership/warranty';
import { buildComparison } from '../buildComparison';
import type { ComparedVehicle } from '../ComparedVehicle';

type Overrides = Partial<ComparedVehicle>;

const EMPTY_VEHICLE: ComparedVehicle = {
  askingPrice: null,
  isMileageAssumed: false,
  market: null,
  verdict: null,
  cost: null,
  costInputs: {},
  defaultCoverageLevel: 'standard',
  priceSource: 'asking',
  fuelEconomy: null,
  safetyRatings: null,
  recalls: null,
  complaints: null,
  warranty: null,
  loadingSections: [],
  failedSections: [],
  outdatedSections: [],
};

function buildRow(label: string, vehicles: Overrides[]) {
  const rows = buildComparison(vehicles.map(vehicle => ({ ...EMPTY_VEHICLE, ...vehicle })));
  return rows.find(row => row.label === label);
}

function withRecalls(count: number, recall = STUB_RECALL): Overrides {
  return { recalls: { recalls: Array(count).fill(recall) } };
}

function withPrice(askingPrice: number): Overrides {
  const verdict = getPriceVerdict(STUB_MARKET, { askingPrice, mileage: STUB_MARKET.mileage });
  return { askingPrice, verdict, market: STUB_MARKET };
}

function withEconomy(unit: 'mpg' | 'mpge', ...values: number[]): Overrides {
  const configuration = { ...STUB_CVT_CONFIGURATION, unit };
  const candidates = values.map(mpgCombined => ({ ...configuration, mpgCombined }));
  return { fuelEconomy: { configuration, candidates, isAssumed: values.length > 1 } };
}

function withCost(yearlyFuel: number | null, overrides?: Overrides): Overrides {
  const part = Array(5).fill(1200);
  const fuel = yearlyFuel === null ? null : Array(5).fill(yearlyFuel);
  const parts = { depreciation: part, insurance: part, maintenance: part, interest: part, fuel };
  return { cost: calculateOwnershipCost(parts), ...overrides };
}

function withWarranty(mileage: number): Overrides {
  const warranty = getWarrantyStatus(STUB_WARRANTY.coverages, {
    inServiceDate: { date: '2025-01-01', source: 'assumed' },
    mileage,
    isMileageAssumed: false,
    isFirstOwner: false,
    now: new Date(2026, 0, 1),
  });
  return { warranty };
}

test.each<[string, string, Overrides[]]>([
  ['the price further below retail', 'Against retail', [withPrice(22_000), withPrice(20_400)]],
  ['the lower cost', 'Cost a month', [withCost(2400), withCost(1200)]],
  [
    'an MPG above a whole range',
    'Combined economy',
    [withEconomy('mpg', 27, 30), withEconomy('mpg', 31)],
  ],
  [
    'a vehicle whose variants all have more stars',
    'Crash rating',
    [
      { safetyRatings: { ...STUB_SAFETY_RATINGS, overall: 2 } },
      { safetyRatings: STUB_VARIANT_RATINGS },
    ],
  ],
  ['the fewest known recalls', 'Recalls', [withRecalls(3), withRecalls(1), {}]],
  [
    'the warranty that lasts longer',
    'Powertrain warranty',
    [withWarranty(58_000), withWarranty(10_000), withWarranty(90_000)],
  ],
])('marks %s', (_, label, vehicles) => {
  expect(buildRow(label, vehicles)?.bestIndex).toBe(1);
});

test.each<[string, string, Overrides[]]>([
  ['a tie for first', 'Recalls', [withRecalls(1), withRecalls(1), withRecalls(2)]],
  ['one figure against an unknown', 'Recalls', [withRecalls(0), {}]],
  [
    'an urgent recall by count',
    'Recalls',
    [withRecalls(1, { ...STUB_RECALL, doNotDrive: true }), withRecalls(2)],
  ],
  [
    'a row that is loading',
    'Recalls',
    [withRecalls(1), withRecalls(2), { loadingSections: ['recalls'] }],
  ],
  ['MPG against MPGe', 'Combined economy', [withEconomy('mpg', 31), withEconomy('mpge', 134)]],
  [
    'overlapping MPG ranges',
    'Combined economy',
    [withEconomy('mpg', 29, 33), withEconomy('mpg', 31)],
  ],
  ['an unusually low price', 'Against retail', [withPrice(9000), withPrice(21_000)]],
  ['a cost with a missing part', 'Cost a month', [withCost(null), withCost(1200)]],
  [
    'a cost for another ZIP',
    'Cost a month',
    [withCost(600, { outdatedSections: ['insurance'] }), withCost(1200)],
  ],
  [
    'cash against a loan',
    'Cost a month',
    [withCost(600, { costInputs: { isCashPurchase: true } }), withCost(1200)],
  ],
  [
    'different coverage levels',
    'Cost a month',
    [withCost(600, { costInputs: { coverageLevel: 'liability' } }), withCost(1200)],
  ],
  [
    'complaint counts',
    'Owner complaints',
    [1, 900].map(totalCount => ({ complaints: { ...STUB_COMPLAINTS, totalCount } })),
  ],
])('does not rank %s', (_, label, vehicles) => {
  expect(buildRow(label, vehicles)?.bestIndex).toBeNull();
});

test.each<[string, string | null, string, Overrides]>([
  ['Crash rating', '3–5 / 5', 'Varies by version', { safetyRatings: STUB_VARIANT_RATINGS }],
  ['Cost a month', '$400+', 'Without fuel', withCost(null)],
  [
    'Cost a month',
    '$500',
    'Assumes price and mileage',
    withCost(1200, { priceSource: 'local', isMileageAssumed: true }),
  ],
  [
    'Against retail',
    null,
    'Needs a refresh',
    { ...withPrice(20_400), outdatedSections: ['market'] },
  ],
  ['Recalls', null, "Couldn't load", { failedSections: ['recalls'] }],
])('%s shows %s with the note "%s"', (label, text, note, vehicle) => {
  expect(buildRow(label, [vehicle])?.cells[0]).toMatchObject({ text, note });
});
