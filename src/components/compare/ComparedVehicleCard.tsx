import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useReportInput } from '../../hooks/useReportInput';
import { useVehicleImage } from '../../hooks/useVehicleImage';
import { formatMiles, formatOptional } from '../../utils/format';
import { cardSurface } from '../Card';
import { Column } from '../Column';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { VehicleImage } from '../vehicle/VehicleImage';
import { useColumnTitle } from './useColumnTitle';

interface ComparedVehicleCardProps {
  vin: string;
  isCompact: boolean;
}

/** Heads a column of the comparison, and opens the report where its inputs are entered. */
export function ComparedVehicleCard({ vin, isCompact }: ComparedVehicleCardProps): ReactElement {
  const navigation = useNavigation();
  const title = useColumnTitle(vin);
  const image = useVehicleImage(vin);
  const [mileage] = useReportInput(vin, 'mileage');
  // The card is sticky, so on a small screen its image would cover most of the table.
  const isNarrow = useIsNarrow();

  return (
    <Touchable
      accessibilityHint="Opens the report"
      onPress={() => navigation.navigate('Report', { vin })}
      style={styles.card}
    >
      {!isNarrow && <VehicleImage {...image} style={styles.image} />}
      <Column gap={0} style={[styles.content, isCompact && styles.compactContent]}>
        <Text preset={isCompact ? 'smallBold' : 'cardTitle'} numberOfLines={3}>
          {title}
        </Text>
        <Text
          preset={isCompact ? 'small' : 'caption'}
          color={mileage === null ? 'accent' : 'foregroundMuted'}
        >
          {formatOptional(mileage, formatMiles) ?? 'Add miles'}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, flex: 1, borderRadius: radii.row, overflow: 'hidden' },
  image: { aspectRatio: 1.8 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  compactContent: { paddingHorizontal: 8 },
});
