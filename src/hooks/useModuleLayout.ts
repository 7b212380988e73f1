import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { MODULE_KEYS, type ModuleKey } from '../components/report/moduleRegistry';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import { type Layout, resolveLayout } from '../utils/moduleLayout';

const EDIT_KEY = 'layout';

/** Reads and writes the Report's layout, like `useState`. A change applies at once, also offline. */
export function useModuleLayout(): [Layout<ModuleKey>, (layout: Layout<ModuleKey>) => void] {
  const { api, layoutOutbox } = useAccount();
  const unsentLayout = useStore(layoutOutbox.store, edits => edits[EDIT_KEY]);
  const { data } = useQuery({ queryKey: queryKeys.layout, queryFn: () => api.get('/layout') });
  const storedLayout = unsentLayout ?? data;

  return [
    useMemo(() => resolveLayout(MODULE_KEYS, storedLayout), [storedLayout]),
    layout => layoutOutbox.addEdit(EDIT_KEY, layout),
  ];
}
