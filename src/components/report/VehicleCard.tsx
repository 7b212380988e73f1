import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useVehicleImage } from '../../hooks/useVehicleImage';
import type { Vehicle } from '../../services/api/generated/schema';
import { joinDetails } from '../../utils/format';
import { formatMakeAndModel } from '../../utils/vehicleNames';
import { cardSurface } from '../Card';
import { Column } from '../Column';
import { Text } from '../Text';
import { VehicleImage } from '../vehicle/VehicleImage';
import { HighlightChips } from './HighlightChips';

interface VehicleCardProps {
  vehicle: Vehicle;
}

/** The picture and name at the top of the Report. */
export function VehicleCard({ vehicle }: VehicleCardProps): ReactElement {
  const image = useVehicleImage(vehicle.vin, 'full');
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.card}>
      <View>
        <VehicleImage {...image} style={image.photoUrl ? styles.photo : styles.illustration} />
        {Boolean(image.photoUrl) && (
          <LinearGradient
            colors={[applyOpacity(colors.card, 0), colors.card]}
            locations={[0, 0.85]}
            style={styles.fade}
          />
        )}
      </View>
      <Column gap={1} style={styles.content}>
        <Text preset="overline" color="accent">
          {joinDetails([vehicle.year, vehicle.displayTrim])}
        </Text>
        <Text role="heading" preset="sectionTitle" style={styles.name}>
          {formatMakeAndModel(vehicle)}
        </Text>
        <Text preset="caption" color="foregroundMuted">
          {joinDetails([vehicle.engine, vehicle.drivetrain, vehicle.bodyStyle])}
        </Text>
        {/* A wider screen has room for the VIN in its header. */}
        {isNarrow && (
          <Text selectable preset="caption" color="foregroundMuted">
            {vehicle.vin}
          </Text>
        )}
        <ErrorBoundary fallback={null}>
          <HighlightChips vin={vehicle.vin} />
        </ErrorBoundary>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, borderRadius: radii.header, overflow: 'hidden' },
  illustration: { aspectRatio: 2.1 },
  photo: { aspectRatio: 1.85 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '34%' },
  content: { marginTop: -22, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  name: { fontSize: 26, lineHeight: 32 },
});
