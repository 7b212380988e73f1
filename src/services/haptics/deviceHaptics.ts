import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

const NATIVE_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  impact: 'impactLight',
  selection: 'selection',
} as const;

export const deviceHaptics: Haptics = {
  playFeedback: feedback => trigger(NATIVE_TYPES[feedback]),
};
