import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import type { RequestHandler } from 'express';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { downloadFile, type DownloadOptions } from '../../src/sync/downloadFile.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { type FileServer, startFileServer } from '../support/startFileServer.ts';

let server: FileServer;
let outputPath: string;

beforeEach(async () => {
  server = await startFileServer({ '/rows.csv': 'a,b' });
  outputPath = join(createTemporaryDirectory(), 'rows.csv');
});

function downloadRows(options: DownloadOptions = {}) {
  return downloadFile(`${server.url}/rows.csv`, outputPath, { maxRetryDelayMs: 1, ...options });
}

test('writes the response body to the path', async () => {
  await downloadRows();

  expect(readFileSync(outputPath, 'utf8')).toBe('a,b');
});

test('returns null when the ETag still matches', async () => {
  const validators = await downloadRows();

  expect(await downloadRows({ validators: { etag: validators?.etag } })).toBeNull();
});

test('returns null when Last-Modified still matches', async () => {
  const lastModified = 'Mon, 04 Jan 2027 00:00:00 GMT';
  server.faults.push((_request, response) => response.set('Last-Modified', lastModified).send('a'));

  expect(await downloadRows({ validators: { lastModified } })).toBeNull();
});

test('retries after a 503', async () => {
  server.faults.push((_request, response) => response.sendStatus(503));

  await downloadRows();

  expect(readFileSync(outputPath, 'utf8')).toBe('a,b');
});

test('discards the partial body of a dropped connection', async () => {
  server.faults.push((_request, response) => response.write('partial', () => response.destroy()));

  await downloadRows();

  expect(readFileSync(outputPath, 'utf8')).toBe('a,b');
});

test('rejects when every attempt reaches idleTimeoutMs', async () => {
  server.faults.push(...Array.from({ length: 4 }, () => () => {}));

  await expect(downloadRows({ idleTimeoutMs: 20 })).rejects.toThrow('rows.csv: no data for 20 ms');
});

test('reports an HTTP error without the URL', async () => {
  await expect(downloadFile(`${server.url}/missing?key=secret`, outputPath)).rejects.toThrow(
    /^rows.csv: download failed with HTTP 404$/,
  );
});

test('refuses a Content-Length over maxBytes before the body ends', async () => {
  server.faults.push((_request, response) => response.set('Content-Length', '100').write('a'));

  await expect(downloadRows({ maxBytes: 10 })).rejects.toThrow('exceeds the limit of 10 bytes');
});

test('refuses a chunked body over maxBytes', async () => {
  server.faults.push((_request, response) => response.write('a'.repeat(11), () => response.end()));

  await expect(downloadRows({ maxBytes: 10 })).rejects.toThrow('exceeds the limit of 10 bytes');
});

test('refuses a gzip body that decompresses past maxBytes', async () => {
  const body = gzipSync('a'.repeat(1_000_000));
  server.faults.push((_request, response) => response.set('Content-Encoding', 'gzip').send(body));

  await expect(downloadRows({ maxBytes: 10_000 })).rejects.toThrow('exceeds the limit');
});

test('discards a truncated gzip body', async () => {
  const body = gzipSync('partial').subarray(0, -8);
  server.faults.push((_request, response) => response.set('Content-Encoding', 'gzip').send(body));

  await downloadRows();

  expect(readFileSync(outputPath, 'utf8')).toBe('a,b');
});

test('follows a redirect whose body never ends', async () => {
  server.faults.push((_request, response) => response.status(302).location('/rows.csv').write('a'));

  await downloadRows();

  expect(readFileSync(outputPath, 'utf8')).toBe('a,b');
});

test("saves the whole body when a redirect's connection drops during the download", async () => {
  let dropRedirect = () => {};
  server.faults.push(
    (request, response) => {
      dropRedirect = () => request.socket.destroy();
      response.status(302).location('/rows.csv').write('a');
    },
    async (_request, response) => {
      response.write('a');
      await sleep(100);
      dropRedirect();
      await sleep(100);
      response.end(',b');
    },
  );

  await downloadRows();

  expect(readFileSync(outputPath, 'utf8')).toBe('a,b');
});

test.each([200, 304, 404])('leaves no timeout pending after a %i', async status => {
  server.faults.push((_request, response) => response.sendStatus(status));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });

  const [result] = await Promise.allSettled([downloadRows()]);

  expect(result.status).toBe(status === 404 ? 'rejected' : 'fulfilled');
  expect(vi.getTimerCount()).toBe(0);
});

test.each(['idleTimeoutMs', 'totalTimeoutMs'])(
  'discards a body without a length that reaches %s',
  async limitName => {
    server.faults.push(request => request.socket.write('HTTP/1.0 200 OK\r\n\r\npartial'));

    await downloadRows({ [limitName]: 500 });

    expect(readFileSync(outputPath, 'utf8')).toBe('a,b');
  },
);

test.each([
  { target: 'the same origin', isSameOrigin: true, expected: `Basic ${btoa('user:secret')}` },
  { target: 'another origin', isSameOrigin: false, expected: 'absent' },
])(
  'after a redirect to $target, Authorization is $expected',
  async ({ isSameOrigin, expected }) => {
    const targetServer = isSameOrigin ? server : await startFileServer();
    server.faults.push((_request, response) => response.redirect(targetServer.url));
    targetServer.faults.push((request, response) =>
      response.send(request.headers.authorization ?? 'absent'),
    );

    await downloadFile(server.url.replace('//', '//user:secret@'), outputPath);

    expect(readFileSync(outputPath, 'utf8')).toBe(expected);
  },
);

test('rejects a redirect loop', async () => {
  const redirect: RequestHandler = (_request, response) => response.redirect('/rows.csv');
  server.faults.push(...Array<RequestHandler>(100).fill(redirect));

  await expect(downloadRows()).rejects.toThrow('Maximum number of redirects exceeded');
});
