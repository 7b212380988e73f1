import type { ReactElement } from 'react';
import { describeSearchArea, getMarketValues } from '../../utils/market/marketValues';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { EstimateNote } from '../market/EstimateNote';
import type { ModuleCardProps } from '../report/defineModule';

/** Names the mileage and the listings that the prices above it rest on. */
export function OfferBasis({ market }: Pick<ModuleCardProps<'market'>, 'market'>): ReactElement {
  return (
    <Column gap={0}>
      <EstimateNote market={market} />
      <Caption>
        {getMarketValues(market).scope === 'local'
          ? `From ${describeSearchArea(market)}`
          : 'From national listings: not enough local data'}
      </Caption>
    </Column>
  );
}
