import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useAccount } from '../context/SessionContext';
import { getDeletionKey } from '../services/account/edits';
import { downloadQueryData } from '../services/account/queryDefinition';
import { queryKeys } from '../services/account/queryKeys';
import { hasErrorStatus } from '../services/api/ApiError';

type SearchMutation = UseMutationResult<void, Error, string>;

/** Sends `POST /search` for a VIN and updates the cached header, recent searches and quota. */
export function useSearchRequest(
  options?: UseMutationOptions<void, Error, string>,
): SearchMutation {
  const { api, queryClient, deletionsOutbox } = useAccount();
  return useMutation({
    ...options,
    async mutationFn(vin) {
      // A recent report opens before this reply, so the user may have edited its inputs by then.
      await downloadQueryData(queryClient, {
        queryKey: queryKeys.getHeaderKey(vin),
        queryFn: () => api.post('/search', { body: { vin } }),
      });
      deletionsOutbox.cancelEdit(getDeletionKey({ listName: 'recentSearches', vin }));
      void queryClient.invalidateQueries({ queryKey: queryKeys.recentSearches });
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
    },
  });
}

/** Searches a VIN, then opens its Report, or the Paywall when the quota is spent. */
export function useVinSearch(): SearchMutation {
  const navigation = useNavigation();
  return useSearchRequest({
    onSuccess: (_, vin) => navigation.navigate('Report', { vin }),
    onError(error, vin) {
      if (hasErrorStatus(error, 402)) navigation.navigate('Paywall', { pendingVin: vin });
    },
  });
}
