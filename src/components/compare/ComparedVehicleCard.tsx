import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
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

  return (
    <Touchable
      accessibilityHint="Opens the report"
      onPress={() => navigation.navigate('Report', { vin })}
      style={styles.card}
    >
      <VehicleImage {...image} style={styles.image} />
      <Column gap={0} style={[styles.content, isCompact && styles.compactContent]}>
        <Text preset={isCompact ? 'smallBold' : 'cardTitle'} numberOfLines={2}>
          {title}
        </Text>
        <Text
          preset={isCompact ? 'footnote' : 'caption'}
          color={mileage === null ? 'accent' : 'foregroundMuted'}
          numberOfLines={1}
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
