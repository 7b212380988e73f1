import { STUB_COST_RATES } from '../../../../dev/stubApi/costRates';
import { STUB_HEADER } from '../../../../dev/stubApi/fixtures';
import { STUB_FUEL_ECONOMY } from '../../../../dev/stubApi/fuelEconomy';
import { STUB_INVESTIGATIONS } from '../../../../dev/stubApi/investigations';
import { STUB_LISTINGS } from '../../../../dev/stubApi/listings';
import { STUB_MARKET } from '../../../../dev/stubApi/market';
import { STUB_RECALL } from '../../../../dev/stubApi/recalls';
import { STUB_SECTIONS } from '../../../../dev/stubApi/sections';
import { STUB_WARRANTY } from '../../../../dev/stubApi/warranty';
import { listChecklistItems } from '../../checklist/buildChecklist';
import type { Drawing } from '../../documents/drawing';
import { resolveFuelEconomy } from '../../fuelEconomy';
import { calculateFuelCost } from '../../ownership/fuelCost';
import { getWarrantyStatus } from '../../ownership/warranty';
import { drawReportPages } from '../createReportDocument';
import { PRINTED_SECTION_NAMES, type ReportFacts } from '../reportFacts';

const NOW = new Date(2027, 0, 8);
const { vehicle } = STUB_HEADER;

function repeatItems<Item>(items: Item[]) {
  return Array.from({ length: 8 }, () => items).flat();
}

/** Returns facts with every alert, and every list over its limit. The last recall is urgent. */
function buildMaximalFacts(recallCount: number): ReportFacts {
  const recalls = Array.from({ length: recallCount }, (_, index) => ({
    ...STUB_RECALL,
    campaignNumber: `00V${100 + index}000`,
    consequence: 'The engine can stall without warning. '.repeat(15),
    doNotDrive: index === recallCount - 1,
    parkOutside: index === recallCount - 1,
  }));
  const data = {
    ...STUB_SECTIONS,
    recalls: { recalls },
    market: {
      ...STUB_MARKET,
      mileage: 1000,
      compCount: 24,
      comparables: repeatItems(STUB_MARKET.comparables),
    },
    listings: { ...STUB_LISTINGS, dealerListings: repeatItems(STUB_LISTINGS.dealerListings) },
    investigations: { investigations: repeatItems(STUB_INVESTIGATIONS.investigations) },
  };
  const credit = { source: 'Sample data', asOf: '2027-01-04' };
  const sectionEntries = PRINTED_SECTION_NAMES.map(name => [
    name,
    { status: 'available', ...credit, data: data[name] },
  ]);
  const problemTitles = listChecklistItems(vehicle).map(({ title }) => title);
  return {
    vehicle,
    decodeCredit: credit,
    askingPrice: 1,
    enteredMileage: 1000,
    sections: Object.fromEntries(sectionEntries),
    fuelEconomy: resolveFuelEconomy(STUB_FUEL_ECONOMY, null),
    warranty: getWarrantyStatus(
      [...STUB_WARRANTY.coverages, ...STUB_WARRANTY.coverages].slice(0, 4),
      {
        inServiceDate: { date: '2019-01-01', source: 'assumed' },
        mileage: 1000,
        isMileageAssumed: false,
        isFirstOwner: false,
        now: NOW,
      },
    ),
    fuelCost: calculateFuelCost({
      powertrain: 'plugInHybrid',
      configuration: null,
      energyPrices: STUB_COST_RATES.energyPrices,
      inputs: { milesPerYear: 30_000, mpg: 38, kwhPer100Miles: 36, electricSharePct: 60 },
    }),
    insuranceQuote: null,
    firstYearMaintenanceCost: 900,
    inspection: { itemCount: problemTitles.length, passCount: 0, uncheckedCount: 0, problemTitles },
  };
}

function listTextShapes(pages: Drawing[]) {
  return pages.flatMap(({ shapes }) => shapes).filter(shape => shape.kind === 'text');
}

function drawReportText(facts: ReportFacts) {
  return listTextShapes(drawReportPages(facts, NOW))
    .map(({ text }) => text)
    .join(' ');
}

describe.each([1, 8, 30, 120])('with %d recalls', recallCount => {
  const facts = buildMaximalFacts(recallCount);

  test('all text is inside three pages', () => {
    const pages = drawReportPages(facts, NOW);

    expect(pages.length).toBeLessThanOrEqual(3);
    expect(
      pages.flatMap(page => listTextShapes([page]).filter(({ y }) => y > page.height)),
    ).toEqual([]);
  });

  test('every recall is printed or counted', () => {
    const text = drawReportText(facts);
    const omittedCount = Number(/(\d+) more recall/.exec(text)?.[1] ?? 0);

    expect(text.match(/00V-\d{3}/g)).toHaveLength(recallCount - omittedCount);
  });

  test('the urgent recall is printed first', () => {
    expect(/00V-\d{3}/.exec(drawReportText(facts))?.[0]).toBe(`00V-${99 + recallCount}`);
  });
});

test('advisories precede the value', () => {
  expect(drawReportText(buildMaximalFacts(1))).toMatch(
    /Urgent recall: Do not drive.*Estimated value/,
  );
});

test('counts the rows over a list limit', () => {
  expect(drawReportText(buildMaximalFacts(1))).toMatch(/19 more nearby listings.*5 more listings/);
});

test('prints a null cost as unknown', () => {
  expect(drawReportText(buildMaximalFacts(1))).toContain('Insurance Unknown');
});

test('states the yearly miles behind the fuel cost', () => {
  expect(drawReportText(buildMaximalFacts(1))).toContain('30,000 mi a year');
});

test('names the coverage level of the premium', () => {
  const insuranceQuote = { level: 'liability' as const, monthly: 100, monthlyByYear: [] };

  expect(drawReportText({ ...buildMaximalFacts(1), insuranceQuote })).toContain(
    'Insurance, liability coverage $1,200',
  );
});

test('names a failed recalls section instead of printing a count', () => {
  const facts = buildMaximalFacts(0);

  const text = drawReportText({ ...facts, sections: { ...facts.sections, recalls: null } });

  expect(text).toContain("Recalls: This couldn't be loaded");
  expect(text).not.toContain('0 recalls');
});
