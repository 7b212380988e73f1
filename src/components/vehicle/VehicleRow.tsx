import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { cardSurface } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { VehicleImage, type VehicleImageProps } from './VehicleImage';

const SKELETON_HEIGHT = 100;

export interface VehicleRowProps extends Omit<PressableProps, 'style' | 'children'> {
  image: Omit<VehicleImageProps, 'style'>;
  title: string;
  /** One line each. Empty lines are left out. */
  captions: string[];
  /** The bottom line, usually a figure and a status. */
  children?: ReactNode;
  /** Spans the full width at the bottom of the row. */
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
  const isNarrow = useIsNarrow();
  const details = (
    <Column gap={6} style={[styles.details, isNarrow && styles.narrowDetails]}>
      <Column gap={0}>
        {captions.filter(Boolean).map(caption => (
          <Text key={caption} preset="caption" color="foregroundMuted" numberOfLines={1}>
            {caption}
          </Text>
        ))}
      </Column>
      {children}
    </Column>
  );

  return (
    <Touchable style={styles.row} {...pressableProps}>
      <Row gap={12} style={styles.body}>
        <VehicleImage {...image} style={styles.image} />
        <Column fill gap={0} style={styles.text}>
          <Text preset="cardTitle" numberOfLines={isNarrow ? 3 : 2}>
            {title}
          </Text>
          {!isNarrow && details}
        </Column>
      </Row>
      {isNarrow && details}
      {footer}
    </Touchable>
  );
}

export function VehicleRowSkeleton(): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      <Skeleton height={SKELETON_HEIGHT} radius={radii.row} />
      <Skeleton height={SKELETON_HEIGHT} radius={radii.row} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { ...cardSurface, borderRadius: radii.row, overflow: 'hidden' },
  body: { padding: 6, paddingRight: 12 },
  // A fixed shape, because a photo that stretched with the row would be cropped through the car.
  image: {
    width: '35%',
    aspectRatio: 4 / 3,
    borderRadius: radii.tile,
    backgroundColor: colors.cardRaised,
  },
  text: { alignSelf: 'stretch', justifyContent: 'center', paddingVertical: 4 },
  details: { flexGrow: 1, justifyContent: 'space-between' },
  narrowDetails: { paddingHorizontal: 12, paddingBottom: 10 },
});
