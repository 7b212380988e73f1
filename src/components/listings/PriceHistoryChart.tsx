import type { ReactElement } from 'react';
import type { DealerListing } from '../../services/api/generated/schema';
import { formatDate, formatDollars } from '../../utils/format';
import { listPriceChanges } from '../../utils/market/dealerListings';
import { formatDollarTick } from '../charts/formatTick';
import { LineChart } from '../charts/LineChart';

interface PriceHistoryChartProps {
  listing: DealerListing;
}

/** The asking price until the listing was last seen. Renders nothing if it never changed. */
export function PriceHistoryChart({ listing }: PriceHistoryChartProps): ReactElement | null {
  const [first, ...laterChanges] = listPriceChanges(listing);
  const last = laterChanges.at(-1);
  if (!first || !last) return null;

  const points = [first, ...laterChanges, { seenAt: listing.seenAt, price: last.price }].map(
    ({ seenAt, price }) => ({ x: Date.parse(seenAt), y: price }),
  );
  return (
    <LineChart
      summary={`The price went from ${formatDollars(first.price)} on ${formatDate(first.seenAt)} to ${formatDollars(last.price)} on ${formatDate(last.seenAt)}.`}
      height={130}
      series={[{ points, tone: 'accent', isStepped: true }]}
      xTicks={[Date.parse(first.seenAt), Date.parse(listing.seenAt)]}
      formatX={time => formatDate(time, 'monthAndDay')}
      formatY={formatDollarTick}
    />
  );
}
