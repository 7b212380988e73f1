import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { ImportError } from '../imports/ImportError.ts';

const MAX_REDIRECTS = 10;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

function sendRequest(url: URL, options: RequestOptions): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    const request = (url.protocol === 'http:' ? http : https).get(url, options);
    let activeStream: { destroy(error: Error): void } = request;
    request
      .on('response', response => {
        activeStream = response;
        resolve(response);
      })
      .on('timeout', () => activeStream.destroy(new Error(`no data for ${options.timeout} ms`)))
      .on('error', reject)
      .on('close', () => reject(new Error('the host closed the connection without a response')));
  });
}

/** The credentials of `url` follow a redirect only within its origin. */
function resolveRedirect(location: string, url: URL): URL {
  const targetUrl = new URL(location, url);
  if (targetUrl.origin === url.origin) {
    targetUrl.username ||= url.username;
    targetUrl.password ||= url.password;
  }
  return targetUrl;
}

/**
 * Returns the response after redirects. `got` is not used here: when a redirect's connection drops,
 * its stream ends without an error and truncates the download.
 */
export async function requestFile(
  fileUrl: string,
  options: RequestOptions,
): Promise<IncomingMessage> {
  let url = new URL(fileUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
    const response = await sendRequest(url, options);
    const { statusCode = 0, headers } = response;
    if (!REDIRECT_STATUSES.has(statusCode) || !headers.location) return response;

    response.destroy();
    url = resolveRedirect(headers.location, url);
  }
  throw new ImportError(`download exceeds the limit of ${MAX_REDIRECTS} redirects`);
}
