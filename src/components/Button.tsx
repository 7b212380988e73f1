import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, getTintStyle, radii, sizes } from '../constants/theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onAccent', surface: { backgroundColor: colors.accent } },
  secondary: {
    color: 'foreground',
    surface: {
      backgroundColor: colors.cardRaised,
      borderColor: colors.outlineStrong,
      borderWidth: 1,
    },
  },
  destructive: { color: 'error', surface: { ...getTintStyle('error'), borderWidth: 1 } },
  plain: { color: 'accent', surface: { minHeight: sizes.touchTarget, paddingHorizontal: 4 } },
} satisfies Record<string, { color: ColorName; surface: ViewStyle }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Uses the minimum touch height, for a button inside a card or a field. */
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { color, surface } = VARIANTS[variant];
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isNarrow && styles.narrow,
        surface,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && Icon && <Icon size={17} color={colors[color]} strokeWidth={2.2} />}
      <Text preset={variant === 'plain' ? 'bodyBold' : 'cardTitle'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  narrow: { paddingHorizontal: 10 },
  compact: { minHeight: sizes.touchTarget, borderRadius: 14 },
});
