import { buffer } from 'node:stream/consumers';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { downloadBody } from '../../sync/downloadBody.ts';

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
export const PHOTO_TIMEOUT_MS = 10_000;

/**
 * A feed chooses the URLs, so the agents refuse private addresses. They check each connection after
 * DNS resolution, which also covers redirects.
 */
export function createPhotoFetcher({
  maxBytes = MAX_PHOTO_BYTES,
  timeoutMs = PHOTO_TIMEOUT_MS,
  allowedAddresses = [],
}: PhotoFetcherOptions = {}): PhotoFetcher {
  const agentOptions = { allowIPAddressList: allowedAddresses };
  const options = {
    maxBytes,
    totalTimeoutMs: timeoutMs,
    headers: { Accept: 'image/*' },
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
  };
  return url => downloadBody(url, options, chunks => buffer(chunks));
}
