import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../src/components/toast';
import type { Camera, CameraAccess, CameraPreviewProps } from '../src/services/camera/Camera';
import { devSettings } from './devSettings';

/** Starts or fails as `devSettings.isCameraFailing` says. Tests call its `onFrame` prop. */
export function FakeCameraPreview({ onStarted, onError }: CameraPreviewProps): null {
  const isFailing = useStore(devSettings, settings => settings.isCameraFailing);
  const reportStatus = useEffectEvent(() =>
    isFailing ? onError() : onStarted({ hasTorch: true, maxZoom: 8 }),
  );
  useEffect(() => reportStatus(), [isFailing]);
  return null;
}

/** Stands in for the system prompt, which the next change of `cameraAccess` answers. */
function waitForAccessChange(): Promise<CameraAccess> {
  return new Promise(resolve => {
    const unsubscribe = devSettings.subscribe(({ cameraAccess }) => {
      if (cameraAccess === 'undetermined') return;
      unsubscribe();
      resolve(cameraAccess);
    });
  });
}

export function createFakeCamera(): Camera {
  return {
    checkAccess: async () => devSettings.getState().cameraAccess,
    async requestAccess() {
      const { cameraAccess } = devSettings.getState();
      return cameraAccess === 'undetermined' ? waitForAccessChange() : cameraAccess;
    },
    openSettings: async () =>
      showToast({ message: 'Grant camera access in the dev panel, then open the scanner again.' }),
    Preview: FakeCameraPreview,
  };
}
