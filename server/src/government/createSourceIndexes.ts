import {
  complaintCounts,
  epaVehicles,
  investigationModels,
  recallModels,
  testedVehicles,
} from '../database/catalogSchema/government.ts';
import type { Database } from '../database/openDatabase.ts';
import { matchMakeAndYear } from './modelYear.ts';
import { createModelIndex, type ModelIndex } from './names/createModelIndex.ts';
import type { NameParser } from './names/createNameParser.ts';

export type ComplaintRow = Omit<typeof complaintCounts.$inferSelect, 'counts'>;

export interface SourceIndexes {
  fuelEconomy: ModelIndex<typeof epaVehicles.$inferSelect>;
  safetyRatings: ModelIndex<typeof testedVehicles.$inferSelect>;
  recalls: ModelIndex<typeof recallModels.$inferSelect>;
  investigations: ModelIndex<typeof investigationModels.$inferSelect>;
  complaints: ModelIndex<ComplaintRow>;
}

export function createSourceIndexes(
  catalog: Database,
  getNameParser: (makeGroup: string) => NameParser,
): SourceIndexes {
  const { make, year, model, modelSet, totalCount } = complaintCounts;
  return {
    fuelEconomy: createModelIndex(
      catalog.select().from(epaVehicles).where(matchMakeAndYear(epaVehicles)).prepare(),
      getNameParser,
    ),
    safetyRatings: createModelIndex(
      catalog.select().from(testedVehicles).where(matchMakeAndYear(testedVehicles)).prepare(),
      getNameParser,
    ),
    recalls: createModelIndex(
      catalog.select().from(recallModels).where(matchMakeAndYear(recallModels)).prepare(),
      getNameParser,
    ),
    investigations: createModelIndex(
      catalog
        .select()
        .from(investigationModels)
        .where(matchMakeAndYear(investigationModels))
        .prepare(),
      getNameParser,
    ),
    complaints: createModelIndex(
      catalog
        .select({ make, year, model, modelSet, totalCount })
        .from(complaintCounts)
        .where(matchMakeAndYear(complaintCounts))
        .prepare(),
      getNameParser,
    ),
  };
}
