import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import type { SavedReport } from '../services/api/generated/schema';

/** Returns the saved reports, newest first. */
export function useSavedReports(): UseQueryResult<SavedReport[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.savedReports,
    queryFn: async () => (await api.get('/saved')).savedReports,
  });
}
