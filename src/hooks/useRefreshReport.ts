import { showToast } from '../components/toast';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';

/** Returns a function that fetches a report again. After a failure the cached data stays. */
export function useRefreshReport(vin: string): () => Promise<void> {
  const { queryClient } = useAccount();
  return () =>
    queryClient
      .invalidateQueries({ queryKey: queryKeys.getReportKey(vin) }, { throwOnError: true })
      .catch(() => showToast({ message: "We couldn't refresh everything.", isError: true }));
}
