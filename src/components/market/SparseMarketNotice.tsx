import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { Market } from '../../services/api/generated/schema';
import { describeSearchArea } from '../../utils/market/marketValues';
import { IconLabel } from '../IconLabel';

interface SparseMarketNoticeProps {
  market: Market;
}

/** Explains why national values are shown. Renders nothing when `market` has local values. */
export function SparseMarketNotice({ market }: SparseMarketNoticeProps): ReactElement | null {
  if (market.retailValue !== null) return null;
  return (
    <IconLabel
      icon={MapPinOff}
      tone="warning"
      title="Not enough local data"
      subtitle={`${describeSearchArea(market)}, so we show national values.`}
    />
  );
}
