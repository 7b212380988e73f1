import { SECTION_NAMES } from '../components/report/moduleRegistry';
import { useVehicle } from './useReportHeader';
import { useSectionQueries } from './useSectionQueries';

export interface Freshness {
  /** Unix time in ms of the oldest cached part. Null while the date is not known. */
  fetchedAt: number | null;
  hasRefreshFailed: boolean;
}

export function useReportFreshness(vin: string): Freshness {
  const header = useVehicle(vin);
  const { queries } = useSectionQueries(vin, SECTION_NAMES);
  const sectionTimes = queries.flatMap(query => query.data?.fetchedAt ?? []);
  const isRestored = header.data !== undefined && queries.every(query => !query.isPending);

  return {
    fetchedAt: isRestored ? Math.min(header.dataUpdatedAt, ...sectionTimes) : null,
    hasRefreshFailed: [header, ...queries].some(query => query.isRefetchError),
  };
}
