import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { STUB_RECENT_SEARCH } from '../dev/stubApi/fixtures';
import {
  findRequests,
  pressButton,
  renderReport,
  restartApp,
  setDevSettings,
  stubApi,
} from './support/renderApp';

async function enterMileage(text: string) {
  await pressButton(/^Mileage:/);
  fireEvent.changeText(screen.getByLabelText('Mileage'), text);
  await pressButton('Done');
}

function listSentPatches() {
  return findRequests('patch /report/{vin}/inputs').map(request => request.body);
}

beforeEach(async () => {
  stubApi.setRoutes({ 'get /searches': () => ({ searches: [STUB_RECENT_SEARCH] }) });
  await renderReport();
});

test('sends an entered mileage to the server', async () => {
  await enterMileage('58,200');

  await waitFor(() => expect(listSentPatches()).toEqual([{ mileage: 58_200 }]));
});

test("refuses a mileage past the API's maximum", async () => {
  await enterMileage('1000000');

  expect(screen.getByText('Enter 0 to 999,999.')).toBeOnTheScreen();
});

test('shows a mileage entered offline after a restart', async () => {
  await setDevSettings({ isOffline: true });
  await enterMileage('58200');

  await restartApp();
  await pressButton(/2019 Honda Accord/);

  expect(await screen.findByLabelText('Mileage: 58,200')).toBeOnTheScreen();
});

test('sends only the last of several offline edits on reconnect', async () => {
  await setDevSettings({ isOffline: true });
  await enterMileage('50000');
  await enterMileage('58200');

  await setDevSettings({ isOffline: false });

  await waitFor(() => expect(listSentPatches()).toEqual([{ mileage: 58_200 }]));
});
