import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeDocuments } from '../dev/documents.fake';
import { STUB_RECENT_SEARCH, STUB_VIN } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import { STUB_SAFETY_RATINGS } from '../dev/stubApi/safetyRatings';
import {
  findRequests,
  pressButton,
  renderReport,
  restartApp,
  setDevSettings,
  stubApi,
} from './support/renderApp';
import { setSectionData } from './support/setSectionData';

async function openSticker() {
  await pressButton('Open Sticker');
  await screen.findByLabelText(/^Window sticker preview/);
}

async function renderSticker() {
  await renderReport();
  await openSticker();
}

async function requestDocument(buttonName = 'Export PDF') {
  await fakeDocuments.deleteFiles();
  await pressButton(buttonName);
  await waitFor(() => expect(screen.getByLabelText(buttonName)).toBeEnabled());
  return fakeDocuments.lastRequest.getState();
}

function addEquipment(name: string) {
  fireEvent.changeText(screen.getByLabelText('Add your own'), name);
  fireEvent(screen.getByLabelText('Add your own'), 'submitEditing');
}

test('Print sends the sticker to the print dialog', async () => {
  await renderSticker();

  expect(await requestDocument('Print')).toMatchObject({
    action: 'print',
    html: expect.stringContaining(STUB_VIN),
  });
});

test('does not print the assumed mileage', async () => {
  await renderSticker();

  expect((await requestDocument())?.html).toContain(`>VIN ${STUB_VIN}<`);
});

test('prints the mileage entered on the Report', async () => {
  await renderReport();
  await pressButton(/^Mileage:/);
  fireEvent.changeText(screen.getByLabelText('Mileage'), '58200');
  await pressButton('Done');

  await openSticker();

  expect((await requestDocument())?.html).toContain('58,200 miles');
});

test('exports a draft that was edited offline, after a restart', async () => {
  stubApi.setRoutes({ 'get /searches': () => ({ searches: [STUB_RECENT_SEARCH] }) });
  await renderSticker();
  await setDevSettings({ isOffline: true });
  await pressButton(/^Contact:/);
  fireEvent.changeText(screen.getByLabelText('Contact'), 'Dana 555-0142');
  await pressButton('Close');

  await restartApp();
  await pressButton(/2019 Honda Accord/);
  await openSticker();

  expect((await requestDocument())?.html).toMatch(/Combined MPG.*Dana 555-0142/s);
});

test('closing the equipment sheet saves the typed item under its known name', async () => {
  await renderSticker();
  await pressButton(/^Equipment:/);

  fireEvent.changeText(screen.getByLabelText('Add your own'), ' new  TIRES ');
  await pressButton('Close');

  await waitFor(() =>
    expect(findRequests('patch /report/{vin}/inputs')[0]?.body).toMatchObject({
      sticker: { equipment: [{ name: 'Adaptive cruise control' }, { name: 'New tires' }] },
    }),
  );
});

test('disables unchecked equipment at the item limit', async () => {
  await renderSticker();
  await setDevSettings({ isOffline: true });
  await pressButton(/^Equipment:/);

  for (let index = 0; index < 11; index++) addEquipment(`Item ${index}`);

  expect(await screen.findByText('12 of 12 items. Uncheck one to add another.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Sunroof' })).toBeDisabled();
});

test('Retry adds ratings that failed to load', async () => {
  stubApi.setRoutes({ 'get /report/{vin}/safetyRatings': failWith(503, 'sectionFailed') });
  await renderSticker();
  setSectionData('safetyRatings', STUB_SAFETY_RATINGS);

  await pressButton('Retry');

  expect(await screen.findByLabelText(/Overall: 5 out of 5 stars/)).toBeOnTheScreen();
});

test('tells the user when the export fails', async () => {
  await renderSticker();
  jest.spyOn(fakeDocuments, 'exportPdf').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Export PDF');

  expect(await screen.findByText("We couldn't export the PDF. Try again.")).toBeOnTheScreen();
});
