import type { ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import { Pill, type PillProps } from './Pill';
import { Touchable } from './Touchable';

interface ChipProps extends PillProps, AccessibilityProps {
  onPress: () => void;
}

/** A pressable `Pill` in a full-size touch target. */
export function Chip({ label, icon, tone, ...touchableProps }: ChipProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <Pill label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
