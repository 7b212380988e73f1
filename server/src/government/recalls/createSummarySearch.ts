import { inArray, sql } from 'drizzle-orm';
import { recallCampaigns, recallModels } from '../../database/catalogSchema/government.ts';
import type { Database } from '../../database/openDatabase.ts';
import { cacheUntilImport } from '../../imports/catalogCache.ts';
import { getOrCreate } from '../collections.ts';
import type { GovernmentRequest } from '../defineGovernmentSection.ts';
import { isNameOfVehicle } from '../names/createModelIndex.ts';
import type { NameParser } from '../names/createNameParser.ts';
import { listMakeKeys } from '../names/makeGroups.ts';
import { parseSummaryModels, type SummaryModel } from './parseSummaryModels.ts';

interface CampaignModel extends SummaryModel {
  campaignNumber: string;
}

/**
 * Returns a function that finds the campaigns whose summary states a vehicle's model and year. The
 * rows of a campaign can omit them: those of the 2013 Dart are filed under 2012.
 */
export function createSummarySearch(
  catalog: Database,
): (request: GovernmentRequest) => CampaignModel[] {
  const getCache = cacheUntilImport(catalog, () => new Map<string, CampaignModel[]>());

  function listCampaignModels(makeGroup: string, parseName: NameParser): CampaignModel[] {
    const campaignNumbers = catalog
      .select({ campaignNumber: recallModels.campaignNumber })
      .from(recallModels)
      .where(inArray(recallModels.make, listMakeKeys(makeGroup)));
    return catalog
      .select({
        campaignNumber: recallCampaigns.campaignNumber,
        summary: sql<string | null>`${recallCampaigns.recall} ->> 'summary'`,
      })
      .from(recallCampaigns)
      .where(inArray(recallCampaigns.campaignNumber, campaignNumbers))
      .all()
      .flatMap(({ campaignNumber, summary }) =>
        parseSummaryModels(summary ?? '', makeGroup, parseName).map(model => ({
          campaignNumber,
          ...model,
        })),
      );
  }

  return ({ identity, resolver }) => {
    const { makeGroup, year, badges } = identity;
    const exactIdentity = { ...identity, parentKeys: [] };
    return getOrCreate(getCache(), makeGroup, () =>
      listCampaignModels(makeGroup, resolver.getNameParser(makeGroup)),
    ).filter(
      ({ firstYear, lastYear, name }) =>
        year >= firstYear &&
        year <= lastYear &&
        isNameOfVehicle(name, exactIdentity) &&
        // A summary says "5 Series" where the rows say which of its engines.
        (badges.length === 0 || name.badges.length > 0),
    );
  };
}
