import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import type { Market } from '../../services/api/generated/schema';
import { formatMiles } from '../../utils/format';
import { Pill } from '../Pill';
import { Row } from '../Row';

interface AssumedMileagePillProps {
  market: Market;
}

/** Renders nothing when `market` was computed for the user's own mileage. */
export function AssumedMileagePill({ market }: AssumedMileagePillProps): ReactElement | null {
  if (!market.isMileageAssumed) return null;
  return (
    <Row>
      <Pill icon={Route} tone="warning" label={`Assumes ${formatMiles(market.mileage)}`} />
    </Row>
  );
}
