import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import type { RecentSearch } from '../services/api/generated/schema';

export function useRecentSearches(): UseQueryResult<RecentSearch[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.recentSearches,
    queryFn: async () => (await api.get('/searches')).searches,
    staleTime: 0,
  });
}
