import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import axios, { type AxiosRequestConfig, type AxiosResponse, HttpStatusCode } from 'axios';
import { ImportError } from '../imports/ImportError.ts';

const MAX_REDIRECTS = 10;

interface BodyOptions extends Pick<AxiosRequestConfig, 'headers' | 'httpAgent' | 'httpsAgent'> {
  /** Applies after decompression. */
  maxBytes: number;
  /** The longest time without socket activity. */
  idleTimeoutMs?: number;
  /** Covers redirects and the body. */
  totalTimeoutMs: number;
}

type BodyReader<Result> = (
  chunks: AsyncIterable<Buffer>,
  response: AxiosResponse,
) => Promise<Result>;

function requireSuccessStatus(status: number): void {
  if (status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified) return;
  const message = `download failed with HTTP ${status}`;
  const isTransient =
    status >= HttpStatusCode.InternalServerError ||
    status === HttpStatusCode.RequestTimeout ||
    status === HttpStatusCode.TooManyRequests;
  throw isTransient ? new Error(message) : new ImportError(message);
}

async function* readBoundedChunks(
  { data, headers }: AxiosResponse<Readable>,
  maxBytes: number,
): AsyncGenerator<Buffer> {
  const declaredByteCount = Number(headers['content-length'] ?? 0);
  // `pipeline` destroys the returned stream with any error, so the iterator throws it.
  const chunks: AsyncIterable<Buffer> =
    headers['content-encoding'] === 'gzip' ? pipeline(data, createGunzip(), () => {}) : data;
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (Math.max(byteCount, declaredByteCount) > maxBytes) {
      throw new ImportError(`download size exceeds the limit of ${maxBytes} bytes`);
    }
    yield chunk;
  }
}

/**
 * Requests `url` once and passes a 200 or 304 response to `readBody`. Throws an ImportError only
 * for a failure that another attempt would repeat.
 */
export async function downloadBody<Result>(
  url: string,
  { maxBytes, idleTimeoutMs, totalTimeoutMs, headers, ...agents }: BodyOptions,
  readBody: BodyReader<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`download exceeds the limit of ${totalTimeoutMs} ms`)),
    totalTimeoutMs,
  );
  let response: AxiosResponse<Readable> | undefined;
  try {
    response = await axios.get<Readable>(url, {
      ...agents,
      // axios's own decompression accepts a truncated gzip stream.
      decompress: false,
      headers: { 'User-Agent': 'Lotlight', 'Accept-Encoding': 'gzip', ...headers },
      maxRedirects: MAX_REDIRECTS,
      // Through a proxy from the environment, `agents` could not check the host's address.
      proxy: false,
      responseType: 'stream',
      signal: controller.signal,
      timeout: idleTimeoutMs,
      timeoutErrorMessage: `no data for ${idleTimeoutMs} ms`,
      validateStatus: null,
    });
    requireSuccessStatus(response.status);
    return await readBody(readBoundedChunks(response, maxBytes), response);
  } catch (error) {
    throw controller.signal.reason ?? error;
  } finally {
    clearTimeout(timer);
    response?.data.destroy();
  }
}
