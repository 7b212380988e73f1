import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Follows `AppState`, which `useConnectivityEvents` reports to `focusManager`. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
