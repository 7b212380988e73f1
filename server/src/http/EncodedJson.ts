import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** A smaller body fits in one packet, so compressing it saves no time. */
export const MIN_COMPRESSED_BYTES = 1024;

/** A response body that is serialized and compressed once, however often it is sent. */
export class EncodedJson {
  private readonly json: Buffer;
  private readonly gzippedJson: Buffer | null;

  constructor(body: unknown) {
    this.json = Buffer.from(JSON.stringify(body));
    // Copied because `gzipSync` returns a view that would retain its 16 KB output chunk.
    this.gzippedJson =
      this.json.length < MIN_COMPRESSED_BYTES ? null : Buffer.from(gzipSync(this.json));
  }

  get byteCount(): number {
    return this.json.length + (this.gzippedJson?.length ?? 0);
  }

  sendResponse(request: Request, response: Response): void {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    if (this.gzippedJson && request.acceptsEncodings('gzip')) {
      response.setHeader('Content-Encoding', 'gzip').send(this.gzippedJson);
    } else {
      response.send(this.json);
    }
  }
}
