import { STUB_HEADER } from '../../../../dev/stubApi/fixtures';
import { STUB_CVT_CONFIGURATION, STUB_FUEL_ECONOMY } from '../../../../dev/stubApi/fuelEconomy';
import { STUB_UNRATED, STUB_VARIANT_RATINGS } from '../../../../dev/stubApi/safetyRatings';
import type { EpaConfiguration } from '../../../services/api/generated/schema';
import { resolveFuelEconomy } from '../../fuelEconomy';
import { buildSticker, EMPTY_STICKER_DRAFT, type StickerInputs } from '../buildSticker';

const INPUTS: StickerInputs = {
  vehicle: STUB_HEADER.vehicle,
  draft: EMPTY_STICKER_DRAFT,
  askingPrice: null,
  enteredMileage: null,
  fuelEconomy: null,
  safetyRatings: null,
  credits: [],
};
const ELECTRIC_ECONOMY = {
  mpgeCity: 105,
  mpgeHighway: 84,
  mpgeCombined: 94,
  kwhPer100Miles: 36,
  rangeMiles: 42,
  chargeHours: null,
  electricShare: 0.6,
};

function getFuelFigures(overrides: Partial<EpaConfiguration>) {
  const configuration = { ...STUB_CVT_CONFIGURATION, ...overrides };
  const fuelEconomy = { configuration, candidates: [configuration], isAssumed: false };
  const { fuelFigures } = buildSticker({ ...INPUTS, fuelEconomy });
  return Object.fromEntries(fuelFigures.map(({ label, value }) => [label, value]));
}

test('keeps an entered mileage of 0', () => {
  expect(buildSticker({ ...INPUTS, enteredMileage: 0 }).mileage).toBe('0 miles');
});

test('omits specifications that the maker did not report', () => {
  const vehicle = { ...INPUTS.vehicle, engine: null, horsepower: null, seatCount: null };

  expect(buildSticker({ ...INPUTS, vehicle }).specifications).toEqual([
    'Gasoline',
    'CVT',
    'Front-wheel drive',
    'Sedan, 4 doors',
    'Built in Marysville, Ohio',
  ]);
});

test('defaults to standard equipment without optional features', () => {
  expect(buildSticker(INPUTS).equipment).toEqual(['Adaptive cruise control']);
});

test('lists no equipment after the seller has unchecked every item', () => {
  const draft = { ...EMPTY_STICKER_DRAFT, equipment: [] };

  expect(buildSticker({ ...INPUTS, draft }).equipment).toEqual([]);
});

test('gives an MPG range while several EPA configurations fit', () => {
  const fuelEconomy = resolveFuelEconomy(STUB_FUEL_ECONOMY, null);

  expect(buildSticker({ ...INPUTS, fuelEconomy }).fuelFigures[0]).toEqual({
    label: 'Combined MPG',
    value: '30–31',
  });
});

test('gives MPGe and range for an EV', () => {
  const figures = getFuelFigures({ unit: 'mpge', mpgCombined: 94, electric: ELECTRIC_ECONOMY });

  expect(figures).toMatchObject({ 'Combined MPGe': '94', 'Range, mi': '42' });
});

test('separates the gasoline and electric figures of a plug-in hybrid', () => {
  const figures = getFuelFigures({ electric: ELECTRIC_ECONOMY });

  expect(figures).toMatchObject({ 'MPG on gas': '31', 'EV MPGe': '94', 'EV miles': '42' });
});

test.each([
  ['Not rated', STUB_UNRATED],
  ['Varies by version', STUB_VARIANT_RATINGS],
])('says "%s" instead of zero stars', (expected, safetyRatings) => {
  expect(buildSticker({ ...INPUTS, safetyRatings }).ratings[0]?.value).toBe(expected);
});
