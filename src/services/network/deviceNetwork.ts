import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from './Network';

export function createDeviceNetwork(): Network {
  // NetInfo's reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change in the background, and a stale offline state blocks requests.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
