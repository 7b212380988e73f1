import { expect, test } from 'vitest';
import { SAMPLE_VINS } from '../../dev/samples/sampleVehicles.ts';
import { priceModels, valuedListings } from '../../src/database/catalogSchema/valuation.ts';
import { removeFeed } from '../../src/market/feeds/removeFeed.ts';
import { syncFeeds } from '../../src/market/feeds/syncFeeds.ts';
import { createFeedFixture, FEED_SETTINGS, formatFeed } from '../support/createFeedFixture.ts';
import { startFileServer } from '../support/startFileServer.ts';

async function registerFeed() {
  const feedHost = await startFileServer({ '/feed': formatFeed([{}]) });
  const fixture = createFeedFixture();
  await fixture.importLocation(`${feedHost.url}/feed`, { defaultZip: '30301' });
  return { feedHost, fixture };
}

test('imports a changed feed with its registered defaults', async () => {
  const { feedHost, fixture } = await registerFeed();
  feedHost.files['/feed'] = formatFeed([{ Price: 19_000 }]);

  await syncFeeds(fixture);

  expect(fixture.findStoredListing()).toMatchObject({ price: 19_000, city: 'Atlanta' });
});

function formatValuedFeed() {
  return formatFeed(Object.values(SAMPLE_VINS).map(VIN => ({ VIN, Price: 15_000 })));
}

test('refits the values after a feed changes', async () => {
  const { feedHost, fixture } = await registerFeed();
  feedHost.files['/feed'] = formatValuedFeed();

  await syncFeeds(fixture);

  expect(fixture.catalog.select().from(valuedListings).get()?.price).toBe(15_000);
});

test('completes the refit of an interrupted sync', async () => {
  const fixture = createFeedFixture();
  await fixture.importText(formatValuedFeed(), { defaultZip: '30301' });
  fixture.catalog.delete(priceModels).run();

  await syncFeeds(fixture);

  expect(fixture.catalog.select().from(priceModels).all()).toHaveLength(1);
});

test('continues after a feed fails', async () => {
  const { feedHost, fixture } = await registerFeed();
  await fixture.importRecords([{}], { name: 'Uploaded feed' });
  delete feedHost.files['/feed'];

  expect(await syncFeeds(fixture)).toMatchObject([
    { label: 'Test feed', status: 'failed' },
    { label: 'Uploaded feed', status: 'unchanged' },
  ]);
});

test('skips a removed feed', async () => {
  const { fixture } = await registerFeed();

  await removeFeed(fixture, FEED_SETTINGS.name);

  expect(await syncFeeds(fixture)).toEqual([]);
});

test.each([
  ['http://', 'feed.csv: download failed with HTTP 404'],
  ['ftp://', 'expected a file path or a valid http or https URL'],
  ['', 'expected a file path or a valid http or https URL'],
])(
  'omits the credentials from the error for a URL with the prefix "%s"',
  async (prefix, message) => {
    const { host } = new URL((await startFileServer()).url);

    const result = createFeedFixture().importLocation(
      `${prefix}user:secret@${host}/secret?key=secret`,
    );

    await expect(result).rejects.toMatchObject({ message });
  },
);
