import { createWriteStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { HttpStatusCode } from 'axios';
import { ImportError, toImportError } from '../imports/ImportError.ts';
import { downloadBody } from './downloadBody.ts';

const MAX_DOWNLOAD_BYTES = 2 * 1024 ** 3;
const IDLE_TIMEOUT_MS = 60_000;
const TOTAL_TIMEOUT_MS = 2 * 60 * 60_000;
const FIRST_RETRY_DELAY_MS = 1000;
const RETRY_LIMIT = 3;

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

function attemptDownload(
  url: string,
  path: string,
  options: DownloadOptions,
): Promise<Validators | null> {
  const { etag, lastModified } = options.validators ?? {};
  const bodyOptions = {
    headers: { 'If-None-Match': etag, 'If-Modified-Since': lastModified, Accept: '*/*' },
    maxBytes: options.maxBytes ?? MAX_DOWNLOAD_BYTES,
    idleTimeoutMs: options.idleTimeoutMs ?? IDLE_TIMEOUT_MS,
    totalTimeoutMs: options.totalTimeoutMs ?? TOTAL_TIMEOUT_MS,
  };
  return downloadBody(url, bodyOptions, async (chunks, { status, headers }) => {
    if (status === HttpStatusCode.NotModified) return null;
    await pipeline(chunks, createWriteStream(path));
    return { etag: headers.etag, lastModified: headers['last-modified'] };
  });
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
