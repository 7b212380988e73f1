import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii } from '../../constants/theme';
import { Column } from '../Column';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ConfigurationOptionProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ConfigurationOption({
  title,
  subtitle,
  isSelected,
  onPress,
}: ConfigurationOptionProps): ReactElement {
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && getTintStyle('accent')]}
    >
      <Column fill gap={0}>
        <Text preset="bodyBold">{title}</Text>
        <Text preset="small" color="foregroundMuted">
          {subtitle}
        </Text>
      </Column>
      <Icon size={20} color={isSelected ? colors.accent : colors.neutral} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.cardRaised,
  },
});
