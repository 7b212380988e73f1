import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../context/SessionContext';
import { replaceQueryData } from '../services/account/queryDefinition';
import { queryKeys } from '../services/account/queryKeys';
import type { Profile } from '../services/api/generated/schema';

/** With `select`, the caller re-renders only when the selected value changes. */
export function useProfile<Selection = Profile>(
  select?: (profile: Profile) => Selection,
): UseQueryResult<Selection> {
  const { api } = useAccount();
  return useQuery({ queryKey: queryKeys.profile, queryFn: () => api.get('/profile'), select });
}

export function useUpdateZip(): UseMutationResult<Profile, Error, string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: zip => api.patch('/profile', { body: { zip } }),
    onSuccess: profile => replaceQueryData(queryClient, queryKeys.profile, profile),
  });
}
