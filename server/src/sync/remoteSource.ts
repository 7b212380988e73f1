import type { Database } from '../database/openDatabase.ts';
import type { ImportOptions } from '../imports/importPaths.ts';
import type { ImportSummary } from '../imports/runImport.ts';
import type { DownloadLimits } from './downloadFile.ts';

export interface RemoteFile {
  url: string;
  /** The name under which the download is imported. Unique within its source. */
  fileName: string;
}

/** A catalog source that `sync` keeps current. */
export interface RemoteSource {
  /** The source's key in the source registry. */
  key: string;
  label: string;
  listFiles(limits: DownloadLimits): Promise<RemoteFile[]> | RemoteFile[];
  /** Replaces the source with the downloads at `paths`, which are in the order of `listFiles`. */
  importFiles(
    catalog: Database,
    paths: string[],
    options: ImportOptions,
  ): Promise<ImportSummary | null>;
}
