import type { ApiClient } from '../api/createApiClient';
import type { ReportHeader } from '../api/generated/schema';
import type { QueryDefinition } from './queryDefinition';
import { queryKeys } from './queryKeys';

export function getHeaderQuery(api: ApiClient, vin: string): QueryDefinition<ReportHeader> {
  return {
    queryKey: queryKeys.getHeaderKey(vin),
    queryFn: () => api.get('/report/{vin}', { path: { vin } }),
    // Every list row reads a header, so only the open report and the background sync refresh one.
    staleTime: Infinity,
  };
}
