import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { STUB_MARKET, STUB_SPARSE_MARKET } from '../dev/stubApi/market';
import { findRequests, pressButton, renderReport, services } from './support/renderApp';
import { setSectionData } from './support/setSectionData';

async function addInput(label: string, text: string) {
  await pressButton(`Add ${label.toLowerCase()}`);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Done');
}

async function renderMarket() {
  await renderReport();
  await pressButton('Open Market');
  await screen.findByText('Price against mileage');
}

test('does not rate a price without the mileage', async () => {
  await renderReport();

  await addInput('Asking price', '20400');

  expect(screen.getByLabelText('Price not rated yet')).toBeOnTheScreen();
});

test('rates the price after filling both inputs from the live listing', async () => {
  await renderReport();

  await pressButton(/^Use \$20,400 and 58,200 mi/);

  expect(await screen.findByLabelText('Good price')).toBeOnTheScreen();
  expect(within(screen.getByTestId('module-priceCheck')).getByText('$1,050')).toBeOnTheScreen();
});

test('keeps an entered price when filling from the live listing', async () => {
  await renderReport();
  await addInput('Asking price', '25000');

  await pressButton(/^Use 58,200 mi/);

  expect(await screen.findByLabelText('High price')).toBeOnTheScreen();
});

test('shows the national value with fewer than 3 comparables', async () => {
  setSectionData('market', STUB_SPARSE_MARKET);

  await renderReport();

  const card = within(screen.getByTestId('module-localValue'));
  expect(await card.findByText('Not enough local data')).toBeOnTheScreen();
  expect(card.getByText('$21,900')).toBeOnTheScreen();
});

test('marks a value that rests on an assumed mileage', async () => {
  setSectionData('market', { ...STUB_MARKET, mileage: 96_000, isMileageAssumed: true });

  await renderReport();

  const card = within(screen.getByTestId('module-localValue'));
  expect(await card.findByText('Assumes 96,000 mi')).toBeOnTheScreen();
});

test('requests the market again after a ZIP change', async () => {
  await renderMarket();

  await pressButton(/^Change ZIP code/);
  fireEvent.changeText(screen.getByLabelText('ZIP code'), '60601');
  await pressButton('Save');

  await waitFor(() =>
    expect(findRequests('get /report/{vin}/market').at(-1)?.query.zip).toBe('60601'),
  );
});

test('sorts the comparables by the chosen order', async () => {
  await renderMarket();

  await pressButton(/^Sort:/);
  fireEvent.press(screen.getByRole('radio', { name: 'Lowest price' }));

  expect(screen.getAllByTestId('comparable')[0]).toHaveTextContent(/\$19,750/);
});

test("opens a comparable's listing URL", async () => {
  const openUrl = jest.spyOn(services.links, 'openUrl').mockResolvedValue();
  await renderMarket();

  fireEvent.press(screen.getByRole('link', { name: /Accord EX/ }));

  expect(openUrl).toHaveBeenCalledWith('https://dealer.example/1');
});

test('explains a comparable that has no listing URL', async () => {
  await renderMarket();

  fireEvent.press(screen.getByRole('link', { name: /\$19,750/ }));

  expect(await screen.findByText('This listing came without a link.')).toBeOnTheScreen();
});
