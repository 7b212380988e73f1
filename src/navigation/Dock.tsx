import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { applyOpacity, colors, radii, sizes, spacing } from '../constants/theme';

/** The dock has a fixed height, which larger labels would overflow. */
const MAX_LABEL_SCALE = 1.3;

/** The floating tab bar and scan button. */
export function Dock({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.gap) }]}>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const focused = index === state.index;
          const color = focused ? 'accent' : 'neutral';
          const options = descriptors[route.key]?.options;
          const badge = options?.tabBarBadge;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={badge === undefined ? undefined : `${route.name}, ${badge} updated`}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({ focused, color: colors[color], size: 20 })}
              <Text preset="smallBold" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {route.name}
              </Text>
              {badge !== undefined && (
                <View style={styles.badge}>
                  <Text preset="smallBold" color="onAccent" align="center">
                    {badge}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <Touchable aria-label="Scan a VIN" onPress={() => navigation.navigate('Scanner')}>
        <LinearGradient colors={[colors.accent, colors.accentDark]} style={styles.scanButton}>
          <ScanLine size={25} color={colors.onAccent} strokeWidth={2.4} />
        </LinearGradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingTop: 24,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    minWidth: 17,
    marginLeft: 4,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
  },
  scanButton: {
    width: sizes.dock,
    height: sizes.dock,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.dock / 2,
    boxShadow: `0 6px 22px ${applyOpacity(colors.accent, 0.35)}`,
  },
});
