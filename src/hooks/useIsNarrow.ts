import { useWindowDimensions } from 'react-native';

const MAX_NARROW_WIDTH = 320;

/** True on the smallest phones, and on larger ones whose text size leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_NARROW_WIDTH;
}
