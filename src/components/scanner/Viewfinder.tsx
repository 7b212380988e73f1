import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';

export const VIEWFINDER_CENTER = '42%';
export const VIEWFINDER_HEIGHT = 148;

const SCRIM_COLOR = applyOpacity(colors.background, 0.78);
const MASK_BORDER_WIDTH = 40;

interface ViewfinderProps {
  header: ReactNode;
  /** Fills the space under the frame. */
  children: ReactNode;
}

/** Dims the camera preview around a clear frame, through which a tap reaches the preview. */
export function Viewfinder({ header, children }: ViewfinderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={styles.upperArea}>
        <View style={[styles.scrim, { paddingTop: insets.top }]}>{header}</View>
      </View>
      <View style={styles.frameArea}>
        <View style={styles.maskClip}>
          <View style={styles.mask} />
        </View>
        <View style={styles.frame} />
      </View>
      <View
        style={[styles.scrim, styles.lowerArea, { paddingBottom: insets.bottom + spacing.gap }]}
      >
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  upperArea: {
    height: VIEWFINDER_CENTER,
    paddingBottom: VIEWFINDER_HEIGHT / 2,
    marginBottom: -VIEWFINDER_HEIGHT / 2,
    pointerEvents: 'box-none',
  },
  lowerArea: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  frameArea: { height: VIEWFINDER_HEIGHT, zIndex: 1, pointerEvents: 'none' },
  maskClip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // The inner edge of this border is the frame's rounded outline.
  mask: {
    flex: 1,
    marginVertical: -MASK_BORDER_WIDTH,
    marginHorizontal: spacing.screen - MASK_BORDER_WIDTH,
    borderWidth: MASK_BORDER_WIDTH,
    borderRadius: MASK_BORDER_WIDTH + radii.header,
    borderColor: SCRIM_COLOR,
  },
  frame: {
    flex: 1,
    marginHorizontal: spacing.screen,
    borderWidth: 3,
    borderRadius: radii.header,
    borderColor: colors.accent,
    boxShadow: `0 0 32px ${applyOpacity(colors.accent, 0.4)}`,
  },
});
