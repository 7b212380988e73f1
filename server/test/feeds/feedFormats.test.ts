import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { ACCORD_VIN, buildVin } from '../support/buildVehicle.ts';
import { createFeedFixture, type FeedRecord, formatFeed } from '../support/createFeedFixture.ts';
import { createZip, writeTemporaryFile } from '../support/importFiles.ts';

const VIN = ACCORD_VIN;
const DEALER = 'Peña Motors, Inc.';
const PHOTOS = ['https://example.com/1.jpg', 'http://example.com/w_9,h_6/2.jpg'] as const;

const EXPECTED_LISTING = {
  price: 21_450,
  mileage: 58_200,
  isNew: false,
  dealerName: DEALER,
  city: 'Atlanta',
  state: 'GA',
  paintName: 'Red',
  photoUrls: PHOTOS,
};

const PROVIDER_RECORDS: Record<string, FeedRecord> = {
  HomeNet: {
    Type: 'Used',
    VIN,
    ExteriorColor: 'Red',
    Miles: 58_200,
    SellingPrice: 21_450,
    Invoice: 15_000,
    'Dealer Name': DEALER,
    'Dealer Zip': 30301,
    Internet_Price: 0,
    ImageList: PHOTOS.join(','),
  },
  vAuto: {
    'Dealer Name': DEALER,
    VIN,
    'New/Used': 'U',
    Odometer: 58_200,
    Colour: 'RED',
    Price: 21_450,
    'Photo Url List': PHOTOS.join('|'),
    'Dealer Postal Code': '30301-1234',
  },
  DealerCenter: {
    DealerName: DEALER,
    City: 'ATLANTA',
    State: 'Georgia',
    VIN,
    Odometer: 58_200,
    SpecialPrice: '21450.0000',
    ExteriorColor: 'Red',
    PhotoURLs: PHOTOS.join(' '),
  },
  Google: {
    vin: VIN,
    dealership_name: DEALER,
    dealership_address: '12345 Main St, Atlanta, GA 30301',
    condition: 'used',
    color: 'Red',
    mileage: '58200 miles',
    price: '21450.00 USD',
    image_link: PHOTOS[0],
    additional_image_link: PHOTOS[1],
  },
  Meta: {
    'image[0].url': PHOTOS[0],
    'image[1].url': PHOTOS[1],
    'mileage.value': 93_664,
    'mileage.unit': 'KM',
    price: '21450 USD',
    state_of_vehicle: 'CPO',
    exterior_color: 'Red',
    vin: VIN,
    condition: 'EXCELLENT',
    'address.postal_code': 30301,
    dealer_name: DEALER,
  },
};

test.each(Object.entries(PROVIDER_RECORDS))('reads a %s feed', async (_provider, record) => {
  const fixture = createFeedFixture();

  await fixture.importText(Papa.unparse([record]));

  expect(fixture.findStoredListing()).toMatchObject(EXPECTED_LISTING);
});

test('reads a Frazer feed with the default dealer and ZIP code', async () => {
  const fixture = createFeedFixture();
  const record = {
    'Vehicle Vin': VIN,
    'Exterior Color': 'RED',
    Cost: 15_000,
    Retail: 21_450,
    Mileage: 58_200,
    'Image URL': PHOTOS.join('|'),
  };

  await fixture.importText(Papa.unparse([record]), {
    defaultDealerName: DEALER,
    defaultZip: '30301',
  });

  expect(fixture.findStoredListing()).toMatchObject(EXPECTED_LISTING);
});

const TABLE = [
  ['VIN', 'Price', 'Mileage', 'Dealer', 'Zip', 'Color', 'Photos', 'Notes'],
  [VIN, '$21,450', '58,200', DEALER, '30301', 'Red', PHOTOS.join('|'), ''],
];
const CSV = Papa.unparse(TABLE, { newline: '\n' });

test.each<[string, string | Buffer]>([
  ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
  ['pipes', Papa.unparse(TABLE, { delimiter: '|' })],
  ['semicolons', Papa.unparse(TABLE, { delimiter: ';' })],
  ['a byte order mark', `\uFEFF${CSV}`],
  ['UTF-16', iconv.encode(CSV, 'utf-16le', { addBOM: true })],
  ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
  ['other header spellings', CSV.replace('VIN,Price', ' vin # ,ASKING PRICE (USD)')],
  ['a title and blank rows', `Stock by VIN; June\n\n${CSV.replace('\n', '\n,,,\n')}\n\n`],
  ['mixed line ends', `Title\r\n${CSV}\r`],
  ['no trailing empty cells', `${CSV.slice(0, -1)}\n`],
])('reads a spreadsheet export with %s', async (_variant, contents) => {
  const fixture = createFeedFixture();

  await fixture.importText(contents);

  expect(fixture.findStoredListing()).toMatchObject(EXPECTED_LISTING);
});

test.each([
  ['feed.csv.gz', gzipSync(CSV)],
  ['feed.zip', await createZip({ 'feed.csv': CSV })],
])('reads the archive %s', async (fileName, contents) => {
  const fixture = createFeedFixture();

  await fixture.importLocation(writeTemporaryFile(fileName, contents));

  expect(fixture.findStoredListing()).toMatchObject(EXPECTED_LISTING);
});

test.each(['utf-8', 'windows-1252'])(
  'detects %s from an accent late in the file',
  async encoding => {
    const fixture = createFeedFixture();
    const text = formatFeed([
      { VIN: buildVin(1), Notes: 'clean '.repeat(20_000) },
      { Dealer: DEALER },
    ]);

    await fixture.importText(iconv.encode(text, encoding));

    expect(fixture.findStoredListing()?.dealerName).toBe(DEALER);
  },
);
