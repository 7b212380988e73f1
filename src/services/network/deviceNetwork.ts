import NetInfo from '@react-native-community/netinfo';
import type { Network } from './Network';

export function createDeviceNetwork(): Network {
  // NetInfo's reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
