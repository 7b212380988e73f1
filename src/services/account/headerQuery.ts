import type { ApiClient } from '../api/createApiClient';
import type { ReportHeader } from '../api/generated/schema';
import { queryKeys } from './queryKeys';

interface HeaderQuery {
  queryKey: string[];
  queryFn: () => Promise<ReportHeader>;
}

export function getHeaderQuery(api: ApiClient, vin: string): HeaderQuery {
  return {
    queryKey: queryKeys.getHeaderKey(vin),
    queryFn: () => api.get('/report/{vin}', { path: { vin } }),
  };
}
