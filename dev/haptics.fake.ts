import type { Haptics } from '../src/services/haptics/Haptics';

/** Plays nothing. Tests spy on `playFeedback`. */
export function createFakeHaptics(): Haptics {
  return { playFeedback: () => {} };
}
