import type { ReactElement } from 'react';
import type { Market } from '../../services/api/generated/schema';
import { describeEstimate } from '../../utils/market/marketValues';
import { Text } from '../Text';

interface EstimateNoteProps {
  market: Market;
}

export function EstimateNote({ market }: EstimateNoteProps): ReactElement {
  return (
    <Text preset="small" color={market.isMileageAssumed ? 'warning' : 'foregroundMuted'}>
      {describeEstimate(market)}
    </Text>
  );
}
