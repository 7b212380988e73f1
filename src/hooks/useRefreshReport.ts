import { showToast } from '../components/toast';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';

/** Returns a function that fetches each report of `vins` again. A failure keeps the cached data. */
export function useRefreshReport(...vins: string[]): () => Promise<void> {
  const { queryClient } = useAccount();
  return async () => {
    const refreshes = vins.map(vin =>
      queryClient.invalidateQueries(
        { queryKey: queryKeys.getReportKey(vin) },
        { throwOnError: true },
      ),
    );
    await Promise.all(refreshes).catch(() =>
      showToast({ message: "We couldn't refresh everything.", isError: true }),
    );
  };
}
