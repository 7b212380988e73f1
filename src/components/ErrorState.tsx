import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorCode } from '../services/api/ApiError';
import { describeError } from '../services/api/describeError';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

function getErrorAppearance(error: unknown): { icon: LucideIcon; tone: Tone } {
  return getErrorCode(error) === 'offline'
    ? { icon: WifiOff, tone: 'warning' }
    : { icon: CircleAlert, tone: 'error' };
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content whose request failed. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...getErrorAppearance(error)}
      {...describeError(error)}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}

interface ErrorBannerProps {
  error: unknown;
}

/** Explains a failed action beside the control that started it. Renders nothing without one. */
export function ErrorBanner({ error }: ErrorBannerProps): ReactElement | null {
  useAnnouncement(error ? describeError(error).title : null);
  return error ? <Banner {...getErrorAppearance(error)} {...describeError(error)} /> : null;
}
