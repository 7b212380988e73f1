import type { Network } from '../src/services/network/Network';
import { devSettings } from './devSettings';

/** Follows `devSettings.isOffline`. The API client sends nothing while it reports offline. */
export const fakeNetwork: Network = {
  subscribe(listener) {
    listener(!devSettings.getState().isOffline);
    return devSettings.subscribe(({ isOffline }) => listener(!isOffline));
  },
};
