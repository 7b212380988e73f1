import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import type { ReportInputsPatch } from '../api/generated/schema';
import { getHeaderQuery } from './headerQuery';

export interface InputEdit {
  vin: string;
  patch: ReportInputsPatch;
}

/** Sends `patch` and updates the cached header, so that the value outlives its outbox entry. */
export async function sendInputEdit(
  api: ApiClient,
  queryClient: QueryClient,
  { vin, patch }: InputEdit,
): Promise<void> {
  const inputs = await api.patch('/report/{vin}/inputs', { path: { vin }, body: patch });
  const headerQuery = getHeaderQuery(api, vin);
  const header = await queryClient.ensureQueryData(headerQuery);
  // A header request that started before the patch would bring the old value back.
  await queryClient.cancelQueries(headerQuery);
  queryClient.setQueryData(headerQuery.queryKey, { ...header, inputs });
}
