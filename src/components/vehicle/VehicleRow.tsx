import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { cardSurface } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { VehicleImage, type VehicleImageProps } from './VehicleImage';

const MIN_HEIGHT = 96;

export interface VehicleRowProps extends Omit<PressableProps, 'style' | 'children'> {
  image: Omit<VehicleImageProps, 'style'>;
  title: string;
  /** One line each. Empty lines are left out. */
  captions: string[];
  /** The bottom line, usually a figure and a status. */
  children?: ReactNode;
  /** Spans the full width under the picture, which a taller row would crop. */
  footer?: ReactNode;
}

/** A list row with a vehicle's picture at the leading edge. */
export function VehicleRow({
  image,
  title,
  captions,
  children,
  footer,
  ...pressableProps
}: VehicleRowProps): ReactElement {
  return (
    <Touchable style={styles.row} {...pressableProps}>
      <Row gap={0} align="stretch" style={styles.body}>
        <VehicleImage {...image} style={styles.image} />
        <Column fill gap={8} style={styles.content}>
          <Column gap={0}>
            <Text preset="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            {captions.filter(Boolean).map(caption => (
              <Text key={caption} preset="caption" color="foregroundMuted" numberOfLines={1}>
                {caption}
              </Text>
            ))}
          </Column>
          {children}
        </Column>
      </Row>
      {footer}
    </Touchable>
  );
}

export function VehicleRowSkeleton(): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      <Skeleton height={MIN_HEIGHT} radius={radii.row} />
      <Skeleton height={MIN_HEIGHT} radius={radii.row} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { ...cardSurface, borderRadius: radii.row, overflow: 'hidden' },
  body: { minHeight: MIN_HEIGHT },
  image: { width: '35%' },
  content: { justifyContent: 'space-between', paddingHorizontal: 12, paddingVertical: 11 },
});
