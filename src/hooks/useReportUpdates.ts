import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/SessionContext';
import { findUpdates, type ReportUpdates } from '../utils/reportUpdates';
import { useIsForeground } from './useIsForeground';
import { useSavedReports } from './useSavedReports';

/** Returns what is new in a saved report since the user viewed it. Null for an unsaved one. */
export function useUnviewedUpdates(vin: string): ReportUpdates | null {
  const pair = useStore(useAccount().updateTracker.store, pairs => pairs[vin]);
  const isSaved = useSavedReports().data?.some(report => report.vin === vin);
  return isSaved ? findUpdates(pair) : null;
}

/** Returns the number of saved reports with unviewed updates. */
export function useUpdatedReportCount(): number {
  const savedReports = useSavedReports().data ?? [];
  return useStore(
    useAccount().updateTracker.store,
    pairs => savedReports.filter(({ vin }) => findUpdates(pairs[vin])).length,
  );
}

/** Marks the report as viewed while it is on screen. Returns what is new since the visit before. */
export function useReportVisit(vin: string): ReportUpdates | null {
  const { store, markViewed } = useAccount().updateTracker;
  const [viewed] = useState(() => store.getState()[vin]?.viewed);
  const latest = useStore(store, pairs => pairs[vin]?.latest);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isFocused && isForeground) markViewed(vin);
  }, [isFocused, isForeground, latest, markViewed, vin]);

  return findUpdates(viewed && latest && { viewed, latest });
}
