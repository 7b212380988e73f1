import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../constants/theme';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export interface IconLabelProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** An icon tile with a title and a subtitle beside it. */
export function IconLabel({ icon, title, subtitle, tone, trailing }: IconLabelProps): ReactElement {
  return (
    <Row gap={12}>
      <IconTile icon={icon} tone={tone} size={34} />
      <Column fill gap={0}>
        <Text preset="bodyBold">{title}</Text>
        {subtitle !== undefined && (
          <Text preset="small" color="foregroundMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
