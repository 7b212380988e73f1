import type { ApiClient } from '../api/createApiClient';
import type { RecentSearch, SavedReport } from '../api/generated/schema';
import type { QueryDefinition } from './queryDefinition';
import { queryKeys } from './queryKeys';

export function getSavedReportsQuery(api: ApiClient): QueryDefinition<SavedReport[]> {
  return {
    queryKey: queryKeys.savedReports,
    queryFn: async () => (await api.get('/saved')).savedReports,
  };
}

export function getRecentSearchesQuery(api: ApiClient): QueryDefinition<RecentSearch[]> {
  return {
    queryKey: queryKeys.recentSearches,
    queryFn: async () => (await api.get('/searches')).searches,
    staleTime: 0,
  };
}
