import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../context/SessionContext';
import { useModuleLayout } from '../../hooks/useModuleLayout';
import { getRecentSearchesQuery, getSavedReportsQuery } from '../../services/account/listQueries';
import { SECTION_NAMES } from '../report/moduleRegistry';

interface BackgroundSyncProps {
  zip: string;
}

/**
 * Syncs the stored reports whenever the saved list arrives: on launch, on return to the foreground
 * and on reconnect. It is a component so that an arrival does not re-render the navigator.
 */
export function BackgroundSync({ zip }: BackgroundSyncProps): null {
  const { api, syncReports } = useAccount();
  const { data: savedReports, dataUpdatedAt } = useQuery({
    ...getSavedReportsQuery(api),
    staleTime: 0,
  });
  const recentSearches = useQuery(getRecentSearchesQuery(api)).data;
  // Loaded now, so that the first Report does not open in the default order.
  useModuleLayout();

  const startSync = useEffectEvent(() => {
    if (!savedReports || !recentSearches) return;
    void syncReports({
      zip,
      sectionNames: SECTION_NAMES,
      savedVins: savedReports.map(report => report.vin),
      recentVins: recentSearches.map(search => search.vin),
    });
  });
  const hasRecentSearches = recentSearches !== undefined;
  useEffect(() => startSync(), [dataUpdatedAt, hasRecentSearches, zip]);

  return null;
}
