import { readdirSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import type { Database } from '../database/openDatabase.ts';
import type { FileSource } from './fileSource.ts';
import { FILE_SOURCES } from './fileSources.ts';
import { ImportError, toImportError } from './ImportError.ts';
import { type ImportFileOptions, openImportFile } from './importFile.ts';
import { type ImportJob, type ImportSummary, runImport } from './runImport.ts';
import { describeSampleSource } from './sourceRegistry.ts';

export interface ImportOptions extends ImportFileOptions, Pick<ImportJob, 'importedAt' | 'onWait'> {
  /** Marks the files as samples, which never replace real data. */
  isSample?: boolean;
  /** Called after each source is committed. */
  onSummary?: (summary: ImportSummary) => void;
}

function matchesSource(path: string, source: FileSource): boolean {
  return source.fileNamePattern.test(basename(path));
}

/** Returns the recognized files at `path`, which is a file or a directory. */
function listSourceFiles(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) {
    throw new ImportError('no such file or directory', { fileName: path });
  }
  const paths = stats.isDirectory()
    ? readdirSync(path).map(name => resolve(path, name))
    : [resolve(path)];
  const sourcePaths = paths.filter(file =>
    FILE_SOURCES.some(source => matchesSource(file, source)),
  );
  if (sourcePaths.length === 0) {
    const patterns = FILE_SOURCES.map(source => `\n  ${source.label}: ${source.fileNamePattern}`);
    throw new ImportError(`expected an official file name:${patterns.join('')}`, {
      fileName: path,
    });
  }
  return sourcePaths;
}

/** Replaces `source` with the files at `paths`. Returns null if a sample yielded to real data. */
export async function importSourceFiles(
  catalog: Database,
  source: FileSource,
  paths: string[],
  options: ImportOptions = {},
): Promise<ImportSummary | null> {
  const { key, label } = source;
  const files = paths.map(path => openImportFile(path, options));
  try {
    const summary = await runImport(catalog, {
      source: options.isSample ? describeSampleSource(key) : { key, label, isSample: false },
      writeRows: () => source.importFiles(catalog, files),
      importedAt: options.importedAt,
      onWait: options.onWait,
    });
    if (summary) {
      options.onSummary?.(summary);
    }
    return summary;
  } catch (error) {
    throw toImportError(error, { fileName: files.map(file => file.name).join(', ') });
  }
}

/**
 * Imports the files and directories at `paths`, one transaction per source, and stops at the first
 * source that fails. A directory's unrecognized files are ignored.
 */
export async function importPaths(
  catalog: Database,
  paths: string[],
  options: ImportOptions = {},
): Promise<ImportSummary[]> {
  const filePaths = [...new Set(paths.flatMap(listSourceFiles))].sort();
  const summaries: (ImportSummary | null)[] = [];
  for (const source of FILE_SOURCES) {
    const sourcePaths = filePaths.filter(path => matchesSource(path, source));
    if (sourcePaths.length > 0) {
      summaries.push(await importSourceFiles(catalog, source, sourcePaths, options));
    }
  }
  return summaries.filter(summary => summary !== null);
}
