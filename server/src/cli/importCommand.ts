import { Command } from 'commander';
import { openDatabase } from '../database/openDatabase.ts';
import { importPaths } from '../imports/importPaths.ts';
import { createImportReporter } from './importReporter.ts';
import { requireDataDirectory } from './requireDataDirectory.ts';
import { resolveArgumentPath } from './resolveArgumentPath.ts';

export function createImportCommand(): Command {
  return new Command('import')
    .description('import government files, recognized by their official names')
    .argument('<path...>', 'files, or directories of them')
    .action(async (paths: string[]) => {
      const catalog = openDatabase(requireDataDirectory(), 'catalog');
      await importPaths(catalog, paths.map(resolveArgumentPath), createImportReporter());
    });
}
