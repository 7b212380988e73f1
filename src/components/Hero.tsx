import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { Glow } from './Glow';
import { VehicleIllustration, type VehicleShape } from './vehicle/VehicleIllustration';

interface HeroProps {
  shape: VehicleShape;
}

/** A large illustration that takes a screen's spare height. Its glow extends behind its siblings. */
export function Hero({ shape }: HeroProps): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min(window.width - 2 * spacing.screen, window.height * 0.42, 380);
  return (
    <View style={styles.hero}>
      <View style={styles.glow}>
        <Glow />
      </View>
      <View>
        <VehicleIllustration shape={shape} color={colors.brandPaint} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', zIndex: -1 },
  glow: {
    position: 'absolute',
    // Any higher, the scroll view would cut the glow off under the status bar.
    top: -64,
    bottom: -80,
    left: -spacing.screen,
    right: -spacing.screen,
    pointerEvents: 'none',
  },
});
