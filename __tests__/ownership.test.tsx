import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  pressButton,
  renderReport,
  setDevSettings,
  stubApi,
} from './support/renderApp';

async function renderTab(name: string) {
  await renderReport();
  await pressButton('Open Ownership');
  fireEvent.press(await screen.findByRole('tab', { name }));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function removePriceAndRating() {
  const getSection = () => ({ status: 'unavailable', reason: 'No data.' }) as const;
  stubApi.setRoutes({
    'get /report/{vin}/market': getSection,
    'get /report/{vin}/fuelEconomy': getSection,
  });
}

function getLastSentPatch() {
  return findRequests('patch /report/{vin}/inputs').at(-1)?.body;
}

test('hides the payment while a field is invalid', async () => {
  await renderTab('Payment');

  await enterText('APR', '35');

  expect(screen.getByText('Enter 0% to 30%.')).toBeOnTheScreen();
  expect(screen.getByTestId('payment-summary')).toHaveTextContent(
    'Check “APR” to see the payment.',
  );
});

test('does not save the valid prefix of an invalid entry', async () => {
  await renderTab('Payment');

  await enterText('Fees', '500');
  await enterText('APR', '3');
  await enterText('APR', '35');

  await waitFor(() => expect(getLastSentPatch()).toEqual({ ownership: { fees: 500 } }));
});

test('recalculates offline', async () => {
  await renderTab('Payment');
  await enterText('APR', '0%');
  await setDevSettings({ isOffline: true });

  await enterText('Price', '$6,000');

  expect(screen.getByTestId('payment-summary')).toHaveTextContent(/\$107\.00/);
});

test('names the parts that a partial total leaves out', async () => {
  removePriceAndRating();

  await renderTab('Total cost');

  expect(await screen.findByText('Leaves out depreciation, fuel and interest.')).toBeOnTheScreen();
});

test('completes the total once the price and MPG are entered', async () => {
  removePriceAndRating();
  await renderTab('Total cost');

  await enterText('Price', '45000');
  await enterText('MPG', '15');

  expect(await screen.findByText('On average')).toBeOnTheScreen();
  expect(screen.queryByText(/^Leaves out (depreciation|fuel)/)).toBeNull();
});

test('the payment credits the tax rates and no other rate', async () => {
  await renderTab('Payment');

  expect(await screen.findByText(/^Sample tax rates · Oct\s2026/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Sample (fuel|resale)/)).toBeNull();
});

test('the payment credits the market value until a price is entered', async () => {
  await renderTab('Payment');
  await screen.findByText(/^Value: Sample data/);

  await enterText('Price', '20000');

  expect(screen.queryByText(/^Value:/)).toBeNull();
});

test('an entered maintenance budget replaces the leading estimate', async () => {
  await renderTab('Maintenance');

  await enterText('Your yearly budget', '1234');

  expect(await screen.findByText('$6,170')).toBeOnTheScreen();
});
