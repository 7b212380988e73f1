import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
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

  await expect(downloadRows({ idleTimeoutMs: 20 })).rejects.toThrow(/^rows.csv: Timeout/);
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
