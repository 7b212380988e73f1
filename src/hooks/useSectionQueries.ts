import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../context/SessionContext';
import {
  type CachedSection,
  getSectionQuery,
  isOutdated,
  type SectionParameters,
} from '../services/account/sectionQuery';
import type { SectionName } from '../services/api/sectionTypes';
import { useProfile } from './useProfile';
import { useVehicle } from './useReportHeader';
import { useReportInput } from './useReportInput';

interface SectionQueries {
  /** In the order of `names`. */
  queries: UseQueryResult<CachedSection>[];
  /** Those whose data was computed for another ZIP or mileage than the current one. */
  outdatedQueries: UseQueryResult<CachedSection>[];
}

export function useSectionParameters(vin: string): SectionParameters {
  const zip = useProfile(profile => profile.zip).data ?? undefined;
  const mileage = useReportInput(vin, 'mileage')[0] ?? undefined;
  return { zip, mileage };
}

/** Requests the sections `names`, and again whenever the ZIP or mileage that they read changes. */
export function useSectionQueries(
  vin: string,
  names: readonly SectionName[],
  { retryOnMount = false } = {},
): SectionQueries {
  const { api } = useAccount();
  const { zip, mileage } = useSectionParameters(vin);
  // The header holds the mileage, so an earlier request would have to be repeated.
  const hasHeader = useVehicle(vin).data !== undefined;

  const queries = useQueries({
    queries: names.map(name => ({
      ...getSectionQuery(api, vin, name, { zip, mileage }),
      enabled: hasHeader,
      retryOnMount,
    })),
  });
  const outdatedQueries = queries.filter(({ data }) => data && isOutdated(data, { zip, mileage }));

  const refetchOutdatedQueries = useEffectEvent(() => {
    for (const query of outdatedQueries) void query.refetch({ cancelRefetch: false });
  });
  // A reply can be outdated on arrival, when the user edits while it is in flight.
  const lastArrivalTime = Math.max(0, ...queries.map(query => query.dataUpdatedAt));
  useEffect(() => refetchOutdatedQueries(), [zip, mileage, lastArrivalTime]);

  return { queries, outdatedQueries };
}
