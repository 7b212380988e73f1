import { act, fireEvent, screen } from '@testing-library/react-native';
import { STUB_PROFILE } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import {
  findRequests,
  pressButton,
  renderSignedOutApp,
  services,
  stubApi,
} from './support/renderApp';

async function requestLink() {
  fireEvent.changeText(screen.getByLabelText('Email'), ' buyer@example.com ');
  await pressButton('Send link');
}

function openLink() {
  act(() => services.links.receiveUrl('https://api.example.com/auth/open?token=a-B_1'));
}

async function openOnboarding() {
  const session = { sessionToken: 'token', profile: { ...STUB_PROFILE, zip: null } };
  stubApi.setRoutes({ 'post /auth/verify': () => session, 'get /profile': () => session.profile });
  openLink();
  return screen.findByLabelText('ZIP code');
}

beforeEach(renderSignedOutApp);

test('names the address after sending the link', async () => {
  await requestLink();

  expect(await screen.findByText(/We sent a link to buyer@example.com\./)).toBeOnTheScreen();
});

test('explains an address that the server refuses', async () => {
  stubApi.setRoutes({ 'post /auth/magic': failWith(400, 'invalidRequest') });

  await requestLink();

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('exchanges the token of an opened link for a session in secure storage', async () => {
  openLink();
  await screen.findByLabelText('VIN');

  expect(findRequests('post /auth/verify')[0].body).toEqual({ token: 'a-B_1' });
  expect(await services.secureStorage.readSession()).toMatchObject({
    sessionToken: 'stub-session-token',
  });
});

test('signs in once a pasted code has six digits', async () => {
  await requestLink();

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
  await screen.findByLabelText('VIN');

  expect(findRequests('post /auth/verify')[0].body).toEqual({
    email: 'buyer@example.com',
    code: '123456',
  });
});

test('explains an expired link', async () => {
  stubApi.setRoutes({ 'post /auth/verify': failWith(400, 'linkExpired') });

  openLink();

  expect(await screen.findByText('That link has expired')).toBeOnTheScreen();
});

test('onboarding rejects a ZIP code with fewer than five digits', async () => {
  fireEvent.changeText(await openOnboarding(), '303');
  await pressButton('Continue');

  expect(screen.getByText('Enter all 5 digits.')).toBeOnTheScreen();
});

test('onboarding saves the first five digits of a ZIP+4 code', async () => {
  fireEvent.changeText(await openOnboarding(), '30301-1234');
  await pressButton('Continue');
  await screen.findByLabelText('VIN');

  expect(findRequests('patch /profile')[0].body).toEqual({ zip: '30301' });
});
