import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { STUB_RECENT_SEARCH, STUB_VIN } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import { STUB_SAVED_REPORT } from '../dev/stubApi/savedRoutes';
import { hideToast, showToast } from '../src/components/toast';
import {
  findRequests,
  pressButton,
  renderHome,
  renderReport,
  restartApp,
  setDevSettings,
  stubApi,
  submitVin,
} from './support/renderApp';

const DELETE_ROUTE = 'delete /saved';

async function renderSavedTab() {
  stubApi.setRoutes({
    'get /saved': () => ({ savedReports: [{ ...STUB_SAVED_REPORT, label: 'Blue one' }] }),
  });
  await renderHome();
  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
}

async function deleteSavedReport() {
  await pressButton('More options');
  await pressButton('Delete from Saved');
}

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

test('names the limit when a save exceeds it', async () => {
  stubApi.setRoutes({ 'post /saved': failWith(409, 'savedLimitReached') });
  await renderReport();

  await pressButton('Save report');

  expect(await screen.findByText(/You can save up to 50 reports/)).toBeOnTheScreen();
});

test('keeps a typed label on screen when it cannot be saved', async () => {
  await renderSavedTab();
  await pressButton('More options');
  await setDevSettings({ isOffline: true });
  fireEvent.changeText(screen.getByLabelText('Label'), 'Red one');

  await pressButton('Close');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Red one');
});

test('Undo restores a report that could not be saved again', async () => {
  stubApi.setRoutes({ 'post /saved': failWith(402, 'reportAccessDenied') });
  await renderSavedTab();
  await deleteSavedReport();
  const requestCount = findRequests('get /saved').length;
  await returnToForeground();
  await waitFor(() => expect(findRequests('get /saved')).toHaveLength(requestCount + 1));

  await pressButton('Undo');

  expect(await screen.findByText('Blue one')).toBeOnTheScreen();
  expect(findRequests(DELETE_ROUTE)).toEqual([]);
});

test.each([
  ['Undo is hidden', () => act(async () => hideToast())],
  ['Undo is replaced', () => act(async () => showToast({ message: 'Another notice' }))],
  ['the app restarts', restartApp],
])('sends a deletion after %s', async (_, dismissUndo) => {
  await renderSavedTab();
  await deleteSavedReport();

  await dismissUndo();

  await waitFor(() => expect(findRequests(DELETE_ROUTE)).toHaveLength(1));
});

test('searching a VIN again cancels the deletion of its recent search', async () => {
  stubApi.setRoutes({ 'get /searches': () => ({ searches: [STUB_RECENT_SEARCH] }) });
  await renderHome();
  await pressButton('More options');
  await pressButton('Delete search');

  submitVin(STUB_VIN);
  await pressButton('Back');

  expect(await screen.findByText('Recent searches')).toBeOnTheScreen();
});

test('downloads a report saved on another device on return to the foreground', async () => {
  await renderHome();
  await screen.findByText('Scan or type a VIN to start');
  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
  await screen.findByText('Nothing saved yet');
  stubApi.setRoutes({ 'get /saved': () => ({ savedReports: [STUB_SAVED_REPORT] }) });

  await returnToForeground();

  await waitFor(() => expect(findRequests('get /report/{vin}/listings')).toHaveLength(1));
});

test('stays on the current screen when a background download gets 402', async () => {
  stubApi.setRoutes({ 'get /report/{vin}/market': failWith(402, 'reportAccessDenied') });

  await renderSavedTab();
  await waitFor(() => expect(findRequests('get /report/{vin}/listings')).toHaveLength(1));

  expect(screen.getByText('Saved reports')).toBeOnTheScreen();
});
