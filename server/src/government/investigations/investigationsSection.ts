import { count, eq, sql } from 'drizzle-orm';
import { investigations } from '../../database/catalogSchema/government.ts';
import type { Database } from '../../database/openDatabase.ts';
import { cacheUntilImport } from '../../imports/catalogCache.ts';
import { listDistinct } from '../collections.ts';
import {
  defineGovernmentSection,
  type GovernmentReader,
  type GovernmentRequest,
} from '../defineGovernmentSection.ts';
import {
  type Investigation,
  type Investigations,
  investigationsSchema,
} from './investigationsSchema.ts';
import { investigationsSource } from './investigationsSource.ts';

/** An investigation lists all of its recalls under each of its vehicles, even other makers' recalls. */
function selectCampaignNumber(
  campaignNumbers: string[],
  { identity, resolver }: GovernmentRequest,
): string | null {
  const recall = resolver.indexes.recalls
    .findRows(identity)
    .find(row => campaignNumbers.includes(row.campaignNumber));
  return recall?.campaignNumber ?? null;
}

function compareInvestigations(first: Investigation, second: Investigation): number {
  return (
    Number(second.status === 'open') - Number(first.status === 'open') ||
    (second.openedDate ?? '').localeCompare(first.openedDate ?? '')
  );
}

function createReader(catalog: Database): GovernmentReader<Investigations> {
  const selectInvestigation = catalog
    .select()
    .from(investigations)
    .where(eq(investigations.actionNumber, sql.placeholder('actionNumber')))
    .prepare();
  const getOnFileCount = cacheUntilImport(
    catalog,
    () => catalog.select({ rowCount: count() }).from(investigations).get()?.rowCount ?? 0,
  );

  return request => {
    const rows = request.resolver.indexes.investigations.findRows(request.identity);
    if (rows.length === 0 && !request.isAbsenceCertain(request.resolver.indexes.investigations)) {
      return null;
    }

    const matches = listDistinct(rows.map(row => row.actionNumber))
      .flatMap(actionNumber => selectInvestigation.get({ actionNumber }) ?? [])
      .map(({ actionNumber, investigation }) => {
        const campaignNumbers = rows
          .filter(row => row.actionNumber === actionNumber)
          .map(row => row.campaignNumber);
        return { ...investigation, campaignNumber: selectCampaignNumber(campaignNumbers, request) };
      });
    return { investigations: matches.sort(compareInvestigations), onFileCount: getOnFileCount() };
  };
}

export const investigationsSection = defineGovernmentSection({
  source: investigationsSource,
  dataSchema: investigationsSchema,
  unmatchedReason: "We couldn't match this vehicle in NHTSA's investigation records.",
  createReader,
});
