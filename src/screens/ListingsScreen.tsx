import type { ReactElement } from 'react';
import { Card } from '../components/Card';
import { DealerListingCard } from '../components/listings/DealerListingCard';
import {
  HISTORY_REPORT_CAUTION,
  HistoryReportLinks,
} from '../components/listings/HistoryReportLinks';
import { ListingBadges } from '../components/listings/ListingBadges';
import { MileageCheckCard } from '../components/listings/mileageCheckModule';
import { PhotoGallery } from '../components/listings/PhotoGallery';
import { TitleCheckLinks } from '../components/listings/TitleCheckLinks';
import { DetailScroll } from '../components/report/DetailScroll';
import { DetailSection } from '../components/report/DetailSection';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { spacing } from '../constants/theme';
import { useSectionData } from '../hooks/useSections';
import type { StackScreenProps } from '../navigation/routes';

export function ListingsScreen({ route }: StackScreenProps<'Listings'>): ReactElement {
  const { vin } = route.params;
  const listings = useSectionData(vin, 'listings');

  return (
    <VehicleScreen vin={vin} title="Listings">
      {vehicle => (
        <DetailScroll
          {...route.params}
          parts={{
            listingPhotos: (
              <DetailSection vin={vin} sections={['listings']} title="Dealer listings and photos">
                {data => (
                  <>
                    <PhotoGallery hasCover photos={data.listings.photos} inset={spacing.screen} />
                    <ListingBadges listings={data.listings} />
                  </>
                )}
              </DetailSection>
            ),
            ...(listings && {
              listingHistory: (
                <>
                  <SectionHeading title="Price timeline" />
                  {listings.dealerListings.map(listing => (
                    <DealerListingCard key={listing.id} listing={listing} />
                  ))}
                </>
              ),
            }),
            mileageCheck: (
              <>
                <SectionHeading title="Mileage check" />
                <Card>
                  <MileageCheckCard vehicle={vehicle} />
                </Card>
              </>
            ),
            historyReports: (
              <>
                <SectionHeading title="History reports" />
                {listings && (
                  <Card>
                    <HistoryReportLinks reports={listings.historyReports} />
                    {listings.historyReports.length > 0 && (
                      <Text preset="smallBold" color="warning">
                        {HISTORY_REPORT_CAUTION}
                      </Text>
                    )}
                  </Card>
                )}
                <TitleCheckLinks vin={vin} />
              </>
            ),
          }}
        />
      )}
    </VehicleScreen>
  );
}
