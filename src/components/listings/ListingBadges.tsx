import FileText from 'lucide-react-native/icons/file-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import type { Listings } from '../../services/api/generated/schema';
import { formatCount } from '../../utils/format';
import { describeProvenance } from '../../utils/market/dealerListings';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';

interface ListingBadgesProps {
  listings: Listings;
}

/** What was found for this VIN, each with its latest source and date. */
export function ListingBadges({ listings }: ListingBadgesProps): ReactElement {
  const [listing] = listings.dealerListings;
  const [report] = listings.historyReports;
  return (
    <Card>
      <IconLabel
        icon={Store}
        title={`${formatCount(listings.dealerListings.length, 'dealer listing')} found`}
        subtitle={listing && describeProvenance(listing)}
      />
      <IconLabel
        icon={FileText}
        tone={report ? 'accent' : 'neutral'}
        title={report ? 'History report found' : 'No history report found'}
        subtitle={report && describeProvenance(report)}
      />
    </Card>
  );
}
