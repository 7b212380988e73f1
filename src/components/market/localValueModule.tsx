import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { getMarketValues } from '../../utils/market/marketValues';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { SparseMarketNotice } from './SparseMarketNotice';
import { ValueFigures } from './ValueFigures';

export function LocalValueCard({ market }: ModuleCardProps<'market'>): ReactElement {
  return (
    <>
      <SparseMarketNotice market={market} />
      <ValueFigures market={market} values={getMarketValues(market)} />
    </>
  );
}

export const localValueModule = defineModule({
  title: 'Local value',
  icon: MapPin,
  sections: ['market'],
  Card: LocalValueCard,
  detailRoute: 'Market',
});
