import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { CameraAccess } from '../services/camera/Camera';
import { useIsForeground } from './useIsForeground';

export type CameraStatus = CameraAccess | 'checking' | 'failed';

interface CameraStatusControls {
  status: CameraStatus;
  /** Checks access again, and prompts for it where the system still allows a prompt. */
  retryAccess: () => void;
  reportFailure: () => void;
}

/** Prompts for camera access once, and checks it again whenever the app returns from Settings. */
export function useCameraStatus(): CameraStatusControls {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<CameraStatus>('checking');
  // The system prompt itself moves the app out of the foreground and back.
  const hasPrompted = useRef(false);

  function reportFailure(): void {
    setStatus('failed');
  }

  async function updateAccess(): Promise<void> {
    const access = await camera.checkAccess();
    if (access !== 'undetermined') return setStatus(access);
    if (hasPrompted.current) return;
    hasPrompted.current = true;
    setStatus(access);
    setStatus(await camera.requestAccess());
  }

  function retryAccess(): void {
    hasPrompted.current = false;
    updateAccess().catch(reportFailure);
  }

  const handleForeground = useEffectEvent(() => updateAccess().catch(reportFailure));
  useEffect(() => {
    if (isForeground) void handleForeground();
  }, [isForeground]);

  return { status, retryAccess, reportFailure };
}
