import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createDeviceNetwork } from '../deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test('reads the network state again when the app returns to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  createDeviceNetwork();
  const [, handleAppState] = addEventListener.mock.calls[0];

  handleAppState('background');
  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
