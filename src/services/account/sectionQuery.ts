import type { ApiClient } from '../api/createApiClient';
import type { Section, SectionData, SectionName } from '../api/sectionTypes';
import type { QueryDefinition } from './queryDefinition';
import { queryKeys } from './queryKeys';

export interface SectionParameters {
  zip?: string;
  mileage?: number;
  /** Set on a cached section that reads the mileage and was requested without one. */
  isMileageAssumed?: boolean;
}

/** A section with the parameters that it was computed for. */
export interface CachedSection {
  name: SectionName;
  parameters: SectionParameters;
  section: Section<unknown>;
  /** Unix time in ms. A query's `dataUpdatedAt` is briefly the time of its restore instead. */
  fetchedAt: number;
}

/** Returns those of `parameters` that the section `name` reads. */
function selectParameters(name: SectionName, parameters: SectionParameters): SectionParameters {
  if (name === 'market') return parameters;
  return ['insurance', 'costRates'].includes(name) ? { zip: parameters.zip } : {};
}

export function isOutdated(cached: CachedSection, currentParameters: SectionParameters): boolean {
  const { zip, mileage } = selectParameters(cached.name, currentParameters);
  return cached.parameters.zip !== zip || cached.parameters.mileage !== mileage;
}

/** Returns the data of `cached`, or null unless it is an available section `name`. */
export function getSectionData<Name extends SectionName>(
  cached: CachedSection,
  name: Name,
): SectionData[Name] | null {
  if (cached.name !== name || cached.section.status !== 'available') return null;
  return cached.section.data as SectionData[Name];
}

export function getSectionQuery(
  api: ApiClient,
  vin: string,
  name: SectionName,
  currentParameters: SectionParameters,
): QueryDefinition<CachedSection> {
  const parameters = selectParameters(name, currentParameters);
  const isMileageAssumed = name === 'market' && parameters.mileage === undefined;
  return {
    queryKey: queryKeys.getSectionKey(vin, name),
    queryFn: async () => ({
      name,
      parameters: { ...parameters, isMileageAssumed },
      section: await api.get(`/report/{vin}/${name}`, { path: { vin }, query: parameters }),
      fetchedAt: Date.now(),
    }),
  };
}
