import { setImmediate } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices, type DevServices } from '../../dev/createFakeServices';
import { type DevSettings, devSettings } from '../../dev/devSettings';
import { STUB_PROFILE, STUB_VIN } from '../../dev/stubApi/fixtures';
import { startStubApi, type StubApi } from '../../dev/stubApi/startStubApi';

/** Both are replaced before each test of a file that imports this module. */
export let stubApi: StubApi;
export let services: DevServices;

beforeEach(async () => {
  // These tests use real timers and HTTP, so they wait for updates instead of enclosing each in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  stubApi = await startStubApi();
  services = createFakeServices(stubApi.url);
  devSettings.setState(devSettings.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => stubApi.close());

export async function renderSignedOutApp() {
  render(<App services={services} />);
  await screen.findByLabelText('Email');
}

export async function renderHome() {
  await services.secureStorage.writeSession({ userId: STUB_PROFILE.id, sessionToken: 'token' });
  render(<App services={services} />);
  await screen.findByLabelText('VIN');
}

/** Renders the app again with nothing but its stored data. */
export async function restartApp() {
  screen.unmount();
  await renderHome();
}

export function submitVin(text: string) {
  fireEvent.changeText(screen.getByLabelText('VIN'), text);
  fireEvent(screen.getByLabelText('VIN'), 'submitEditing');
}

export async function renderReport() {
  await renderHome();
  submitVin(STUB_VIN);
  await screen.findByText('Your report');
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function setDevSettings(settings: Partial<DevSettings>) {
  act(() => {
    devSettings.setState(settings);
  });
  await setImmediate();
}

export function findRequests(route: string) {
  return stubApi.requests.filter(request => request.route === route);
}
