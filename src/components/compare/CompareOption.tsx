import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useVehicleImage } from '../../hooks/useVehicleImage';
import { RadioRow, type RadioRowProps } from '../RadioRow';
import { VehicleImage } from '../vehicle/VehicleImage';

interface CompareOptionProps extends RadioRowProps {
  vin: string;
}

export function CompareOption({ vin, ...rowProps }: CompareOptionProps): ReactElement {
  const image = useVehicleImage(vin);
  const isNarrow = useIsNarrow();
  return (
    <RadioRow
      role="checkbox"
      caption={vin}
      leading={!isNarrow && <VehicleImage {...image} style={styles.image} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 68, height: 48, borderRadius: radii.tile, overflow: 'hidden' },
});
