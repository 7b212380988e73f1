import { isAscii } from 'node:buffer';
import { createHash } from 'node:crypto';
import chardet from 'chardet';
import type { ImportFile } from '../../imports/importFile.ts';

interface FeedInspection {
  /** The SHA-256 of the decompressed contents. */
  contentHash: string;
  encoding: string;
}

export type FeedFile = ImportFile & FeedInspection;

/** What US systems write. A few accented letters are too little to tell other code pages apart. */
const FEED_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];

/** Reads all of `file`, so a corrupt archive is refused before the import takes the write lock. */
export async function inspectFeedFile(file: ImportFile): Promise<FeedInspection> {
  const hash = createHash('sha256');
  let encoding: string | undefined;
  for await (const chunk of file.readChunks()) {
    hash.update(chunk);
    if (encoding === undefined && !isAscii(chunk)) {
      encoding = chardet.analyse(chunk).find(({ name }) => FEED_ENCODINGS.includes(name))?.name;
    }
  }
  return { contentHash: hash.digest('hex'), encoding: encoding ?? 'UTF-8' };
}
