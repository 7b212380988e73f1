import type { ReactElement } from 'react';
import { formatDollars } from '../../utils/format';
import { Text } from '../Text';

interface PriceDifferenceProps {
  /** A listing's price minus its own estimated value, in dollars. */
  amount: number;
}

export function PriceDifference({ amount }: PriceDifferenceProps): ReactElement {
  const direction = amount < 0 ? 'under' : 'over';
  return (
    <Text preset="caption" color={amount < 0 ? 'success' : 'foregroundMuted'}>
      {amount === 0 ? 'At value' : `${formatDollars(Math.abs(amount))} ${direction}`}
    </Text>
  );
}
