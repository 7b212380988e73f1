import { unlink } from '@dr.pogodin/react-native-fs';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { extractTextFromImage } from 'expo-text-extractor';
import { check, request } from 'react-native-permissions';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { CameraPreviewProps } from '../Camera';
import { deviceCamera } from '../deviceCamera';
import { useBarcodeOutput as useAndroidBarcodeOutput } from '../useBarcodeOutput.android';

const STILL_PATH = '/cache/scanner-still.jpg';

const mockDevice = { position: 'back', hasTorch: true, maxZoom: 6 };
const mockController = { setTorchMode: jest.fn(), setZoom: jest.fn() };
const uprightImage = { saveToFileAsync: jest.fn(), dispose: jest.fn() };
const image = {
  width: 3000,
  height: 4000,
  resizeAsync: jest.fn(async () => uprightImage),
  dispose: jest.fn(),
};
const photo = { toImageAsync: async () => image, dispose: jest.fn() };
const mockPhotoOutput = { capturePhoto: jest.fn(async () => photo) };

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(),
}));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn(async () => ['A', 'B']) }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { createDeviceFactory: async () => ({ cameraDevices: [mockDevice] }) },
  CommonResolutions: {},
  useCameraDevice: () => mockDevice,
  usePhotoOutput: () => mockPhotoOutput,
  useObjectOutput: jest.fn(),
  isScannedCode: (scannedObject: object) => 'value' in scannedObject,
  Camera({ ref }: { ref: { current: unknown } }) {
    const { View } = require('react-native');
    ref.current = { controller: mockController };
    return <View testID="camera" />;
  },
}));

const props: CameraPreviewProps = {
  isActive: true,
  isTorchOn: true,
  zoom: 2,
  onStarted: jest.fn(),
  onFrame: jest.fn(),
  onInterruptionChange: jest.fn(),
  onError: jest.fn(),
};

function startPreview() {
  render(<deviceCamera.Preview {...props} />);
  fireEvent(screen.getByTestId('camera'), 'started');
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockDevice.position = 'back';
});

describe('access', () => {
  test('is undetermined while the permission can be requested', async () => {
    jest.mocked(check).mockResolvedValueOnce('denied');

    expect(await deviceCamera.checkAccess()).toBe('undetermined');
  });

  test('is denied after a refused prompt', async () => {
    jest.mocked(request).mockResolvedValueOnce('denied');

    expect(await deviceCamera.requestAccess()).toBe('denied');
  });

  test('is unavailable without a back camera', async () => {
    mockDevice.position = 'front';

    expect(await deviceCamera.checkAccess()).toBe('unavailable');
  });
});

describe('torch and zoom', () => {
  test('are not set before the session starts', () => {
    render(<deviceCamera.Preview {...props} />);

    expect(mockController.setTorchMode).not.toHaveBeenCalled();
  });

  test('are set once the session starts', () => {
    startPreview();

    expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
    expect(mockController.setZoom).toHaveBeenCalledWith(2);
  });
});

describe('barcodes', () => {
  const EXPECTED_READINGS = [
    { kind: 'code39', content: 'A' },
    { kind: 'checksummedBarcode', content: 'B' },
  ];

  test('iOS distinguishes Code 39 from checksummed formats', () => {
    startPreview();

    (useObjectOutput as jest.Mock).mock.lastCall[0].onObjectsScanned([
      { type: 'code-39', value: 'A' },
      { type: 'qr', value: 'B' },
    ]);

    expect(props.onFrame).toHaveBeenCalledWith(EXPECTED_READINGS);
  });

  test('Android distinguishes Code 39 from checksummed formats', () => {
    renderHook(() => useAndroidBarcodeOutput(props.onFrame));

    (useBarcodeScannerOutput as jest.Mock).mock.lastCall[0].onBarcodeScanned([
      { format: 'code-39', rawValue: 'A' },
      { format: 'qr-code', rawValue: 'B' },
    ]);

    expect(props.onFrame).toHaveBeenCalledWith(EXPECTED_READINGS);
  });
});

describe('text recognition', () => {
  test('reports the lines of the redrawn still', async () => {
    startPreview();
    await advanceTime(1200);

    expect(image.resizeAsync).toHaveBeenCalledWith(1440, 1920);
    expect(uprightImage.saveToFileAsync).toHaveBeenCalledWith(STILL_PATH, 'jpg', 90);
    expect(props.onFrame).toHaveBeenCalledWith([{ kind: 'text', content: 'A\nB' }]);
  });

  test('deletes the still and releases its buffers when recognition throws', async () => {
    jest.mocked(extractTextFromImage).mockRejectedValueOnce(new Error('recognition failed'));
    startPreview();
    await advanceTime(1200);

    expect(unlink).toHaveBeenCalledWith(STILL_PATH);
    for (const { dispose } of [photo, image, uprightImage]) expect(dispose).toHaveBeenCalled();
  });

  test('deletes the still and stops when the preview unmounts during a capture', async () => {
    mockPhotoOutput.capturePhoto.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(() => resolve(photo), 100)),
    );
    startPreview();
    await advanceTime(1200);

    screen.unmount();
    await advanceTime(5000);

    expect(unlink).toHaveBeenCalledTimes(1);
    expect(props.onFrame).not.toHaveBeenCalled();
  });

  test('keeps the source bitmap until the still is saved', async () => {
    startPreview();
    await advanceTime(1200);

    const [saveOrder] = uprightImage.saveToFileAsync.mock.invocationCallOrder;
    expect(image.dispose.mock.invocationCallOrder[0]).toBeGreaterThan(saveOrder);
  });

  test('continues after a failed capture', async () => {
    mockPhotoOutput.capturePhoto.mockRejectedValueOnce(new Error('capture failed'));
    startPreview();
    await advanceTime(1700);

    expect(props.onFrame).toHaveBeenLastCalledWith([{ kind: 'text', content: 'A\nB' }]);
  });

  test('takes no still while inactive', async () => {
    startPreview();
    screen.rerender(<deviceCamera.Preview {...props} isActive={false} />);
    await advanceTime(5000);

    expect(mockPhotoOutput.capturePhoto).not.toHaveBeenCalled();
  });
});
