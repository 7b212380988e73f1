import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePhotoUrl } from '../../hooks/usePhotoUrl';
import type { Comparable, Vehicle } from '../../services/api/generated/schema';
import { formatMiles } from '../../utils/format';
import { showToast } from '../toast';
import type { VehicleImageProps } from '../vehicle/VehicleImage';

export interface ComparableProps {
  comparable: Comparable;
  /** The report's vehicle, which has the same model. */
  vehicle: Vehicle;
}

interface ComparableDisplay {
  title: string;
  distance: string;
  image: Omit<VehicleImageProps, 'style'>;
  openListing: () => void;
}

/** Returns what the row and the tile of a comparable have in common. */
export function useComparableDisplay({ comparable, vehicle }: ComparableProps): ComparableDisplay {
  const { year, trim, distanceMi, bodyType, paintHex, photoId, listingUrl } = comparable;
  const openUrl = useOpenUrl();
  return {
    title: [year, vehicle.displayModel, trim].filter(Boolean).join(' '),
    distance: `${distanceMi < 1 ? '<1 mi' : formatMiles(distanceMi)} away`,
    image: { bodyType, paintHex, photoUrl: usePhotoUrl(photoId, 'thumbnail') },
    openListing() {
      if (listingUrl === null) {
        showToast({ message: 'This listing came without a link.', isError: true });
      } else {
        openUrl(listingUrl);
      }
    },
  };
}
