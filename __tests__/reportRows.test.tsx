import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { STUB_PROFILE, STUB_RECENT_SEARCH } from '../dev/stubApi/fixtures';
import { STUB_DEALER_LISTING, STUB_LISTINGS } from '../dev/stubApi/listings';
import { failWith } from '../dev/stubApi/routes';
import { STUB_SAVED_REPORT } from '../dev/stubApi/savedRoutes';
import { SECTION_NAMES } from '../src/components/report/moduleRegistry';
import {
  findRequests,
  pressButton,
  renderHome,
  renderReport,
  restartApp,
  setDevSettings,
  stubApi,
} from './support/renderApp';
import { setSectionData } from './support/setSectionData';

function countSectionRequests() {
  return SECTION_NAMES.flatMap(name => findRequests(`get /report/{vin}/${name}`)).length;
}

async function cacheReport() {
  await renderReport();
  await screen.findByRole('button', { name: '2 recalls' });
  await screen.findAllByText('$21,450');
}

async function returnAfterPriceCut() {
  stubApi.setRoutes({ 'get /saved': () => ({ savedReports: [STUB_SAVED_REPORT] }) });
  await renderHome();
  await waitFor(() => expect(countSectionRequests()).toBe(SECTION_NAMES.length));
  await act(async () => focusManager.setFocused(false));
  setSectionData('listings', {
    ...STUB_LISTINGS,
    currentListing: { ...STUB_DEALER_LISTING, price: 19_900 },
  });
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 60_000);
  await act(async () => focusManager.setFocused(true));
  await screen.findByText('Price cut $500');
}

beforeEach(() =>
  stubApi.setRoutes({ 'get /searches': () => ({ searches: [STUB_RECENT_SEARCH] }) }),
);
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('a row shows the stored value and highlight without a section request', async () => {
  await cacheReport();
  await waitFor(() => expect(countSectionRequests()).toBe(SECTION_NAMES.length));

  await restartApp();

  expect(await screen.findByText('$21,450')).toBeOnTheScreen();
  expect(await screen.findByText('2 recalls')).toBeOnTheScreen();
  expect(countSectionRequests()).toBe(SECTION_NAMES.length);
});

test('a recent row loads the value and highlight that are not cached', async () => {
  await renderHome();

  expect(await screen.findByText('$21,450')).toBeOnTheScreen();
  expect(await screen.findByText('2 recalls')).toBeOnTheScreen();
});

test('a row hides a value that was computed for another ZIP', async () => {
  await cacheReport();
  stubApi.setRoutes({
    'get /profile': () => ({ ...STUB_PROFILE, zip: '94103' }),
    'get /report/{vin}/market': failWith(503, 'sectionFailed'),
  });

  await restartApp();

  await screen.findByText(/94103/);
  await screen.findByText('2 recalls');
  expect(screen.queryByText('$21,450')).toBeNull();
});

test('a highlight opens its evidence', async () => {
  await renderReport();

  await pressButton('2 recalls');

  expect(await screen.findByText('A dealer replaces the pump at no cost.')).toBeOnTheScreen();
});

test('a lower listing price badges the Saved tab on return to the foreground', async () => {
  await returnAfterPriceCut();

  expect(screen.getByRole('tab', { name: 'Saved, 1 updated' })).toBeOnTheScreen();
});

test('a badge survives an offline restart', async () => {
  await returnAfterPriceCut();
  await setDevSettings({ isOffline: true });

  await restartApp();

  expect(await screen.findByText('Price cut $500')).toBeOnTheScreen();
});

test('viewing the report names the new price and clears the badge', async () => {
  await returnAfterPriceCut();

  await pressButton(/Price cut/);
  await screen.findByText('Now listed at $19,900');
  await pressButton('Back');

  expect(await screen.findByText('2 recalls')).toBeOnTheScreen();
  expect(screen.queryByText('Price cut $500')).toBeNull();
});
