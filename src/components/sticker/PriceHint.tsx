import type { ReactElement } from 'react';
import { useSections } from '../../hooks/useSections';
import { formatDollars } from '../../utils/format';
import { describeEstimate, getMarketValues } from '../../utils/market/marketValues';
import { Column } from '../Column';
import { SourceNote } from '../report/SourceNote';
import { Text } from '../Text';

const SCOPE_LABELS = { local: 'near you', national: 'nationwide' };

interface PriceHintProps {
  vin: string;
}

/** Helps the seller to set a price. Renders nothing without a market value. */
export function PriceHint({ vin }: PriceHintProps): ReactElement | null {
  const state = useSections(vin, ['market']);
  if (state.status !== 'available') return null;

  const { market } = state.data;
  const { scope, privateSale } = getMarketValues(market);
  return (
    <Column gap={2}>
      <Text color="foregroundMuted">
        Private sales {SCOPE_LABELS[scope]}: about {formatDollars(privateSale)}.
      </Text>
      <Text preset="footnote" color="foregroundMuted">
        {describeEstimate(market)}
      </Text>
      <SourceNote credits={state.credits} outdatedParameters={state.outdatedParameters} />
    </Column>
  );
}
