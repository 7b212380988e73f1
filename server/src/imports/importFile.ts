import { createReadStream } from 'node:fs';
import { basename, extname } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { ImportError, toImportError } from './ImportError.ts';
import { readZipChunks } from './readZipChunks.ts';

const MAX_DECOMPRESSED_BYTES = 4 * 1024 ** 3;

export interface ImportProgress {
  fileName: string;
  /** Decompressed bytes read so far. */
  byteCount: number;
}

export interface ImportFileOptions {
  /** The limit on the decompressed size. Defaults to `MAX_DECOMPRESSED_BYTES`. */
  maxBytes?: number;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportFile {
  name: string;
  /**
   * Streams the decompressed contents. Throws an ImportError if the file is missing, empty,
   * truncated, corrupt or over the size limit.
   */
  readChunks(): AsyncIterable<Buffer>;
}

function readDecompressedChunks(path: string, maxBytes: number): AsyncIterable<Buffer> {
  switch (extname(path).toLowerCase()) {
    case '.zip':
      return readZipChunks(path, maxBytes);
    case '.gz':
      // `pipeline` destroys the returned stream with any error, so the iterator throws it.
      return pipeline(createReadStream(path), createGunzip(), () => {});
    default:
      return createReadStream(path);
  }
}

/** Returns a reader for the `.zip`, `.gz` or plain file at `path`. */
export function openImportFile(
  path: string,
  { maxBytes = MAX_DECOMPRESSED_BYTES, onProgress }: ImportFileOptions = {},
): ImportFile {
  const fileName = basename(path);

  async function* readChunks(): AsyncGenerator<Buffer> {
    let byteCount = 0;
    try {
      for await (const chunk of readDecompressedChunks(path, maxBytes)) {
        byteCount += chunk.length;
        if (byteCount > maxBytes) {
          throw new ImportError(`decompressed size exceeds the limit of ${maxBytes} bytes`);
        }
        onProgress?.({ fileName, byteCount });
        yield chunk;
      }
    } catch (error) {
      throw toImportError(error, { fileName });
    }
    if (byteCount === 0) {
      throw new ImportError('file is empty', { fileName });
    }
  }

  return { name: fileName, readChunks };
}
