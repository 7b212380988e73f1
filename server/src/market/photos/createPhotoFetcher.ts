import got from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

/** Returns the bytes at `url`, which the caller must still check to be an image. */
export type PhotoFetcher = (url: string) => Promise<Buffer>;

export interface PhotoFetcherOptions {
  maxBytes?: number;
  /** Covers the whole download, redirects included. */
  timeoutMs?: number;
  /** The private IP addresses that may be reached. */
  allowedAddresses?: string[];
}

const MAX_PHOTO_BYTES = 15 * 1024 ** 2;
const TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 3;

/**
 * A feed chooses the URLs, so the agents refuse private addresses. They check each connection after
 * DNS resolution, which also covers redirects.
 */
export function createPhotoFetcher({
  maxBytes = MAX_PHOTO_BYTES,
  timeoutMs = TIMEOUT_MS,
  allowedAddresses = [],
}: PhotoFetcherOptions = {}): PhotoFetcher {
  const agentOptions = { allowIPAddressList: allowedAddresses };
  const client = got.extend({
    agent: {
      http: new RequestFilteringHttpAgent(agentOptions),
      https: new RequestFilteringHttpsAgent(agentOptions),
    },
    headers: { 'user-agent': 'Lotlight', accept: 'image/*' },
    decompress: false,
    maxRedirects: MAX_REDIRECTS,
  });

  return async url => {
    const body: AsyncIterable<Buffer> = client.stream(url, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    const chunks: Buffer[] = [];
    let byteCount = 0;
    for await (const chunk of body) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new Error(`photo size exceeds the limit of ${maxBytes} bytes`);
      }
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  };
}
