import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { DecodeSourceNote } from './DecodeSourceNote';
import { SpecificationGrid } from './SpecificationGrid';
import { listVehicleSpecifications } from './specifications';

function SpecificationsCard({ vehicle }: ModuleCardProps): ReactElement {
  return (
    <>
      <SpecificationGrid specifications={listVehicleSpecifications(vehicle)} />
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
