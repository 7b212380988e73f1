import type { WarrantyCoverage } from '../../../services/api/generated/schema';
import { parseInServiceDate, resolveInServiceDate } from '../inServiceDate';
import { getWarrantyStatus, type WarrantyUsage } from '../warranty';
import { describeWarrantyStatus } from '../warrantyCopy';

const NOW = new Date(2026, 5, 15, 12);
const POWERTRAIN: WarrantyCoverage = {
  kind: 'powertrain',
  term: { months: 120, miles: 100_000 },
  laterOwnerTerm: { months: 60, miles: 60_000 },
  isAssumed: false,
};

function getStatus(usage: Partial<WarrantyUsage> = {}, coverages = [POWERTRAIN]) {
  return getWarrantyStatus(coverages, {
    inServiceDate: { date: '2022-06-15', source: 'user' },
    mileage: 40_000,
    isMileageAssumed: false,
    isFirstOwner: false,
    now: NOW,
    ...usage,
  });
}

test('a later owner gets the later-owner term', () => {
  expect(getStatus().primaryCoverage).toMatchObject({ monthsLeft: 12, milesLeft: 20_000 });
});

test('the first owner gets the full term', () => {
  expect(getStatus({ isFirstOwner: true }).primaryCoverage).toMatchObject({
    monthsLeft: 72,
    milesLeft: 60_000,
  });
});

test('expires at the mileage limit', () => {
  expect(getStatus({ mileage: 60_000 }).status).toBe('expired');
});

test('expires at the time limit', () => {
  expect(getStatus({ now: new Date(2027, 5, 15, 12) }).status).toBe('expired');
});

test('is unknown when only an assumed mileage passes the limit', () => {
  expect(getStatus({ mileage: 70_000, isMileageAssumed: true }).status).toBe('unknown');
});

test.each([
  ['2021-01-01', 'unknown'],
  ['2020-01-01', 'expired'],
])('an assumed in-service date of %s gives the status %s', (date, expectedStatus) => {
  expect(getStatus({ inServiceDate: { date, source: 'assumed' } }).status).toBe(expectedStatus);
});

test('is unknown without terms', () => {
  expect(getStatus({}, []).status).toBe('unknown');
});

test('corrosion coverage alone does not make the warranty active', () => {
  const corrosion: WarrantyCoverage = { ...POWERTRAIN, kind: 'corrosion', laterOwnerTerm: null };

  expect(getStatus({ mileage: 70_000 }, [POWERTRAIN, corrosion]).status).toBe('expired');
});

test.each<[Partial<WarrantyUsage>, string]>([
  [{}, 'Powertrain coverage until Jun 2027 or 60,000 mi.'],
  [{ mileage: 70_000, isMileageAssumed: true }, 'Some coverage may be left.'],
  [{ mileage: 70_000 }, 'It has too many miles for repair coverage.'],
  [{ now: new Date(2030, 0, 1) }, 'Repair coverage ended by Jun 2027.'],
])('describes the usage %o as "%s"', (usage, expectedText) => {
  expect(describeWarrantyStatus(getStatus(usage))).toBe(expectedText);
});

test.each([
  [{ enteredDate: '2022-03-01', feedDate: '2022-04-01' }, '2022-03-01'],
  [{ feedDate: '2022-04-01' }, '2022-04-01'],
  [{}, '2022-01-01'],
  [{ isNew: true }, '2026-06-15'],
  [{ modelYear: 2027 }, '2026-06-15'],
])('resolves the in-service date for %o to %s', (options, expectedDate) => {
  const defaults = { enteredDate: null, feedDate: null, modelYear: 2022, isNew: false, now: NOW };

  expect(resolveInServiceDate({ ...defaults, ...options }).date).toBe(expectedDate);
});

test.each([
  '3/1/2022',
  '03-01-22',
  '2022-03-01',
  'Mar 1, 2022',
  'march 2022',
  '3/2022',
  '3/22',
  '03012022',
])('reads the date "%s"', text => {
  expect(parseInServiceDate(text, 2022, NOW).value).toBe('2022-03-01');
});

test.each(['2/30/2022', '1/1/2019', '1/1/2030', 'soon'])('refuses the date "%s"', text => {
  expect(parseInServiceDate(text, 2022, NOW).error).not.toBeNull();
});
