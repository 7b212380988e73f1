export type HapticFeedback = 'success' | 'warning' | 'impact' | 'selection';

export interface Haptics {
  /** Does nothing when the user has turned haptics off in the system settings. */
  playFeedback: (feedback: HapticFeedback) => void;
}
