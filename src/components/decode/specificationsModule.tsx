import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Award from 'lucide-react-native/icons/award';
import Calendar from 'lucide-react-native/icons/calendar';
import CarFront from 'lucide-react-native/icons/car-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ListTree from 'lucide-react-native/icons/list-tree';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { formatDollars } from '../../utils/format';
import { Column } from '../Column';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';
import { DecodeSourceNote } from './DecodeSourceNote';

interface SpecificationTileProps {
  icon: LucideIcon;
  label: string;
  value: string | number | null;
}

function SpecificationTile({
  icon: Icon,
  label,
  value,
}: SpecificationTileProps): ReactElement | null {
  if (value === null) return null;
  return (
    <Row accessible style={styles.tile}>
      <Icon size={18} color={colors.neutral} />
      <Column fill gap={0}>
        <Text preset="small" color="foregroundMuted">
          {label}
        </Text>
        <Text preset="cardTitle">{value}</Text>
      </Column>
    </Row>
  );
}

function SpecificationsCard({ vehicle }: ModuleCardProps): ReactElement {
  const basePrice = vehicle.msrp === null ? null : formatDollars(vehicle.msrp);
  return (
    <>
      <Row wrap gap={8} align="stretch">
        <SpecificationTile icon={Calendar} label="Model year" value={vehicle.year} />
        <SpecificationTile icon={Award} label="Trim" value={vehicle.displayTrim} />
        <SpecificationTile icon={CarFront} label="Body" value={vehicle.bodyStyle} />
        <SpecificationTile icon={DoorOpen} label="Doors" value={vehicle.doorCount} />
        <SpecificationTile icon={Armchair} label="Seats" value={vehicle.seatCount} />
        <SpecificationTile icon={Tag} label="Price new" value={basePrice} />
      </Row>
      <DecodeSourceNote vin={vehicle.vin} />
    </>
  );
}

export const specificationsModule = defineModule({
  title: 'Specifications',
  icon: ListTree,
  sections: [],
  Card: SpecificationsCard,
  detailRoute: 'Decode',
});

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.control,
    backgroundColor: colors.cardRaised,
  },
});
