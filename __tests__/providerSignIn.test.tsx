import { screen } from '@testing-library/react-native';
import { failWith } from '../dev/stubApi/routes';
import {
  findRequests,
  pressButton,
  renderSignedOutApp,
  services,
  setDevSettings,
  stubApi,
} from './support/renderApp';

beforeEach(renderSignedOutApp);

test('sends no request when the user cancels', async () => {
  await setDevSettings({ identityOutcome: 'cancel' });

  await pressButton('Continue with Apple');

  expect(await screen.findByText('Sign-in canceled.')).toBeOnTheScreen();
  expect(findRequests('post /auth/apple')).toEqual([]);
});

test("explains a failure of the provider's sheet", async () => {
  await setDevSettings({ identityOutcome: 'fail' });

  await pressButton('Continue with Google');

  expect(await screen.findByText("We couldn't sign you in")).toBeOnTheScreen();
});

test.each([
  ['identityRejected', 400, "We couldn't sign you in"],
  ['providerUnavailable', 503, "That sign-in isn't responding"],
  ['providerDisabled', 503, "That sign-in isn't available"],
] as const)('explains the problem %s', async (code, status, expectedTitle) => {
  jest
    .spyOn(services.identity, 'requestGoogleCredentials')
    .mockResolvedValueOnce({ identityToken: 'token' });
  stubApi.setRoutes({ 'post /auth/google': failWith(status, code) });

  await pressButton('Continue with Google');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
