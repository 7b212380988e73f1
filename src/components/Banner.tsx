import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii, type Tone } from '../constants/theme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Banner({ icon: Icon, tone, title, message, children }: BannerProps): ReactElement {
  return (
    <Column role="alert" aria-live="polite" gap={6} style={[styles.banner, getTintStyle(tone)]}>
      <Row>
        <Icon size={17} color={colors[tone]} />
        <Text fill preset="bodyBold" color={tone}>
          {title}
        </Text>
      </Row>
      {message !== undefined && <Text>{message}</Text>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 11, borderRadius: radii.control },
});
