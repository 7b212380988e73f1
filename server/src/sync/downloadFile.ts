import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { basename } from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import { ImportError, toImportError } from '../imports/ImportError.ts';
import { requestFile } from './requestFile.ts';

const MAX_DOWNLOAD_BYTES = 2 * 1024 ** 3;
const IDLE_TIMEOUT_MS = 60_000;
const TOTAL_TIMEOUT_MS = 2 * 60 * 60_000;
const FIRST_RETRY_DELAY_MS = 1000;
const RETRY_LIMIT = 3;
const NOT_MODIFIED_STATUS = 304;

/** The HTTP validators that identify one version of a remote file. */
export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface DownloadLimits {
  maxBytes?: number;
  /** The longest time without socket activity. */
  idleTimeoutMs?: number;
  /** The longest time of one attempt. */
  totalTimeoutMs?: number;
  /** Caps the exponential backoff between attempts. */
  maxRetryDelayMs?: number;
}

export interface DownloadOptions extends DownloadLimits {
  /** Makes the request conditional. */
  validators?: Validators;
}

async function saveBody(response: IncomingMessage, path: string, maxBytes: number): Promise<void> {
  const sizeError = new ImportError(`download size exceeds the limit of ${maxBytes} bytes`);
  if (Number(response.headers['content-length']) > maxBytes) throw sizeError;

  async function* limitSize(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) throw sizeError;
      yield chunk;
    }
  }
  const isGzip = response.headers['content-encoding'] === 'gzip';
  await pipeline(
    response,
    isGzip ? createGunzip() : new PassThrough(),
    limitSize,
    createWriteStream(path),
  );
}

/** Throws an ImportError only for a failure that another attempt would repeat. */
async function attemptDownload(
  url: string,
  path: string,
  options: DownloadOptions,
): Promise<Validators | null> {
  const { etag, lastModified } = options.validators ?? {};
  const signal = AbortSignal.timeout(options.totalTimeoutMs ?? TOTAL_TIMEOUT_MS);
  const response = await requestFile(url, {
    headers: {
      'user-agent': 'Lotlight',
      'accept-encoding': 'gzip',
      ...(etag && { 'if-none-match': etag }),
      ...(lastModified && { 'if-modified-since': lastModified }),
    },
    timeout: options.idleTimeoutMs ?? IDLE_TIMEOUT_MS,
    signal,
  });

  try {
    const { statusCode = 0, headers } = response;
    if (statusCode === NOT_MODIFIED_STATUS) return null;
    if (statusCode !== 200) {
      const message = `download failed with HTTP ${statusCode}`;
      const isTransient = statusCode >= 500 || statusCode === 408 || statusCode === 429;
      throw isTransient ? new Error(message) : new ImportError(message);
    }
    await saveBody(response, path, options.maxBytes ?? MAX_DOWNLOAD_BYTES);
    // A body without a declared length ends normally when the signal closes its connection.
    signal.throwIfAborted();
    return { etag: headers.etag, lastModified: headers['last-modified'] };
  } finally {
    response.destroy();
  }
}

/**
 * Streams `url` to the file at `path` and returns its validators, or null if the server answers that
 * `options.validators` still match. Transient failures are retried. Throws an ImportError that omits
 * `url`, which can hold credentials.
 */
export async function downloadFile(
  url: string,
  path: string,
  options: DownloadOptions = {},
): Promise<Validators | null> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await attemptDownload(url, path, options);
    } catch (error) {
      if (error instanceof ImportError || retryCount === RETRY_LIMIT) {
        throw toImportError(error, { fileName: basename(path) });
      }
    }
    await sleep(
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, options.maxRetryDelayMs ?? Infinity),
    );
  }
}
