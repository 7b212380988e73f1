import type { SectionParameters } from '../services/account/sectionQuery';
import type { SectionData, SectionName } from '../services/api/sectionTypes';
import { useSectionQueries } from './useSectionQueries';

export interface SourceCredit {
  source: string;
  asOf: string;
}

export type MissingSections =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry: () => void }
  | { status: 'unavailable'; reason: string };

export interface AvailableSections<Name extends SectionName> {
  status: 'available';
  data: Pick<SectionData, Name>;
  credits: SourceCredit[];
  /** What `data` was computed for, when the ZIP or mileage has changed since. */
  outdatedParameters: SectionParameters | null;
}

export type SectionsState<Name extends SectionName> = MissingSections | AvailableSections<Name>;

/** Returns the joint state of the sections `names`. Cached data outranks a failed refresh. */
export function useSections<Name extends SectionName>(
  vin: string,
  names: readonly Name[],
): SectionsState<Name> {
  const { queries, outdatedQueries } = useSectionQueries(vin, names);

  const failedQueries = queries.filter(query => !query.data && query.error);
  const error = failedQueries[0]?.error;
  if (error) {
    return { status: 'error', error, retry: () => failedQueries.forEach(query => query.refetch()) };
  }

  const data: Record<string, unknown> = {};
  const credits: SourceCredit[] = [];
  for (const query of queries) {
    if (!query.data) return { status: 'loading' };
    const { name, section } = query.data;
    if (section.status === 'unavailable') return section;
    data[name] = section.data;
    credits.push({ source: section.source, asOf: section.asOf });
  }
  return {
    status: 'available',
    data: data as Pick<SectionData, Name>,
    credits,
    outdatedParameters: outdatedQueries[0]?.data?.parameters ?? null,
  };
}

/** Returns the data of a section that the caller can do without, or null while there is none. */
export function useSectionData<Name extends SectionName>(
  vin: string,
  name: Name,
): SectionData[Name] | null {
  const state = useSections(vin, [name]);
  return state.status === 'available' ? state.data[name] : null;
}
