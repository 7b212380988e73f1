import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { addSamplePhotos, buildSamplePhotoUrl } from '../../dev/samples/listings/samplePhotos.ts';
import { importFeed } from '../../src/market/feeds/importFeed.ts';
import {
  createPhotoFetcher,
  type PhotoFetcherOptions,
} from '../../src/market/photos/createPhotoFetcher.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { FEED_SETTINGS, formatFeed } from '../support/createFeedFixture.ts';
import { writeTemporaryFile } from '../support/importFiles.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { startTestServer } from '../support/startTestServer.ts';

const PHOTO = await sharp({ create: { width: 1500, height: 1000, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

/** Lists one car whose photo is on a loopback host, which the fetcher may reach by default. */
async function startPhotoServers(body: string | Buffer = PHOTO, options: PhotoFetcherOptions = {}) {
  const photoHost = await startFileServer({ '/car': body });
  const server = await startTestServer({
    fetchPhoto: createPhotoFetcher({ allowedAddresses: ['127.0.0.1'], ...options }),
  });
  const feed = formatFeed([
    { Photos: `${photoHost.url}/car`, ExtColorHexCode: 'AA0000', Color: 'Red' },
  ]);
  await importFeed(server, { ...FEED_SETTINGS, location: writeTemporaryFile('feed.csv', feed) });
  const { body: header } = await server
    .createSignedInClient()
    .post('/search')
    .send({ vin: ACCORD_VIN });

  const requestPhoto = (width: number | string = 320) =>
    server.anonymousClient.get(`/photos/${header.photoId}?width=${width}`);
  return { photoHost, server, header, requestPhoto };
}

test("the report header has the listing's photo and paint", async () => {
  const { header } = await startPhotoServers();

  expect(header).toMatchObject({ photoId: expect.any(String), paintHex: '#AA0000' });
});

test.each([
  [320, 320],
  [400, 640],
  [9000, 1280],
])('answers width=%i with a JPEG %i pixels wide', async (width, expectedWidth) => {
  const { requestPhoto } = await startPhotoServers();

  const response = await requestPhoto(width);

  expect(await sharp(response.body).metadata()).toMatchObject({
    format: 'jpeg',
    width: expectedWidth,
  });
});

test('serves a repeated request from the cache', async () => {
  const { photoHost, requestPhoto } = await startPhotoServers();
  await requestPhoto();
  delete photoHost.files['/car'];

  expect((await requestPhoto()).status).toBe(200);
});

test('does not cache a failure', async () => {
  const { photoHost, requestPhoto } = await startPhotoServers();
  photoHost.faults.push((_request, response) => response.sendStatus(503));
  await requestPhoto().expect(502);

  expect((await requestPhoto()).status).toBe(200);
});

test('follows a redirect whose own body never ends', async () => {
  const { photoHost, requestPhoto } = await startPhotoServers();
  photoHost.faults.push((_request, response) =>
    response.status(302).location('/car').write('Moved'),
  );

  expect((await requestPhoto()).status).toBe(200);
});

test('returns 404 for an unknown photoId', async () => {
  const { server } = await startPhotoServers();

  expect((await server.anonymousClient.get('/photos/1')).status).toBe(404);
});

test('returns 400 for a width that is not a number', async () => {
  const { requestPhoto } = await startPhotoServers();

  expect((await requestPhoto('wide')).status).toBe(400);
});

test('sends no request to a private address', async () => {
  const { photoHost, requestPhoto } = await startPhotoServers(PHOTO, { allowedAddresses: [] });
  const handleRequest = vi.fn((_request, response) => response.send(PHOTO));
  photoHost.faults.push(handleRequest);

  await requestPhoto().expect(502);

  expect(handleRequest).not.toHaveBeenCalled();
});

test('ignores http_proxy, which would hide the address of the host', async () => {
  const { requestPhoto } = await startPhotoServers();
  const proxy = await startFileServer();
  vi.stubEnv('http_proxy', proxy.url).stubEnv('no_proxy', 'unused.test');

  expect((await requestPhoto()).status).toBe(200);
});

test.each<[string, string | Buffer, PhotoFetcherOptions]>([
  ['HTML', '<html></html>', {}],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', {}],
  ['a reply over maxBytes', PHOTO, { maxBytes: PHOTO.length - 1 }],
])('returns photoUnavailable for %s', async (_case, body, options) => {
  const { requestPhoto } = await startPhotoServers(body, options);

  expect((await requestPhoto()).body).toMatchObject({ status: 502, code: 'photoUnavailable' });
});

test('returns 502 when the host stalls past timeoutMs', async () => {
  const { photoHost, requestPhoto } = await startPhotoServers(PHOTO, { timeoutMs: 100 });
  photoHost.faults.push((_request, response) => response.write(PHOTO.subarray(0, 100)));

  expect((await requestPhoto()).status).toBe(502);
});

test('the dev fetcher draws a 3:2 sample photo without a download', async () => {
  const fetchPhoto = addSamplePhotos(() => Promise.reject(new Error('unexpected download')));

  const photo = await fetchPhoto(buildSamplePhotoUrl('sedan', '#27478A', 0));

  expect(await sharp(photo).metadata()).toMatchObject({ width: 1281, height: 854 });
});
