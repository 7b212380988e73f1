import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii, type Tone } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

export interface PillProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A short status label. `Chip` is the pressable form. */
export function Pill({ label, icon: Icon, tone }: PillProps): ReactElement {
  const color = tone ?? 'foreground';
  return (
    <Row gap={5} style={[styles.pill, tone && getTintStyle(tone)]}>
      {Icon && <Icon size={13} color={colors[color]} strokeWidth={2.2} />}
      <Text preset="smallBold" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: 11,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.card,
  },
});
