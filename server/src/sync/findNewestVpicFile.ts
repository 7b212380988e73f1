import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ImportError } from '../imports/ImportError.ts';
import { downloadFile, type DownloadLimits } from './downloadFile.ts';
import type { RemoteFile } from './remoteSource.ts';
import { runInTemporaryDirectory } from './runInTemporaryDirectory.ts';

const MAX_PAGE_BYTES = 5_000_000;
const DUMP_NAME_PATTERN = /vPICList_lite_\d{4}_\d{2}\.plain\.zip/g;

/** Returns the latest monthly dump that the downloads page at `pageUrl` names. */
export async function findNewestVpicFile(
  pageUrl: string,
  limits: DownloadLimits,
): Promise<RemoteFile> {
  const html = await runInTemporaryDirectory(async directory => {
    const path = join(directory, 'downloads.html');
    await downloadFile(pageUrl, path, { ...limits, maxBytes: MAX_PAGE_BYTES });
    return readFile(path, 'utf8');
  });

  const fileName = html.match(DUMP_NAME_PATTERN)?.sort().at(-1);
  if (fileName === undefined) {
    throw new ImportError(`${pageUrl} names no vPICList_lite_YYYY_MM.plain.zip`);
  }
  return { fileName, url: new URL(fileName, pageUrl).href };
}
