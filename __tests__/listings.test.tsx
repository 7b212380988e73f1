import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findRequests, pressButton, renderReport, services, stubApi } from './support/renderApp';

async function openPaintSheet() {
  await renderReport();
  await pressButton('Open Decode');
  await pressButton('Change paint');
}

test('says that a found history report is not a clean history', async () => {
  await renderReport();

  await pressButton('Open Listings');

  expect(await screen.findByText('Report from CARFAX')).toBeOnTheScreen();
  expect(screen.getByText(/not a clean history/)).toBeOnTheScreen();
});

test.each([
  [/NMVTIS/, 'https://vehiclehistory.bja.ojp.gov/nmvtis_vehiclehistory'],
  [/NICB/, 'https://www.nicb.org/vincheck'],
])('links to %s for a VIN with no listings', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(services.links, 'openUrl').mockResolvedValue();
  stubApi.setRoutes({
    'get /report/{vin}/listings': () => ({ status: 'unavailable', reason: 'Not listed.' }),
  });
  await renderReport();
  await pressButton('Open Listings');

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('sends a color picked from the palette to the server', async () => {
  await openPaintSheet();

  fireEvent.press(screen.getByRole('radio', { name: /Crystal Black Pearl/ }));

  await waitFor(() =>
    expect(findRequests('patch /report/{vin}/inputs')[0]?.body).toEqual({
      paint: { code: 'NH-731P', name: 'Crystal Black Pearl', hex: '#101114' },
    }),
  );
});

test('keeps a typed paint code when the sheet is dismissed', async () => {
  await openPaintSheet();

  fireEvent.changeText(screen.getByLabelText('Paint code'), 'r513');
  await pressButton('Close');

  expect(await screen.findByText('Code R-513')).toBeOnTheScreen();
});
