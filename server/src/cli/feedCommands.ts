import { Command, InvalidArgumentError } from 'commander';
import { locateZip } from '../geography/locateZip.ts';
import { zipSchema } from '../geography/zipSchema.ts';
import { findFeed } from '../market/feeds/feedRegistry.ts';
import { importFeed } from '../market/feeds/importFeed.ts';
import { cleanText } from '../market/feeds/parseFeedText.ts';
import { removeFeed } from '../market/feeds/removeFeed.ts';
import { openReportDependencies } from '../openReportDependencies.ts';
import { createImportReporter } from './importReporter.ts';
import { requireDataDirectory, requireExistingDataDirectory } from './requireDataDirectory.ts';
import { resolveArgumentPath } from './resolveArgumentPath.ts';

interface ImportListingsOptions {
  feed: string;
  dealer?: string;
  zip?: string;
}

function parseName(value: string): string {
  const name = cleanText(value);
  if (name === null) throw new InvalidArgumentError('Expected a non-blank name.');
  return name;
}

function parseZip(value: string): string {
  const zip = zipSchema.safeParse(value).data;
  if (!zip || !locateZip(zip)) throw new InvalidArgumentError('Expected an assigned US ZIP code.');
  return zip;
}

export function createImportListingsCommand(): Command {
  return new Command('import-listings')
    .description('import one snapshot of a dealer feed, and register the feed for sync')
    .argument('<path-or-url>', 'delimited text, optionally as .gz or .zip')
    .requiredOption('--feed <name>', 'identifies the feed; users see it as the source', parseName)
    .option('--dealer <name>', 'the dealer of rows that name none', parseName)
    .option('--zip <zip>', 'the location of rows that have none', parseZip)
    .action(async (location: string, { feed, dealer, zip }: ImportListingsOptions) => {
      const dependencies = openReportDependencies(requireDataDirectory());
      const registeredFeed = findFeed(dependencies.catalog, feed);
      const settings = {
        name: feed,
        location,
        defaultDealerName: dealer ?? registeredFeed?.defaultDealerName ?? null,
        defaultZip: zip ?? registeredFeed?.defaultZip ?? null,
      };
      const summary = await importFeed(dependencies, settings, {
        ...createImportReporter(),
        resolvePath: resolveArgumentPath,
      });
      if (!summary) console.log(`${feed}: unchanged, so no listing was confirmed`);
    });
}

export function createRemoveFeedCommand(): Command {
  return new Command('remove-feed')
    .description('stop syncing a dealer feed and end its listings; their history stays')
    .argument('<name>', 'the name given to import-listings', parseName)
    .action(async (name: string) => {
      await removeFeed(openReportDependencies(requireExistingDataDirectory()), name);
      console.log(`${name}: removed`);
    });
}
