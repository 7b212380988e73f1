/** Widths in pixels that the server resizes to. */
const PHOTO_WIDTHS = { thumbnail: 640, full: 1280 };

export type PhotoSize = keyof typeof PHOTO_WIDTHS;

/** Photos come through the API, so that a dealer's host never sees the user. */
export function getPhotoUrl(apiUrl: string, photoId: string, size: PhotoSize): string {
  return `${apiUrl}/photos/${encodeURIComponent(photoId)}?width=${PHOTO_WIDTHS[size]}`;
}
