import type { Database } from '../database/openDatabase.ts';
import type { ImportFile } from './importFile.ts';
import type { ImportCounts } from './runImport.ts';

/** A catalog source that is published as one or more files with official names. */
export interface FileSource {
  /** The source's key in the source registry. */
  key: string;
  /** The source's name on screen. */
  label: string;
  fileNamePattern: RegExp;
  /** Replaces all of the source's rows with those of `files`. Runs inside the import transaction. */
  importFiles(catalog: Database, files: ImportFile[]): Promise<ImportCounts>;
}
