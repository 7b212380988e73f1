// Each function also updates the query cache, so that an edit's effect outlives its outbox entry.
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import type { ModuleLayout, ReportInputsPatch } from '../api/generated/schema';
import { getHeaderQuery } from './headerQuery';
import { getRecentSearchesQuery, getSavedReportsQuery } from './listQueries';
import { replaceQueryData, updateQueryData } from './queryDefinition';
import { queryKeys } from './queryKeys';

const REPORT_LISTS = {
  savedReports: { getQuery: getSavedReportsQuery, deletePath: '/saved' },
  recentSearches: { getQuery: getRecentSearchesQuery, deletePath: '/searches' },
} as const;

export type ReportListName = keyof typeof REPORT_LISTS;

export interface InputEdit {
  vin: string;
  patch: ReportInputsPatch;
}

export interface Deletion {
  listName: ReportListName;
  vin: string;
}

export function getDeletionKey({ listName, vin }: Deletion): string {
  return `${listName}/${vin}`;
}

export async function sendInputEdit(
  api: ApiClient,
  queryClient: QueryClient,
  { vin, patch }: InputEdit,
): Promise<void> {
  const inputs = await api.patch('/report/{vin}/inputs', { path: { vin }, body: patch });
  await updateQueryData(queryClient, getHeaderQuery(api, vin), header => ({ ...header, inputs }));
}

export async function sendLayout(
  api: ApiClient,
  queryClient: QueryClient,
  layout: ModuleLayout,
): Promise<void> {
  const storedLayout = await api.put('/layout', { body: layout });
  await replaceQueryData(queryClient, queryKeys.layout, storedLayout);
}

export async function sendDeletion(
  api: ApiClient,
  queryClient: QueryClient,
  { listName, vin }: Deletion,
): Promise<void> {
  const { getQuery, deletePath } = REPORT_LISTS[listName];
  await api.delete(deletePath, { query: { vin } });
  await updateQueryData<{ vin: string }[]>(queryClient, getQuery(api), items =>
    items.filter(item => item.vin !== vin),
  );
}
