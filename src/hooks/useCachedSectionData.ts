import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import { readStoredData } from '../services/account/queryStorage';
import {
  type CachedSection,
  getSectionData,
  getSectionQuery,
  isOutdated,
} from '../services/account/sectionQuery';
import type { SectionData, SectionName } from '../services/api/sectionTypes';
import { useSectionParameters } from './useSectionQueries';

/**
 * Reads a section from memory or storage and never makes a request. Returns null when it is not
 * cached, is unavailable, or was computed for another ZIP or mileage.
 */
export function useCachedSectionData<Name extends SectionName>(
  vin: string,
  name: Name,
): SectionData[Name] | null {
  const { api, storage } = useAccount();
  const parameters = useSectionParameters(vin);
  const query = getSectionQuery(api, vin, name, parameters);
  const loadedSection = useQuery({ ...query, enabled: false }).data;
  const storedSection = useQuery({
    queryKey: queryKeys.getStoredSectionKey(vin, name),
    queryFn: async () => (await readStoredData<CachedSection>(storage, query.queryKey)) ?? null,
    enabled: loadedSection === undefined,
    persister: undefined,
    gcTime: 0,
  }).data;

  const cached = loadedSection ?? storedSection;
  return cached && !isOutdated(cached, parameters) ? getSectionData(cached, name) : null;
}
