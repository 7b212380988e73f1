import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii, spacing } from '../../constants/theme';
import type { TierOffer } from '../../services/billing/Billing';
import { cardSurface } from '../Card';
import { Column } from '../Column';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatRenewalPrice, TIER_NAMES } from './tierCopy';

export const TIER_OPTION_HEIGHT = 70;

interface TierOptionProps {
  tier: TierOffer;
  caption: string;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function TierOption({
  tier,
  caption,
  isSelected,
  disabled,
  onPress,
}: TierOptionProps): ReactElement {
  const Icon = isSelected ? CircleCheck : Circle;
  const name = TIER_NAMES[tier.tierId];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${formatRenewalPrice(tier)}, ${caption}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon size={22} color={isSelected ? colors.accent : colors.foregroundMuted} />
      <Column fill gap={0}>
        <Text preset="cardTitle">{name}</Text>
        <Text preset="small" color="foregroundMuted">
          {caption}
        </Text>
      </Column>
      <Text preset="numeric">{tier.displayPrice}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TIER_OPTION_HEIGHT,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  selected: { ...getTintStyle('accent'), borderColor: colors.accent },
});
