import { useServices } from '../context/ServicesContext';
import { getPhotoUrl, type PhotoSize } from '../utils/market/getPhotoUrl';

/** Returns the URL of a listing photo, or null when `photoId` is null. */
export function usePhotoUrl(photoId: string | null, size: PhotoSize): string | null {
  const { apiUrl } = useServices();
  return photoId === null ? null : getPhotoUrl(apiUrl, photoId, size);
}
