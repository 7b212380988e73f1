import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useVehicleImage } from '../../hooks/useVehicleImage';
import { Card } from '../Card';
import { Column } from '../Column';
import type { ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { VehicleImage } from '../vehicle/VehicleImage';
import { SpecificationGrid } from './SpecificationGrid';
import { listVehicleSpecifications } from './specifications';

/** Heads the Decode screen. It draws the decoded body style, where the Report shows a photo. */
export function DecodedVehicleCard({ vehicle }: ModuleCardProps): ReactElement {
  const image = useVehicleImage(vehicle.vin);
  return (
    <Card style={styles.card}>
      <VehicleImage {...image} photoUrl={null} style={styles.image} />
      <Column accessible gap={0}>
        <Text preset="overline" color="accent">
          {vehicle.displayMake}
        </Text>
        <Text preset="headline">{vehicle.displayModel}</Text>
      </Column>
      <SpecificationGrid
        specifications={[
          ...listVehicleSpecifications(vehicle),
          { icon: Weight, label: 'Gross weight rating', value: vehicle.grossWeightClass },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, overflow: 'hidden' },
  image: { height: 150, marginHorizontal: -spacing.card },
});
