import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type Tone } from '../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { VehicleShape } from './vehicle/VehicleIllustration';
import { VehicleImage } from './vehicle/VehicleImage';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Used instead of `icon` for a list that is waiting for its first vehicle. */
  illustration?: VehicleShape;
  action?: ButtonProps;
}

/** Stands in for content that is empty, unavailable or failed. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      {icon && <IconTile icon={icon} tone={tone} size={52} />}
      {illustration && (
        <VehicleImage bodyType={illustration} paintHex={colors.brandPaint} style={styles.image} />
      )}
      <Column gap={4}>
        <Text preset="screenTitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="foregroundMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Card>
  );
}

const CARD_PADDING = 24;

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 14, padding: CARD_PADDING, overflow: 'hidden' },
  image: { alignSelf: 'stretch', height: 170, margin: -CARD_PADDING },
});
