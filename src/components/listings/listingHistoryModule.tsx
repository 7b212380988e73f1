import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/format';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { ListingSummary } from './ListingSummary';

function ListingHistoryCard({ listings }: ModuleCardProps<'listings'>): ReactElement {
  const [latestListing, ...otherListings] = listings.dealerListings;
  return (
    <>
      {latestListing && <ListingSummary listing={latestListing} />}
      {otherListings.length > 0 && (
        <Text preset="bodyBold">
          {formatCount(otherListings.length, 'other listing')} of this VIN
        </Text>
      )}
    </>
  );
}

export const listingHistoryModule = defineModule({
  title: 'Dealer listings',
  icon: Store,
  sections: ['listings'],
  Card: ListingHistoryCard,
  detailRoute: 'Listings',
});
