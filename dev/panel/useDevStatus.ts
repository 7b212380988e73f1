import { useQuery } from '@tanstack/react-query';
import { devApi, type DevStatus } from '../devApi';

export function useDevStatus(): DevStatus | undefined {
  return useQuery({
    queryKey: ['status'],
    queryFn: async () => (await devApi.get<DevStatus>('/status')).data,
  }).data;
}
