import { expect, test } from 'vitest';
import { listFeeds } from '../../src/market/feeds/feedRegistry.ts';
import { ACCORD_VIN, buildVin } from '../support/buildVehicle.ts';
import { createFeedFixture, formatFeed } from '../support/createFeedFixture.ts';

const OTHER_VIN = buildVin(1);

test('counts skipped rows by reason', async () => {
  const lines = [
    'VIN,Price,Mileage,Availability',
    `${ACCORD_VIN},20000,50000,`,
    `${ACCORD_VIN},21000,50000,`,
    'TRAILER1,900,0,',
    `${buildVin(1)},$299/mo,50000,`,
    `${buildVin(2)},20000,-5,`,
    `${buildVin(3)},20000,50000,not_available`,
    `${buildVin(4)},20,000,50000,available`,
  ];

  const summary = await createFeedFixture().importText(lines.join('\n'));

  expect(summary).toMatchObject({
    rowCount: 1,
    skippedRowCounts: {
      'duplicate VIN': 1,
      'invalid VIN': 1,
      'invalid price': 1,
      'invalid mileage': 1,
      sold: 1,
      'more fields than the header': 1,
    },
  });
});

test.each([
  ['no bytes', '', 'file is empty'],
  ['only a header', 'VIN,Price\n', 'no usable rows'],
  ['only invalid rows', 'VIN,Price\n123,9000\n', 'no usable rows; skipped 1: invalid VIN'],
  ['a cost column but no price', `VIN,Cost\n${OTHER_VIN},9000\n`, 'VIN and price columns'],
  ['HTML', '<html><body>Sign in</body></html>', 'VIN and price columns'],
  [
    'a truncated last row',
    `VIN,Price,Miles\n${OTHER_VIN},9000,5\n${ACCORD_VIN},90`,
    'line 3: file is truncated',
  ],
  [
    'an unterminated quote',
    `VIN,Price\n${OTHER_VIN},"9000\n${ACCORD_VIN},9000\n`,
    'line 2: quoted field is unterminated',
  ],
  [
    'a quote that hides a row',
    `VIN,Price,Notes\n${OTHER_VIN},9000,"a\n${ACCORD_VIN},9000,"b"\n`,
    'line 2: quoted field is unterminated',
  ],
  [
    'an oversized row',
    `VIN,Price\n${OTHER_VIN},${'9'.repeat(2_000_000)}\n`,
    'exceeds the limit of 1000000 characters',
  ],
  [
    'a day-first date',
    `VIN,Price,DateInStock\n${OTHER_VIN},9000,22/11/2025\n`,
    'line 2: date "22/11/2025" has the day first',
  ],
])('refuses a file with %s and changes nothing', async (_case, contents, expectedMessage) => {
  const fixture = createFeedFixture();
  await fixture.importRecords([{}]);
  const readState = () => [
    listFeeds(fixture.catalog),
    fixture.findStoredListing(),
    fixture.findStoredListing(OTHER_VIN),
  ];
  const expectedState = readState();

  await expect(fixture.importText(contents)).rejects.toThrow(expectedMessage);

  expect(readState()).toEqual(expectedState);
});

test('keeps the first row below a title that spans two lines', async () => {
  const summary = await createFeedFixture().importText(
    `"Lot\nJune"\nVIN,Price\n${ACCORD_VIN},9000\n${OTHER_VIN},9000\n`,
  );

  expect(summary?.rowCount).toBe(2);
});

function formatInventory(rowCount: number) {
  return formatFeed(Array.from({ length: rowCount }, (_, index) => ({ VIN: buildVin(index) })));
}

test('a complete file restores a listing that a file cut between two rows left out', async () => {
  const fixture = createFeedFixture();
  await fixture.importText(formatInventory(100));
  const { id, firstSeenAt } = fixture.findStoredListing(buildVin(99))!;
  await fixture.importText(formatInventory(10));

  await fixture.importText(formatInventory(100));

  expect(fixture.findStoredListing(buildVin(99))).toMatchObject({
    id,
    firstSeenAt,
    removedAt: null,
  });
});
