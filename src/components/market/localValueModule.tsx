import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { getMarketValues } from '../../utils/market/marketValues';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { AssumedMileagePill } from './AssumedMileagePill';
import { SparseMarketNotice } from './SparseMarketNotice';
import { ValueFigures } from './ValueFigures';

function LocalValueCard({ market }: ModuleCardProps<'market'>): ReactElement {
  return (
    <>
      <SparseMarketNotice market={market} />
      <ValueFigures market={market} values={getMarketValues(market)} />
      <AssumedMileagePill market={market} />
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
