import { Command } from 'commander';
import { parseSettings, syncSettingsSchema } from '../configuration.ts';
import { ImportError } from '../imports/ImportError.ts';
import { syncFeeds } from '../market/feeds/syncFeeds.ts';
import { openReportDependencies } from '../openReportDependencies.ts';
import { getGovernmentOrigins, listGovernmentSources } from '../sync/governmentSources.ts';
import { type SyncOptions, type SyncResult, syncSources } from '../sync/syncSources.ts';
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
      const dependencies = openReportDependencies(requireDataDirectory());
      const { SYNC_MIRROR_URL: mirrorUrl } = parseSettings(syncSettingsSchema, process.env);
      const sources = listGovernmentSources(getGovernmentOrigins(mirrorUrl));
      const options: SyncOptions = {
        importOptions: createImportReporter(),
        onStart: ({ label }) => console.error(`${label}: downloading if changed`),
        onResult: printResult,
      };
      const results = [
        ...(await syncSources(dependencies.catalog, sources, options)),
        ...(await syncFeeds(dependencies, options)),
      ];
      if (results.some(result => result.status === 'failed')) {
        process.exitCode = 1;
      }
    });
}
