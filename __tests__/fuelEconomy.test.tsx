import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  STUB_CVT_CONFIGURATION,
  STUB_FUEL_ECONOMY,
  STUB_MANUAL_CONFIGURATION,
} from '../dev/stubApi/fuelEconomy';
import { findRequests, pressButton, renderReport } from './support/renderApp';
import { setSectionData } from './support/setSectionData';

async function renderDecodeScreen() {
  await renderReport();
  await pressButton('Open Decode');
}

async function chooseCvt() {
  await pressButton('Choose from 2 versions');
  fireEvent.press(screen.getByRole('radio', { name: /CVT/ }));
}

test('shows a range while no configuration is chosen', async () => {
  await renderDecodeScreen();

  expect(await screen.findByText('30–31')).toBeOnTheScreen();
});

test('applies the chosen configuration to fuel economy and emissions', async () => {
  await renderDecodeScreen();

  await chooseCvt();

  expect(await screen.findByText('31')).toBeOnTheScreen();
  expect(screen.getByText('287')).toBeOnTheScreen();
});

test('sends the chosen configuration to the server', async () => {
  await renderDecodeScreen();

  await chooseCvt();

  await waitFor(() =>
    expect(findRequests('patch /report/{vin}/inputs')).toMatchObject([
      { body: { epaConfigurationId: STUB_CVT_CONFIGURATION.id } },
    ]),
  );
});

test("shows a plug-in hybrid's MPGe, range and charge time", async () => {
  const electric = {
    mpgeCity: 105,
    mpgeHighway: 84,
    mpgeCombined: 94,
    kwhPer100Miles: 36,
    rangeMiles: 42,
    chargeHours: 4.5,
    electricShare: 0.6,
  };
  const configurations = [{ ...STUB_MANUAL_CONFIGURATION, electric }];
  setSectionData('fuelEconomy', { ...STUB_FUEL_ECONOMY, configurations });

  await renderDecodeScreen();

  for (const text of ['MPG on gas', '94', '42 mi', '4.5 hr']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
