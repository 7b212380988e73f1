import Barcode from 'lucide-react-native/icons/barcode';
import type { ReactElement } from 'react';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { DecodeSourceNote } from './DecodeSourceNote';
import { VinSegments } from './VinSegments';

function VinBreakdownCard({ vehicle }: ModuleCardProps): ReactElement {
  return (
    <>
      <VinSegments vehicle={vehicle} />
      <DecodeSourceNote vin={vehicle.vin} />
    </>
  );
}

export const vinBreakdownModule = defineModule({
  title: 'VIN and origin',
  icon: Barcode,
  sections: [],
  Card: VinBreakdownCard,
  detailRoute: 'Decode',
});
