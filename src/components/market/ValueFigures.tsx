import type { ReactElement } from 'react';
import type { Market } from '../../services/api/generated/schema';
import { formatDollars } from '../../utils/format';
import { formatDollarRange, type MarketValues } from '../../utils/market/marketValues';
import { Column } from '../Column';
import { Figure } from '../Figure';
import { Row } from '../Row';
import { StatStrip } from '../StatStrip';
import { Text } from '../Text';
import { EstimateNote } from './EstimateNote';

interface ValueFiguresProps {
  market: Market;
  values: MarketValues;
}

/** The retail value with its range, above the values that a seller could expect. */
export function ValueFigures({ market, values }: ValueFiguresProps): ReactElement {
  const isLocal = values.scope === 'local';
  return (
    <>
      <Row wrap gap={4} justify="space-between">
        <Figure
          label={isLocal ? 'Dealer retail' : 'National retail'}
          value={formatDollars(values.retail)}
        />
        <Column accessible gap={0} align="flex-end">
          <Text preset="caption" color="foregroundMuted">
            Likely range
          </Text>
          <Text preset="caption">{formatDollarRange(values.low, values.high)}</Text>
        </Column>
      </Row>
      <StatStrip
        stats={[
          { label: 'Trade-in', value: formatDollars(values.tradeIn) },
          { label: 'Private sale', value: formatDollars(values.privateSale) },
          { label: 'National', value: isLocal ? formatDollars(market.nationalValue) : null },
        ]}
      />
      <EstimateNote market={market} />
    </>
  );
}
