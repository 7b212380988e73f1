import type { ComponentType } from 'react';
import type { ScanReading } from '../../utils/vin/createScanConfirmer';

/** The system can prompt again after `denied`. Only Settings can change `blocked`. */
export type CameraAccess = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'unavailable';

export interface CameraCapabilities {
  hasTorch: boolean;
  maxZoom: number;
}

export type FrameListener = (readings: ScanReading[]) => void;

export interface CameraPreviewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** From 1 to `CameraCapabilities.maxZoom`. */
  zoom: number;
  onStarted: (capabilities: CameraCapabilities) => void;
  onFrame: FrameListener;
  /** Another app or the system holds the camera. The session resumes by itself afterward. */
  onInterruptionChange: (isInterrupted: boolean) => void;
  onError: () => void;
}

export interface Camera {
  /** Never prompts. Android reports an earlier refusal as `undetermined`. */
  checkAccess: () => Promise<CameraAccess>;
  requestAccess: () => Promise<CameraAccess>;
  openSettings: () => Promise<void>;
  /** Fills its parent. Requires `granted` access. */
  Preview: ComponentType<CameraPreviewProps>;
}
