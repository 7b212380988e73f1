import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request } from 'react-native-permissions';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from './Camera';
import { DeviceCameraPreview } from './DeviceCameraPreview';

const PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const ACCESS_BY_STATUS = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'unavailable',
} as const;

export const deviceCamera: Camera = {
  async checkAccess() {
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    if (!cameraDevices.some(device => device.position === 'back')) return 'unavailable';
    const status = await check(PERMISSION);
    // From `check`, `denied` means only that the permission can be requested.
    return status === 'denied' ? 'undetermined' : ACCESS_BY_STATUS[status];
  },
  requestAccess: async () => ACCESS_BY_STATUS[await request(PERMISSION)],
  openSettings: () => openSettings('application'),
  Preview: DeviceCameraPreview,
};
