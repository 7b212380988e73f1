import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeCameraPreview } from '../dev/camera.fake';
import type { DevSettings } from '../dev/devSettings';
import { STUB_HEADER, STUB_VIN } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import { submitVinOnHome } from '../src/navigation/submitVinOnHome';
import {
  findRequests,
  pressButton,
  renderHome,
  services,
  setDevSettings,
  stubApi,
} from './support/renderApp';

const GM_LABEL = `${STUB_VIN},2019,1ZD69,02,19,N,XKPRTW,LFV,8624,,`;

async function openScanner(settings: Partial<DevSettings> = {}) {
  await setDevSettings(settings);
  await renderHome();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Scan' })));
  await screen.findByRole('button', { name: 'Type it instead' });
}

function getPreviewProps() {
  return screen.UNSAFE_getByType(FakeCameraPreview).props;
}

function scanBarcode(content: string, frameCount = 1) {
  const { onFrame } = getPreviewProps();
  act(() => {
    for (let index = 0; index < frameCount; index++) {
      onFrame([{ kind: 'checksummedBarcode', content }]);
    }
  });
}

function setForeground(isForeground: boolean) {
  return act(async () => focusManager.setFocused(isForeground));
}

function waitForPaintPatch(code: string) {
  return waitFor(() =>
    expect(findRequests('patch /report/{vin}/inputs')[0]?.body).toMatchObject({ paint: { code } }),
  );
}

beforeEach(() => focusManager.setFocused(true));

test('repeated frames vibrate and search once', async () => {
  const playFeedback = jest.spyOn(services.haptics, 'playFeedback');
  await openScanner();

  scanBarcode(STUB_VIN, 3);
  await screen.findByText('Your report');

  expect(findRequests('post /search')).toHaveLength(1);
  expect(playFeedback.mock.calls.filter(([feedback]) => feedback === 'success')).toHaveLength(1);
});

test('a VIN scanned offline stays in the field', async () => {
  await openScanner();
  await setDevSettings({ isOffline: true });

  scanBarcode(STUB_VIN);

  await screen.findAllByText("You're offline");
  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(STUB_VIN);
});

test('the flashlight and zoom controls reach the camera', async () => {
  await openScanner();

  await pressButton('Turn flashlight on');
  fireEvent.press(screen.getByRole('radio', { name: 'Zoom 2×' }));

  expect(getPreviewProps()).toMatchObject({ isTorchOn: true, zoom: 2 });
});

test('the camera stops in the background', async () => {
  await openScanner();

  await setForeground(false);

  expect(getPreviewProps().isActive).toBe(false);
});

test('an interruption replaces the hint', async () => {
  await openScanner();

  act(() => getPreviewProps().onInterruptionChange(true));

  expect(screen.getByText('The camera is busy')).toBeOnTheScreen();
});

test('granting the first prompt starts the camera', async () => {
  await openScanner({ cameraAccess: 'undetermined' });

  await setDevSettings({ cameraAccess: 'granted' });

  expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
});

test('a refusal that the system reports as undetermined does not prompt again', async () => {
  const requestAccess = jest.spyOn(services.camera, 'requestAccess').mockResolvedValue('blocked');
  await openScanner({ cameraAccess: 'undetermined' });

  await setForeground(false);
  await setForeground(true);

  expect(requestAccess).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

test('the camera starts on return from Settings', async () => {
  jest.spyOn(services.camera, 'openSettings').mockImplementation(async () => {
    focusManager.setFocused(false);
  });
  await openScanner({ cameraAccess: 'blocked' });

  await pressButton('Open Settings');
  await setDevSettings({ cameraAccess: 'granted' });
  await setForeground(true);

  expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
});

test('a device without a camera is not sent to Settings', async () => {
  await openScanner({ cameraAccess: 'unavailable' });

  expect(screen.getByText('No camera found')).toBeOnTheScreen();
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('"Try again" restarts a failed camera', async () => {
  await openScanner({ isCameraFailing: true });
  await screen.findByText("The camera isn't responding");
  await setDevSettings({ isCameraFailing: false });

  await pressButton('Try again');

  expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
});

describe('a scanned paint code', () => {
  test('fills the paint input', async () => {
    await openScanner();

    scanBarcode(GM_LABEL);

    await waitForPaintPatch('WA8624');
  });

  test('is kept when the search is refused and then submitted again', async () => {
    stubApi.setRoutes({ 'post /search': failWith(402, 'quotaExceeded') });
    await openScanner();
    scanBarcode(GM_LABEL);
    await screen.findByText(/Restore purchases/);

    stubApi.setRoutes({ 'post /search': () => STUB_HEADER });
    act(() => submitVinOnHome(STUB_VIN));

    await waitForPaintPatch('WA8624');
  });

  test("does not overwrite the user's choice", async () => {
    const paint = { code: 'R-513', name: 'Rallye Red', hex: '#C4161C' };
    const header = { ...STUB_HEADER, inputs: { ...STUB_HEADER.inputs, paint } };
    stubApi.setRoutes({ 'post /search': () => header });
    stubApi.setRoutes({ 'get /report/{vin}': () => header });
    await openScanner();

    scanBarcode(GM_LABEL);
    await pressButton('Decode');

    expect(await screen.findByText('Code R-513')).toBeOnTheScreen();
  });
});
