import type { ReactElement } from 'react';
import { CameraNotice } from '../components/scanner/CameraNotice';
import { LiveScanner } from '../components/scanner/LiveScanner';
import { ScannerHeader } from '../components/scanner/ScannerHeader';
import { Screen } from '../components/Screen';
import { useCameraStatus } from '../hooks/useCameraStatus';

export function ScannerScreen(): ReactElement {
  const { status, retryAccess, reportFailure } = useCameraStatus();
  if (status === 'granted') return <LiveScanner onError={reportFailure} />;
  if (status !== 'checking') return <CameraNotice status={status} onRetry={retryAccess} />;
  return (
    <Screen>
      <ScannerHeader />
    </Screen>
  );
}
