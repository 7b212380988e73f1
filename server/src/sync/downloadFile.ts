import { createWriteStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import got, { HTTPError, type PlainResponse, type Request } from 'got';
import { ImportError, toImportError } from '../imports/ImportError.ts';

const MAX_DOWNLOAD_BYTES = 2 * 1024 ** 3;
const IDLE_TIMEOUT_MS = 60_000;
const TOTAL_TIMEOUT_MS = 2 * 60 * 60_000;
const MAX_RETRY_DELAY_MS = 60_000;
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
  /** Caps the exponential backoff between attempts. */
  maxRetryDelayMs?: number;
}

export interface DownloadOptions extends DownloadLimits {
  /** Makes the request conditional. */
  validators?: Validators;
}

function createRequest(url: string, options: DownloadOptions): Request {
  const { idleTimeoutMs = IDLE_TIMEOUT_MS, maxRetryDelayMs = MAX_RETRY_DELAY_MS } = options;
  return got.stream(url, {
    headers: {
      'user-agent': 'Lotlight',
      'if-none-match': options.validators?.etag,
      'if-modified-since': options.validators?.lastModified,
    },
    timeout: { connect: idleTimeoutMs, socket: idleTimeoutMs, request: TOTAL_TIMEOUT_MS },
    retry: { limit: RETRY_LIMIT, backoffLimit: maxRetryDelayMs, maxRetryAfter: maxRetryDelayMs },
  });
}

/** Writes the body to `path`, from its first byte on each retry. */
async function saveResponse(
  request: Request,
  path: string,
  maxBytes: number,
): Promise<PlainResponse | undefined> {
  let createRetryRequest: (() => Request) | undefined;
  request.once('retry', (_retryCount, error, createRetryStream) => {
    createRetryRequest = createRetryStream;
    request.destroy(error);
  });
  request.on('downloadProgress', ({ transferred, total = 0 }) => {
    if (Math.max(transferred, total) > maxBytes) {
      request.destroy(new ImportError(`download size exceeds the limit of ${maxBytes} bytes`));
    }
  });

  try {
    await pipeline(request, createWriteStream(path));
    return request.response;
  } catch (error) {
    if (!createRetryRequest) {
      throw error;
    }
    return saveResponse(createRetryRequest(), path, maxBytes);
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
  try {
    const request = createRequest(url, options);
    const response = await saveResponse(request, path, options.maxBytes ?? MAX_DOWNLOAD_BYTES);
    return response?.statusCode === NOT_MODIFIED_STATUS
      ? null
      : { etag: response?.headers.etag, lastModified: response?.headers['last-modified'] };
  } catch (error) {
    const cause =
      error instanceof HTTPError ? `download failed with HTTP ${error.response.statusCode}` : error;
    throw toImportError(cause, { fileName: basename(path) });
  }
}
