import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { STUB_PROFILE } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import { findRequests, pressButton, renderHome, services, stubApi } from './support/renderApp';

async function renderAccount() {
  await renderHome();
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  await screen.findByText('Your plan and data');
}

test("opens the server's privacy policy", async () => {
  const openUrl = jest.spyOn(services.links, 'openUrl').mockResolvedValue();
  await renderAccount();

  fireEvent.press(screen.getByRole('link', { name: /Privacy/ }));

  expect(openUrl).toHaveBeenCalledWith(`${stubApi.url}/privacy`);
});

test('deletes nothing when the confirmation is declined', async () => {
  await renderAccount();

  await pressButton(/Delete my data/);
  await pressButton('Keep my data');

  expect(findRequests('post /account/delete')).toEqual([]);
});

test('keeps the session and shows the error when deletion fails', async () => {
  stubApi.setRoutes({ 'post /account/delete': failWith(500, 'internalError') });
  await renderAccount();

  await pressButton(/Delete my data/);
  await pressButton('Delete everything');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(await services.secureStorage.readSession()).not.toBeNull();
});

test.each([
  ['Onboarding', () => ({ ...STUB_PROFILE, zip: null })],
  ['the launch error', failWith(500, 'internalError')],
])('signs out from %s', async (_screenName, getProfile) => {
  stubApi.setRoutes({ 'get /profile': getProfile });
  await services.secureStorage.writeSession({ userId: STUB_PROFILE.id, sessionToken: 'token' });
  render(<App services={services} />);

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(await services.secureStorage.readSession()).toBeNull();
});
