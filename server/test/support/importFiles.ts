import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import yazl from 'yazl';
import { type Database, openDatabase } from '../../src/database/openDatabase.ts';
import { createTemporaryDirectory } from './createTemporaryDirectory.ts';

/** Opens a catalog connection that is closed when the current test finishes. */
export function openTestCatalog(dataDirectory = createTemporaryDirectory()): Database {
  const catalog = openDatabase(dataDirectory, 'catalog');
  onTestFinished(() => {
    catalog.$client.close();
  });
  return catalog;
}

/** Returns the path of a new file that is deleted when the current test finishes. */
export function writeTemporaryFile(fileName: string, contents: string | Buffer): string {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, contents);
  return path;
}

export function createZip(
  entries: Record<string, string>,
  { compress = true } = {},
): Promise<Buffer> {
  const archive = new yazl.ZipFile();
  for (const [entryName, contents] of Object.entries(entries)) {
    archive.addBuffer(Buffer.from(contents), entryName, { compress });
  }
  archive.end();
  return buffer(archive.outputStream);
}
