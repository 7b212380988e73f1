import { expect, test } from 'vitest';
import { parseFeedDate } from '../../src/market/feeds/parseFeedDate.ts';
import { parseFeedNumber } from '../../src/market/feeds/parseFeedNumber.ts';
import { parsePhotoUrls, parseWebUrl } from '../../src/market/feeds/parseFeedText.ts';
import { buildVehicle } from '../support/buildVehicle.ts';
import { createFeedFixture, type FeedRecord } from '../support/createFeedFixture.ts';

test.each([
  ['$21,450', 21_450],
  ['21.450,50', 21_450.5],
  ['21\u00A0450', 21_450],
  ['0021450.00 USD', 21_450],
  ['２１４５０', 21_450],
  ['2.145E+04', 21_450],
  ['58.5k miles', 58_500],
  ['Call for price', null],
  ['$299/mo', NaN],
  ['-500', NaN],
  ['20,000-22,000', NaN],
])('parses the number "%s" as %s', (text, expected) => {
  expect(parseFeedNumber(text)).toBe(expected);
});

test.each([
  '3/4/2026',
  '03/04/26',
  '3/4/2026 11:30:00 PM',
  '2026-03-04T23:30:00Z',
  '20260304',
  'Mar 4, 2026',
  '4-Mar-26',
  '46085',
])('parses the date "%s" as 2026-03-04', text => {
  expect(parseFeedDate(text)).toBe('2026-03-04');
});

test.each(['1/1/1900', '00/00/0000', 'soon'])('parses "%s" as no date', text => {
  expect(parseFeedDate(text)).toBeNull();
});

test.each([
  'data:text/html,x',
  'tel:5550100',
  'lotlight://auth',
  'https://user:secret@example.com/',
  '/cars/1',
])('drops the URL %s', text => {
  expect(parseWebUrl(text)).toBeNull();
});

test('keeps each http or https URL of a photo list once', () => {
  const urlList = 'https://example.com/a.jpg, ftp://example.com/b.jpg|https://example.com/a.jpg,';

  expect(parsePhotoUrls([urlList])).toEqual(['https://example.com/a.jpg']);
});

test.each<[string, FeedRecord, object]>([
  ['a teaser price as unknown', { Price: 1 }, { price: null }],
  ["a used car's mileage of 0 as unknown", { Mileage: 0 }, { mileage: null }],
  ["a new car's mileage of 0", { Mileage: 0, 'New/Used': 'N' }, { mileage: 0, isNew: true }],
  ['a padded lower-case VIN', { VIN: ' 1hgcm82633a004352 ' }, { price: 20_000 }],
  ['a ZIP code that lost its leading zero', { Zip: 2108 }, { city: 'Boston', state: 'MA' }],
  [
    'an abbreviated city',
    { City: 'St. Louis', State: 'mo' },
    { latitude: expect.closeTo(38.6, 0) },
  ],
  [
    'coordinates in preference to a ZIP code',
    { Zip: 30301, Latitude: 34, Longitude: -84 },
    { latitude: 34 },
  ],
  ['coordinates of 0 as unknown', { Latitude: 0, Longitude: 0 }, { latitude: null }],
  [
    'a name without control characters',
    { Dealer: 'Acme\n\u202ECars' },
    { dealerName: 'Acme Cars' },
  ],
])('stores %s', async (_case, record, expected) => {
  const fixture = createFeedFixture();

  await fixture.importRecords([record]);

  expect(fixture.findStoredListing()).toMatchObject(expected);
});

test('treats a current model with delivery mileage as new when the feed has no condition', async () => {
  const fixture = createFeedFixture(vin => buildVehicle({ vin, year: 2026 }));

  await fixture.importRecords([{ Mileage: 12 }]);

  expect(fixture.findStoredListing()?.isNew).toBe(true);
});
