import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../context/SessionContext';
import { getRecentSearchesQuery } from '../services/account/listQueries';
import type { RecentSearch } from '../services/api/generated/schema';
import { useDeleteWithUndo, useReportList } from './useReportList';

export function useRecentSearches(): UseQueryResult<RecentSearch[]> {
  return useReportList('recentSearches', getRecentSearchesQuery(useAccount().api));
}

export function useDeleteRecentSearch(): (vin: string) => void {
  return useDeleteWithUndo('recentSearches', 'Search deleted');
}
