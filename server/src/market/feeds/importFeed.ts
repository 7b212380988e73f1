import { join, resolve } from 'node:path';
import { ImportError } from '../../imports/ImportError.ts';
import type { ImportSummary } from '../../imports/runImport.ts';
import { downloadFile, type DownloadLimits } from '../../sync/downloadFile.ts';
import { runInTemporaryDirectory } from '../../sync/runInTemporaryDirectory.ts';
import type { FeedSettings } from './feedRegistry.ts';
import { type FeedImportOptions, importFeedFile } from './importFeedFile.ts';
import type { FeedDependencies } from './writeSnapshot.ts';

/** Also matches a mistyped URL, whose credentials a "no such file" error would print. */
const URL_LIKE_PATTERN = /^\s*[a-z]{2,}:\/|:[^/\\]*@|\?.*=/i;

interface FeedOptions extends FeedImportOptions, DownloadLimits {
  /** Makes a path absolute. Defaults to resolving it against the working directory. */
  resolvePath?: (path: string) => string;
}

/**
 * Imports the feed at the path or URL `settings.location`, and registers it for `sync`. Returns null
 * if nothing changed. No error names the URL, which can hold credentials.
 */
export async function importFeed(
  dependencies: FeedDependencies,
  settings: FeedSettings & { location: string },
  { resolvePath = resolve, ...options }: FeedOptions = {},
): Promise<ImportSummary | null> {
  if (!URL_LIKE_PATTERN.test(settings.location)) {
    const location = resolvePath(settings.location);
    return importFeedFile(dependencies, location, { ...settings, location }, options);
  }

  const url = URL.parse(settings.location);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
    throw new ImportError('expected a file path or a valid http or https URL');
  }
  const archiveExtension = /\.(gz|zip)$/i.exec(url.pathname)?.[0] ?? '';
  return runInTemporaryDirectory(async directory => {
    const path = join(directory, `feed.csv${archiveExtension}`);
    await downloadFile(url.href, path, options);
    return importFeedFile(dependencies, path, settings, options);
  });
}
