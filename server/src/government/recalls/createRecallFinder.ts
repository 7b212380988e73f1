import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { recallCampaigns, recallModels } from '../../database/catalogSchema/government.ts';
import type { Database } from '../../database/openDatabase.ts';
import { cacheUntilImport } from '../../imports/catalogCache.ts';
import { getOrCreate, listDistinct } from '../collections.ts';
import type { GovernmentRequest } from '../defineGovernmentSection.ts';
import { isNameOfVehicle } from '../names/createModelIndex.ts';
import type { VehicleIdentity } from '../names/identifyVehicle.ts';
import { createSummarySearch } from './createSummarySearch.ts';
import type { Recall } from './recallsSchema.ts';

const MAX_CACHED_CAMPAIGNS = 5000;

/** Matches the vehicle's name in running text: "Rogue Select", "C300" or "C 300". */
function createMentionPattern({ model, badges }: VehicleIdentity): RegExp {
  const words = [...model.split(' '), ...(badges.length > 0 ? [`(${badges.join('|')})`] : [])];
  return new RegExp(`\\b${words.join('[ -]?')}\\b`, 'i');
}

/**
 * Returns a function that lists the campaigns filed under a vehicle's names. NHTSA files some
 * campaigns only under another model or year, so it adds those whose summary names the vehicle.
 */
export function createRecallFinder(catalog: Database): (request: GovernmentRequest) => Recall[] {
  const selectCampaign = catalog
    .select({ recall: recallCampaigns.recall })
    .from(recallCampaigns)
    .where(eq(recallCampaigns.campaignNumber, sql.placeholder('campaignNumber')))
    .prepare();
  const selectFiledModels = catalog
    .selectDistinct({ model: recallModels.model })
    .from(recallModels)
    .where(eq(recallModels.campaignNumber, sql.placeholder('campaignNumber')))
    .prepare();
  const searchSummaries = createSummarySearch(catalog);
  const getCache = cacheUntilImport(
    catalog,
    () => new LRUCache<string, Recall[]>({ max: MAX_CACHED_CAMPAIGNS }),
  );

  function readRecalls(rows: { campaignNumber: string }[]): Recall[] {
    const cache = getCache();
    return listDistinct(rows.map(row => row.campaignNumber)).flatMap(campaignNumber =>
      getOrCreate(cache, campaignNumber, () =>
        selectCampaign.all({ campaignNumber }).map(row => row.recall),
      ),
    );
  }

  /** A campaign that is filed under the vehicle's name states its own model years there. */
  function isFiledUnderVehicle(
    { campaignNumber }: Recall,
    { identity, resolver }: GovernmentRequest,
  ): boolean {
    const parseName = resolver.getNameParser(identity.makeGroup);
    return selectFiledModels
      .all({ campaignNumber })
      .some(({ model }) => isNameOfVehicle(parseName(model), identity));
  }

  function findMentioningRecalls(request: GovernmentRequest): Recall[] {
    const { identity, resolver } = request;
    const relatedRows = resolver.indexes.recalls
      .findRows({ ...identity, parentKeys: identity.relatedKeys, badges: [] })
      .filter(({ name }) => !isNameOfVehicle(name, identity));
    const mentionPattern = createMentionPattern(identity);
    return readRecalls(relatedRows).filter(
      recall => mentionPattern.test(recall.summary ?? '') && !isFiledUnderVehicle(recall, request),
    );
  }

  return request =>
    readRecalls([
      ...request.resolver.indexes.recalls.findRows(request.identity),
      ...findMentioningRecalls(request),
      ...searchSummaries(request),
    ]);
}
