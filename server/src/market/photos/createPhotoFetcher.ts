import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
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
export const PHOTO_TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 3;
const REQUEST_HEADERS = { 'user-agent': 'Lotlight', accept: 'image/*' };

async function readBody(body: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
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
}

/**
 * A feed chooses the URLs, so the agents refuse private addresses. They check each connection after
 * DNS resolution, which also covers redirects. `got` is not used here: its streams can emit an
 * unhandled error after their body has ended, which would let a photo host crash the server.
 */
export function createPhotoFetcher({
  maxBytes = MAX_PHOTO_BYTES,
  timeoutMs = PHOTO_TIMEOUT_MS,
  allowedAddresses = [],
}: PhotoFetcherOptions = {}): PhotoFetcher {
  const agentOptions = { allowIPAddressList: allowedAddresses };
  const httpAgent = new RequestFilteringHttpAgent(agentOptions);
  const httpsAgent = new RequestFilteringHttpsAgent(agentOptions);

  function sendRequest(url: URL, signal: AbortSignal): Promise<IncomingMessage> {
    const [client, agent] = url.protocol === 'http:' ? [http, httpAgent] : [https, httpsAgent];
    return new Promise((resolve, reject) => {
      client
        .get(url, { agent, signal, headers: REQUEST_HEADERS }, resolve)
        .on('error', reject)
        .on('close', () =>
          reject(new Error('photo host closed the connection without a response')),
        );
    });
  }

  return async photoUrl => {
    const signal = AbortSignal.timeout(timeoutMs);
    let url = new URL(photoUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
      const response = await sendRequest(url, signal);
      if (response.statusCode === 200) return readBody(response, maxBytes);

      response.destroy();
      const { location } = response.headers;
      if (!location) throw new Error(`photo download failed with HTTP ${response.statusCode}`);
      url = new URL(location, url);
    }
    throw new Error(`photo download exceeds the limit of ${MAX_REDIRECTS} redirects`);
  };
}
