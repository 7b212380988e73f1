import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { formatCount } from '../../utils/format';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { Text } from '../Text';
import { PhotoGallery } from './PhotoGallery';

function ListingPhotosCard({ listings: { photos } }: ModuleCardProps<'listings'>): ReactElement {
  if (photos.length === 0) {
    const reason = 'This VIN was listed without photos.';
    return <SectionPlaceholder state={{ status: 'unavailable', reason }} />;
  }
  return (
    <>
      <PhotoGallery photos={photos} inset={spacing.card} />
      <Text preset="bodyBold">{formatCount(photos.length, 'photo')} matched by VIN</Text>
    </>
  );
}

export const listingPhotosModule = defineModule({
  title: 'Listing photos',
  icon: Images,
  sections: ['listings'],
  Card: ListingPhotosCard,
  detailRoute: 'Listings',
});
