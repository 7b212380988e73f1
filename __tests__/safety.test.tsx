import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { STUB_VIN } from '../dev/stubApi/fixtures';
import { STUB_RECALL, STUB_RECALLS } from '../dev/stubApi/recalls';
import { failWith } from '../dev/stubApi/routes';
import { STUB_UNRATED, STUB_VARIANT_RATINGS } from '../dev/stubApi/safetyRatings';
import { pressButton, renderReport, services, stubApi } from './support/renderApp';
import { setSectionData } from './support/setSectionData';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderSafetyScreen() {
  await renderReport();
  await pressButton('Open Safety');
}

function setThirtyRecalls() {
  const fuelRecalls = Array.from({ length: 28 }, (_, index) => ({
    ...STUB_RECALL,
    campaignNumber: `00V${100 + index}000`,
  }));
  setSectionData('recalls', { recalls: [...fuelRecalls, ...STUB_RECALLS.recalls] });
}

test('shows a do-not-drive advisory on the Report', async () => {
  setSectionData('recalls', { recalls: [{ ...STUB_RECALL, doNotDrive: true }] });

  await renderReport();

  expect(await screen.findByText('Urgent recall: Do not drive')).toBeOnTheScreen();
});

test("copies the VIN and opens NHTSA's check without the VIN in the URL", async () => {
  const openUrl = jest.spyOn(services.links, 'openUrl').mockResolvedValue();
  await renderSafetyScreen();

  await pressButton('Copy VIN, check at NHTSA');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://www.nhtsa.gov/recalls'));
  expect(setStringAsync).toHaveBeenCalledWith(STUB_VIN);
});

test("offers NHTSA's check when the recalls section fails", async () => {
  stubApi.setRoutes({ 'get /report/{vin}/recalls': failWith(503, 'sectionFailed') });

  await renderSafetyScreen();

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText('Copy VIN, check at NHTSA')).toBeOnTheScreen();
});

test('expands a recall to its summary', async () => {
  await renderSafetyScreen();

  await pressButton(/00V-001/);

  expect(screen.getByText('The impeller in the fuel pump can swell and seize.')).toBeOnTheScreen();
});

test('lists every recall after "Show all"', async () => {
  setThirtyRecalls();
  await renderSafetyScreen();

  await pressButton('Show all 30 recalls');

  expect(screen.getAllByText(/^00V-\d{3}/)).toHaveLength(30);
});

test('filters recalls by component', async () => {
  setThirtyRecalls();
  await renderSafetyScreen();

  fireEvent.press(await screen.findByRole('radio', { name: 'Seat belts · 1' }));

  expect(screen.getByText(/^00V-\d{3}/)).toHaveTextContent(/00V-002/);
});

test('shows "Not rated" and no stars for null ratings', async () => {
  setSectionData('safetyRatings', STUB_UNRATED);

  await renderSafetyScreen();

  expect(await screen.findByText('Not rated overall')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/out of 5 stars/)).toEqual([]);
});

test("shows the selected variant's rating", async () => {
  setSectionData('safetyRatings', STUB_VARIANT_RATINGS);
  await renderSafetyScreen();

  fireEvent.press(await screen.findByRole('radio', { name: 'Regular cab' }));

  expect(screen.getByLabelText('3 out of 5 stars')).toBeOnTheScreen();
});

test('opens on a rated variant when the first variant is unrated', async () => {
  const variants = [{ ...STUB_UNRATED, label: 'Chassis cab' }, ...STUB_VARIANT_RATINGS.variants];
  setSectionData('safetyRatings', { ...STUB_VARIANT_RATINGS, variants });

  await renderSafetyScreen();

  expect(await screen.findByRole('radio', { name: 'Crew cab' })).toBeChecked();
  expect(screen.queryByText(/Not rated/)).toBeNull();
});

test('shows the range of overall ratings on the card when variants differ', async () => {
  setSectionData('safetyRatings', STUB_VARIANT_RATINGS);
  stubApi.setRoutes({ 'get /layout': () => ({ order: ['safety', 'priceCheck'], hidden: [] }) });

  await renderReport();

  const card = within(await screen.findByTestId('module-safety'));
  expect(await card.findByText('3–5')).toBeOnTheScreen();
});

test('states the period that the complaints cover', async () => {
  await renderSafetyScreen();

  expect(await screen.findByText('Jan 2020 to Dec 2026')).toBeOnTheScreen();
});

test("lists only the harm that a component's complaints report", async () => {
  await renderSafetyScreen();

  expect(await screen.findByText('9 crashes · 4 injuries')).toBeOnTheScreen();
});
