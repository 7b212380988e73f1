import { Command } from 'commander';
import { openDatabase } from '../database/openDatabase.ts';
import { ImportError } from '../imports/ImportError.ts';
import { listGovernmentSources, OFFICIAL_ORIGINS } from '../sync/governmentSources.ts';
import { type SyncResult, syncSources } from '../sync/syncSources.ts';
import { createImportReporter } from './importReporter.ts';
import { requireDataDirectory } from './requireDataDirectory.ts';

/** Prints nothing for an imported source, whose summary the import reporter prints. */
function printResult(result: SyncResult): void {
  if (result.status === 'unchanged') {
    console.log(`${result.label}: unchanged`);
  } else if (result.status === 'failed') {
    const { label, error } = result;
    console.error(`error: ${label}:`, error instanceof ImportError ? error.message : error);
  }
}

export function createSyncCommand(): Command {
  return new Command('sync')
    .description('download and import every source that has changed; exits with 1 if any fails')
    .action(async () => {
      const catalog = openDatabase(requireDataDirectory(), 'catalog');
      const sources = listGovernmentSources(OFFICIAL_ORIGINS);
      const results = await syncSources(catalog, sources, {
        importOptions: createImportReporter(),
        onStart: ({ label }) => console.error(`${label}: downloading if changed`),
        onResult: printResult,
      });
      if (results.some(result => result.status === 'failed')) {
        process.exitCode = 1;
      }
    });
}
