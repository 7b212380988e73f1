import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { STUB_RECENT_SEARCH, STUB_VIN } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import {
  findRequests,
  pressButton,
  renderHome,
  setDevSettings,
  stubApi,
  submitVin,
} from './support/renderApp';

const MISTYPED_VIN = '1HGCV1F39KA01234S';

test('shows the empty state without recent searches', async () => {
  await renderHome();

  expect(await screen.findByText('Scan or type a VIN to start')).toBeOnTheScreen();
});

test('"Search anyway" sends a VIN with a wrong check digit unchanged', async () => {
  await renderHome();

  submitVin(MISTYPED_VIN);
  await pressButton('Search anyway');
  await screen.findByText('Your report');

  expect(findRequests('post /search')[0].body).toEqual({ vin: MISTYPED_VIN });
});

test('announces a VIN problem to VoiceOver', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await renderHome();

  submitVin(MISTYPED_VIN);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'This VIN may be mistyped',
  );
});

test('pressing a suggestion searches the corrected VIN', async () => {
  await renderHome();

  submitVin(MISTYPED_VIN);
  await pressButton(`Did you mean ${STUB_VIN}`);
  await screen.findByText('Your report');

  expect(findRequests('post /search')[0].body).toEqual({ vin: STUB_VIN });
});

test('explains a VIN that does not decode', async () => {
  stubApi.setRoutes({ 'post /search': failWith(422, 'vinNotDecoded') });
  await renderHome();

  submitVin('11111111111111111');

  expect(await screen.findByText("We couldn't identify this vehicle")).toBeOnTheScreen();
});

test('a new search without a connection shows "You\'re offline"', async () => {
  await renderHome();
  await screen.findByText('Scan or type a VIN to start');
  await setDevSettings({ isOffline: true });

  submitVin(STUB_VIN);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a recent row past its 30 days asks before it searches', async () => {
  const searches = [{ ...STUB_RECENT_SEARCH, isFreeToOpen: false }];
  stubApi.setRoutes({ 'get /searches': () => ({ searches }) });
  await renderHome();

  await pressButton(/2019 Honda Accord/);

  expect(await screen.findByText('Search again?')).toBeOnTheScreen();
  expect(findRequests('post /search')).toEqual([]);
});

test('status 401 signs out and erases the stored session and cache', async () => {
  stubApi.setRoutes({ 'post /search': failWith(401, 'unauthenticated') });
  await renderHome();

  submitVin(STUB_VIN);
  await screen.findByLabelText('Email');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
