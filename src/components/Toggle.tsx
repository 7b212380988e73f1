import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors } from '../constants/theme';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch in the app's colors. */
export function Toggle({ label, ...switchProps }: ToggleProps): ReactElement {
  return (
    <Switch
      aria-label={label}
      thumbColor={colors.foreground}
      trackColor={{ false: colors.outlineStrong, true: colors.accent }}
      ios_backgroundColor={colors.outlineStrong}
      {...switchProps}
    />
  );
}
