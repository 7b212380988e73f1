import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { ImportError } from './ImportError.ts';

async function findLargestEntry(archive: ZipFile): Promise<Entry> {
  let largestEntry: Entry | undefined;
  for await (const entry of archive.eachEntry()) {
    if (!largestEntry || entry.uncompressedSize > largestEntry.uncompressedSize) {
      largestEntry = entry;
    }
  }
  if (!largestEntry) {
    throw new ImportError('zip archive has no entries');
  }
  return largestEntry;
}

/** Streams the archive's largest entry; any others are taken to be notes or metadata. */
export async function* readZipChunks(path: string, maxBytes: number): AsyncGenerator<Buffer> {
  const archive = await yauzl.openPromise(path, { autoClose: false });
  try {
    const entry = await findLargestEntry(archive);
    if (entry.uncompressedSize > maxBytes) {
      throw new ImportError(
        `decompressed size of ${entry.uncompressedSize} bytes exceeds the limit of ${maxBytes} bytes`,
      );
    }

    // yauzl verifies an entry's size but not its checksum.
    let checksum = 0;
    const chunks: AsyncIterable<Buffer> = await archive.openReadStreamPromise(entry);
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) {
      throw new ImportError(`CRC-32 mismatch in zip entry ${entry.fileName}`);
    }
  } finally {
    archive.close();
  }
}
