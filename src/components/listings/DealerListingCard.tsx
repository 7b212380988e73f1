import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { DealerListing } from '../../services/api/generated/schema';
import { formatDate, formatDollars } from '../../utils/format';
import { listPriceChanges, type PriceChange } from '../../utils/market/dealerListings';
import { formatDollarChange } from '../../utils/market/marketValues';
import { Button } from '../Button';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { SourceNote } from '../report/SourceNote';
import { Row } from '../Row';
import { Text } from '../Text';
import { ListingSummary } from './ListingSummary';

function PriceChangeRow({ seenAt, price, change }: PriceChange): ReactElement {
  return (
    <Row accessible wrap rowGap={0} justify="space-between">
      <Caption>{formatDate(seenAt)}</Caption>
      <Row>
        {change !== null && (
          <Text preset="caption" color={change < 0 ? 'success' : 'foregroundMuted'}>
            {formatDollarChange(change)}
          </Text>
        )}
        <Text preset="numericSmall">{formatDollars(price)}</Text>
      </Row>
    </Row>
  );
}

interface DealerListingCardProps {
  listing: DealerListing;
}

/** One dealer's listing with its price timeline, newest first. */
export function DealerListingCard({ listing }: DealerListingCardProps): ReactElement {
  const { url, source, seenAt } = listing;
  const openUrl = useOpenUrl();
  return (
    <Card>
      <ListingSummary listing={listing} />
      {listPriceChanges(listing)
        .reverse()
        .map(priceChange => (
          <PriceChangeRow key={priceChange.seenAt} {...priceChange} />
        ))}
      {url !== null && (
        <Button
          isCompact
          variant="secondary"
          icon={ExternalLink}
          label="Open listing"
          onPress={() => openUrl(url)}
        />
      )}
      <SourceNote credits={[{ source, asOf: seenAt }]} />
    </Card>
  );
}
