import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { STUB_RECALL } from '../dev/stubApi/recalls';
import { MODULE_KEYS } from '../src/components/report/moduleRegistry';
import {
  findRequests,
  pressButton,
  renderReport,
  setDevSettings,
  stubApi,
} from './support/renderApp';
import { setSectionData } from './support/setSectionData';

async function moveSafetyToTop() {
  await pressButton('Edit layout');
  fireEvent(screen.getByLabelText('Reorder Safety'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveToTop' },
  });
}

async function findFirstCard() {
  return (await screen.findAllByTestId(/^module-/))[0];
}

function listSentLayouts() {
  return findRequests('put /layout').map(request => request.body);
}

test('applies a layout saved offline at once', async () => {
  await renderReport();
  await setDevSettings({ isOffline: true });
  await moveSafetyToTop();

  await pressButton('Save layout');

  expect(await findFirstCard()).toHaveProp('testID', 'module-safety');
});

test('sends a layout saved offline on reconnect', async () => {
  await renderReport();
  await setDevSettings({ isOffline: true });
  await pressButton('Edit layout');
  fireEvent(screen.getByLabelText('Show Recalls'), 'valueChange', false);
  await pressButton('Save layout');

  await setDevSettings({ isOffline: false });

  await waitFor(() =>
    expect(listSentLayouts()).toEqual([{ order: MODULE_KEYS, hidden: ['recalls'] }]),
  );
});

test.each([
  ['Save changes', 'module-safety'],
  ['Discard changes', 'module-priceCheck'],
])('asks before leaving with changes, and "%s" puts %s first', async (answer, expectedTestId) => {
  await renderReport();
  await moveSafetyToTop();

  await pressButton('Back');
  await pressButton(answer);

  expect(await findFirstCard()).toHaveProp('testID', expectedTestId);
});

test('Reset restores the default order and shows every module', async () => {
  stubApi.setRoutes({ 'get /layout': () => ({ order: ['paint', 'safety'], hidden: ['safety'] }) });
  await renderReport();
  await pressButton('Edit layout');

  await pressButton('Reset');
  await pressButton('Save layout');

  await waitFor(() => expect(listSentLayouts()).toEqual([{ order: MODULE_KEYS, hidden: [] }]));
});

test('shows the recall advisory when Recalls is hidden', async () => {
  stubApi.setRoutes({ 'get /layout': () => ({ order: [], hidden: ['recalls'] }) });
  setSectionData('recalls', { recalls: [{ ...STUB_RECALL, doNotDrive: true }] });

  await renderReport();

  expect(await screen.findByText('Urgent recall: Do not drive')).toBeOnTheScreen();
  expect(screen.queryByTestId('module-recalls')).toBeNull();
});

test('offers the editor when every module is hidden', async () => {
  stubApi.setRoutes({ 'get /layout': () => ({ order: [], hidden: MODULE_KEYS }) });
  await renderReport();

  await pressButton('Choose cards');

  expect(screen.getByText(`0 of ${MODULE_KEYS.length} shown`)).toBeOnTheScreen();
});
