import type { QueryClient } from '@tanstack/react-query';
import { type ApiErrorCode, getErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { ReportHeader } from '../api/generated/schema';
import type { SectionName } from '../api/sectionTypes';
import type { AccountStorage } from './accountStorage';
import { getHeaderQuery } from './headerQuery';
import { TRACKED_SECTIONS } from './openUpdateTracker';
import { downloadQueryData, type QueryDefinition } from './queryDefinition';
import { queryKeys } from './queryKeys';
import { readStoredData } from './queryStorage';
import { type CachedSection, getSectionQuery, isOutdated } from './sectionQuery';

/** The sources change daily at most. */
const REFRESH_INTERVAL_MS = 6 * 60 * 60_000;

/** These affect one report or section. Any other error would repeat on the following requests. */
const ISOLATED_ERROR_CODES: (ApiErrorCode | null)[] = [
  'reportAccessDenied',
  'vinNotDecoded',
  'sectionFailed',
];

export interface CacheDependencies {
  api: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
}

export interface DownloadOptions {
  zip: string;
  sectionNames: readonly SectionName[];
}

async function listStaleSections(
  storage: AccountStorage,
  vin: string,
  { zip, sectionNames }: DownloadOptions,
): Promise<readonly SectionName[]> {
  const header = await readStoredData<ReportHeader>(storage, queryKeys.getHeaderKey(vin));
  if (!header) return sectionNames;

  const staleNames: SectionName[] = [];
  for (const name of sectionNames) {
    const cached = await readStoredData<CachedSection>(storage, queryKeys.getSectionKey(vin, name));
    const isStale =
      !cached ||
      Date.now() - cached.fetchedAt > REFRESH_INTERVAL_MS ||
      isOutdated(cached, { zip, mileage: header.inputs.mileage ?? undefined });
    if (isStale) staleNames.push(name);
  }
  return staleNames;
}

/** Returns undefined after an error in `ISOLATED_ERROR_CODES`. */
async function downloadReportPart<Data>(
  queryClient: QueryClient,
  query: QueryDefinition<Data>,
): Promise<Data | undefined> {
  try {
    return await downloadQueryData(queryClient, query);
  } catch (error) {
    if (ISOLATED_ERROR_CODES.includes(getErrorCode(error))) return undefined;
    throw error;
  }
}

/** Stores the missing and stale parts of a report, one request at a time. */
export async function downloadReport(
  { api, queryClient, storage }: CacheDependencies,
  vin: string,
  options: DownloadOptions,
): Promise<void> {
  const staleNames = await listStaleSections(storage, vin, options);
  if (staleNames.length === 0) return;
  const header = await downloadReportPart(queryClient, getHeaderQuery(api, vin));
  if (!header) return;

  const parameters = { zip: options.zip, mileage: header.inputs.mileage ?? undefined };
  for (const name of staleNames) {
    await downloadReportPart(queryClient, getSectionQuery(api, vin, name, parameters));
  }
}

/** Fetches again each stored section in `TRACKED_SECTIONS` that is no newer than `checkTime`. */
export async function refreshTrackedSections(
  { api, queryClient, storage }: CacheDependencies,
  vin: string,
  checkTime: number,
): Promise<void> {
  for (const name of TRACKED_SECTIONS) {
    const query = getSectionQuery(api, vin, name, {});
    const cached =
      queryClient.getQueryData<CachedSection>(query.queryKey) ??
      (await readStoredData<CachedSection>(storage, query.queryKey));
    if (cached && cached.fetchedAt <= checkTime) await downloadReportPart(queryClient, query);
  }
}
