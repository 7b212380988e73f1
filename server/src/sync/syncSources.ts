import { join } from 'node:path';
import type { Database } from '../database/openDatabase.ts';
import type { ImportOptions } from '../imports/importPaths.ts';
import { downloadFile, type DownloadLimits, type Validators } from './downloadFile.ts';
import type { RemoteFile, RemoteSource } from './remoteSource.ts';
import { runInTemporaryDirectory } from './runInTemporaryDirectory.ts';
import { readValidators, writeValidators } from './validatorStore.ts';

export type SyncResult = { label: string } & (
  { status: 'imported' | 'unchanged' } | { status: 'failed'; error: unknown }
);

export interface SyncTask {
  label: string;
  run: () => Promise<'imported' | 'unchanged'>;
}

export interface SyncOptions {
  downloadLimits?: DownloadLimits;
  importOptions?: ImportOptions;
  onStart?: (task: Pick<SyncTask, 'label'>) => void;
  onResult?: (result: SyncResult) => void;
}

/** Returns the validators, by URL, of the `files` that differ from `knownValidators`. */
async function downloadChangedFiles(
  files: RemoteFile[],
  outputDirectory: string,
  limits: DownloadLimits,
  knownValidators: Record<string, Validators> = {},
): Promise<Record<string, Validators>> {
  const validatorsByUrl: Record<string, Validators> = {};
  for (const { url, fileName } of files) {
    const options = { ...limits, validators: knownValidators[url] };
    const validators = await downloadFile(url, join(outputDirectory, fileName), options);
    if (validators) {
      validatorsByUrl[url] = validators;
    }
  }
  return validatorsByUrl;
}

function syncSource(
  catalog: Database,
  source: RemoteSource,
  { downloadLimits: limits = {}, importOptions = {} }: SyncOptions,
): Promise<'imported' | 'unchanged'> {
  return runInTemporaryDirectory(async directory => {
    const files = await source.listFiles(limits);
    const knownValidators = readValidators(catalog, source.key);
    const changedValidators = await downloadChangedFiles(files, directory, limits, knownValidators);
    const unchangedFiles = files.filter(file => !changedValidators[file.url]);
    if (unchangedFiles.length === files.length) {
      return 'unchanged';
    }

    // An import replaces the whole source, so it needs the unchanged files too.
    const remainingValidators = await downloadChangedFiles(unchangedFiles, directory, limits);
    const paths = files.map(file => join(directory, file.fileName));
    const summary = await source.importFiles(catalog, paths, importOptions);
    if (summary) {
      await writeValidators(catalog, {
        sourceKey: source.key,
        importedAt: summary.importedAt,
        validatorsByUrl: { ...changedValidators, ...remainingValidators },
      });
    }
    return 'imported';
  });
}

/** Runs `tasks` in turn. One failure does not stop the others. */
export async function runSyncTasks(tasks: SyncTask[], options: SyncOptions): Promise<SyncResult[]> {
  const results: SyncResult[] = [];
  for (const { label, run } of tasks) {
    options.onStart?.({ label });
    const result = await run().then<SyncResult, SyncResult>(
      status => ({ label, status }),
      error => ({ label, status: 'failed', error }),
    );
    options.onResult?.(result);
    results.push(result);
  }
  return results;
}

/** Downloads and imports each of `sources` that has changed. */
export function syncSources(
  catalog: Database,
  sources: RemoteSource[],
  options: SyncOptions = {},
): Promise<SyncResult[]> {
  const tasks = sources.map(source => ({
    label: source.label,
    run: () => syncSource(catalog, source, options),
  }));
  return runSyncTasks(tasks, options);
}
