import { STUB_DEALER_LISTING, STUB_LISTINGS } from '../../../../dev/stubApi/listings';
import { STUB_MARKET } from '../../../../dev/stubApi/market';
import { STUB_RECALL } from '../../../../dev/stubApi/recalls';
import { projectMaintenance } from '../../ownership/maintenance';
import { getWarrantyStatus } from '../../ownership/warranty';
import { listTalkingPoints } from '../listTalkingPoints';
import type { OfferEvidence } from '../talkingPoint';

const NO_EVIDENCE: OfferEvidence = {
  askingPrice: null,
  enteredMileage: null,
  mileageBaseline: { typicalMileage: 96_000, typicalMilesPerYear: 12_000 },
  market: null,
  listings: null,
  maintenance: null,
  warranty: null,
  recalls: null,
  problems: [],
};

function listTitles(evidence: Partial<OfferEvidence>) {
  return listTalkingPoints({ ...NO_EVIDENCE, ...evidence }).map(({ title }) => title);
}

function buildMaintenance(mileage: number) {
  const service = {
    task: 'Timing belt',
    intervalMiles: 100_000,
    intervalMonths: null,
    estCost: 900,
    isMajor: true,
  };
  return projectMaintenance(
    { services: [service], repairRates: [] },
    { mileage, milesPerYear: 12_000 },
  );
}

function buildWarranty(mileage: number, isMileageAssumed = false) {
  return getWarrantyStatus(
    [
      {
        kind: 'basic',
        term: { months: 36, miles: 36_000 },
        laterOwnerTerm: null,
        isAssumed: false,
      },
    ],
    {
      inServiceDate: { date: '2026-01-01', source: 'assumed' },
      mileage,
      isMileageAssumed,
      isFirstOwner: false,
      now: new Date(2027, 0, 8),
    },
  );
}

describe('a point appears for', () => {
  test.each<[string, Partial<OfferEvidence>]>([
    ['Listed for 45 days', { listings: STUB_LISTINGS }],
    ['2 price cuts so far', { listings: STUB_LISTINGS }],
    ['Advertised for $600 less', { listings: STUB_LISTINGS, askingPrice: 21_000 }],
    ['Ask about the odometer', { listings: STUB_LISTINGS, enteredMileage: 30_000 }],
    [
      '1 cheaper listing nearby',
      { market: STUB_MARKET, askingPrice: 22_000, enteredMileage: 58_200 },
    ],
    ['High mileage', { enteredMileage: 150_000 }],
    ['Major service due soon', { enteredMileage: 95_000, maintenance: buildMaintenance(95_000) }],
    ['Basic warranty ends soon', { warranty: buildWarranty(30_000) }],
    ['1 recall for this model year', { recalls: [STUB_RECALL] }],
    ['Problem: Brakes', { problems: [{ key: 'brakes', title: 'Brakes', note: '' }] }],
  ])('%s', (expectedTitle, evidence) => {
    expect(listTitles(evidence)).toContain(expectedTitle);
  });
});

describe('no point appears for', () => {
  const newListing = { ...STUB_DEALER_LISTING, daysListed: 29, totalPriceCut: 0 };

  test.each<[string, Partial<OfferEvidence>]>([
    ['a vehicle without data', {}],
    ['an empty recall list', { recalls: [] }],
    ['a removed listing', { listings: { ...STUB_LISTINGS, currentListing: null } }],
    [
      'a new listing at its first price',
      { listings: { ...STUB_LISTINGS, currentListing: newListing } },
    ],
    [
      'a cheaper listing of lower value',
      { market: STUB_MARKET, askingPrice: 20_000, enteredMileage: 58_200 },
    ],
    ['comparables without an entered mileage', { market: STUB_MARKET, askingPrice: 22_000 }],
    ['a service at an assumed mileage', { maintenance: buildMaintenance(96_000) }],
    [
      'a service over a year away',
      { enteredMileage: 80_000, maintenance: buildMaintenance(80_000) },
    ],
    ['a warranty with over a year left', { warranty: buildWarranty(10_000) }],
    ['a warranty limit near an assumed mileage', { warranty: buildWarranty(30_000, true) }],
  ])('%s', (_, evidence) => {
    expect(listTitles(evidence)).toEqual([]);
  });
});
