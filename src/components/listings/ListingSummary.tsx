import type { ReactElement } from 'react';
import type { DealerListing } from '../../services/api/generated/schema';
import { formatDollars, formatInteger, formatOptional, joinDetails } from '../../utils/format';
import { describeListingStatus } from '../../utils/market/dealerListings';
import { Column } from '../Column';
import { Figure } from '../Figure';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { StatStrip } from '../StatStrip';
import { Text } from '../Text';
import { PriceHistoryChart } from './PriceHistoryChart';

interface ListingSummaryProps {
  listing: DealerListing;
}

export function ListingSummary({ listing }: ListingSummaryProps): ReactElement {
  const { price, isLive, source, city, state, totalPriceCut } = listing;
  return (
    <>
      <Column gap={6}>
        <Row wrap gap={4} justify="space-between">
          {price === null ? (
            <Text preset="sectionTitle">No price given</Text>
          ) : (
            <Figure value={formatDollars(price)} />
          )}
          <Pill label={describeListingStatus(listing)} tone={isLive ? 'success' : 'neutral'} />
        </Row>
        <Text color="foregroundMuted">
          {joinDetails([
            listing.isNew && 'Listed as new',
            source,
            [city, state].filter(Boolean).join(', '),
          ])}
        </Text>
      </Column>
      <PriceHistoryChart listing={listing} />
      <StatStrip
        stats={[
          { label: 'Days listed', value: listing.daysListed === 0 ? '<1' : listing.daysListed },
          { label: 'Miles', value: formatOptional(listing.mileage, formatInteger) },
          {
            label: 'Price cut',
            value: totalPriceCut > 0 ? formatDollars(totalPriceCut) : null,
            color: 'success',
          },
        ]}
      />
    </>
  );
}
