import Globe from 'lucide-react-native/icons/globe';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { formatDollars } from '../../utils/format';
import { getNationalValues } from '../../utils/market/marketValues';
import { Pill } from '../Pill';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { AssumedMileagePill } from './AssumedMileagePill';
import { ValueFigures } from './ValueFigures';

function NationalValueCard({ market }: ModuleCardProps<'market'>): ReactElement {
  const { localMarket } = market.valueSteps;
  const hasLocalDifference = localMarket !== null && localMarket !== 0;
  return (
    <>
      <ValueFigures market={market} values={getNationalValues(market)} />
      {(hasLocalDifference || market.isMileageAssumed) && (
        <Row wrap gap={6}>
          <AssumedMileagePill market={market} />
          {hasLocalDifference && (
            <Pill
              icon={localMarket < 0 ? TrendingDown : TrendingUp}
              label={`${formatDollars(Math.abs(localMarket))} ${localMarket < 0 ? 'lower' : 'higher'} near you`}
            />
          )}
        </Row>
      )}
    </>
  );
}

export const nationalValueModule = defineModule({
  title: 'National value',
  icon: Globe,
  sections: ['market'],
  Card: NationalValueCard,
  detailRoute: 'Market',
});
