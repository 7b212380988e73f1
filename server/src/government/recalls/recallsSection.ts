import { eq, sql } from 'drizzle-orm';
import { recallModels } from '../../database/catalogSchema/government.ts';
import type { Database } from '../../database/openDatabase.ts';
import { defineGovernmentSection, type GovernmentReader } from '../defineGovernmentSection.ts';
import { createRecallFinder } from './createRecallFinder.ts';
import { type Recall, type Recalls, recallsSchema } from './recallsSchema.ts';
import { type RecallPeriod, recallsSource } from './recallsSource.ts';

/** Model year 2010 went on sale in 2009, so it can have recalls in both files. */
const LAST_MODEL_YEAR_BEFORE_SPLIT = 2010;

function compareRecalls(first: Recall, second: Recall): number {
  return (
    (second.reportDate ?? '').localeCompare(first.reportDate ?? '') ||
    second.campaignNumber.localeCompare(first.campaignNumber)
  );
}

function createReader(catalog: Database): GovernmentReader<Recalls> {
  const findRecalls = createRecallFinder(catalog);
  const selectPeriodRow = catalog
    .select()
    .from(recallModels)
    .where(eq(recallModels.period, sql.placeholder('period')))
    .prepare();

  function hasEveryFile(year: number): boolean {
    const periods: RecallPeriod[] =
      year > LAST_MODEL_YEAR_BEFORE_SPLIT ? ['POST_2010'] : ['PRE_2010', 'POST_2010'];
    return periods.every(period => selectPeriodRow.get({ period }));
  }

  return request => {
    const recalls = findRecalls(request);
    const isReportable =
      recalls.length > 0 ||
      (hasEveryFile(request.vehicle.year) &&
        request.isAbsenceCertain(request.resolver.indexes.recalls));
    return isReportable ? { recalls: recalls.sort(compareRecalls) } : null;
  };
}

export const recallsSection = defineGovernmentSection({
  source: recallsSource,
  dataSchema: recallsSchema,
  unmatchedReason:
    "We couldn't match this vehicle in NHTSA's recall records. Check its VIN at nhtsa.gov/recalls.",
  createReader,
});
