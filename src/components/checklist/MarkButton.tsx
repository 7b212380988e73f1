import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const VARIANTS = {
  pass: { label: 'Pass', icon: Check, tone: 'success', feedback: 'impact' },
  problem: { label: 'Problem', icon: Flag, tone: 'error', feedback: 'warning' },
} as const;

interface MarkButtonProps {
  status: keyof typeof VARIANTS;
  itemTitle: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function MarkButton({
  status,
  itemTitle,
  isSelected,
  onToggle,
}: MarkButtonProps): ReactElement {
  const { haptics } = useServices();
  const { label, icon: Icon, tone, feedback } = VARIANTS[status];

  function toggleMark(): void {
    haptics.playFeedback(isSelected ? 'selection' : feedback);
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${itemTitle}`}
      onPress={toggleMark}
      style={[styles.button, isSelected && { backgroundColor: colors[tone] }]}
    >
      <Icon size={18} strokeWidth={2.5} color={colors[isSelected ? 'onAccent' : tone]} />
      <Text preset="bodyBold" color={isSelected ? 'onAccent' : 'foreground'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: sizes.button,
    borderRadius: radii.control,
    backgroundColor: colors.cardRaised,
  },
});
