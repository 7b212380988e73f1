import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { ListingPhoto } from '../../services/api/generated/schema';
import { formatCount } from '../../utils/format';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const THUMBNAIL_GAP = 8;

interface PhotoGalleryProps {
  photos: ListingPhoto[];
  /** The parent's horizontal padding, which the thumbnails scroll through. */
  inset: number;
  /** Shows the first photo at full width above the others. */
  hasCover?: boolean;
}

/** Thumbnails that open the full-screen viewer. A listing can have dozens, so they are virtualized. */
export function PhotoGallery({ photos, inset, hasCover }: PhotoGalleryProps): ReactElement {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const cover = hasCover || photos.length === 1 ? photos[0] : undefined;
  const firstIndex = cover ? 1 : 0;

  return (
    <>
      {cover && (
        <Touchable
          aria-label={`Photo 1 of ${photos.length}`}
          onPress={() => setViewerIndex(0)}
          style={styles.cover}
        >
          <PhotoImage key={cover.photoId} photoId={cover.photoId} size="full" contentFit="cover" />
          <View style={styles.count}>
            <Pill icon={Images} label={formatCount(photos.length, 'photo')} />
          </View>
        </Touchable>
      )}
      {photos.length > firstIndex && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos.slice(firstIndex)}
          keyExtractor={photo => photo.photoId}
          initialNumToRender={4}
          windowSize={3}
          style={{ marginHorizontal: -inset }}
          contentContainerStyle={{ paddingLeft: inset, paddingRight: inset - THUMBNAIL_GAP }}
          renderItem={({ item, index }) => (
            <Touchable
              aria-label={`Photo ${firstIndex + index + 1} of ${photos.length}`}
              onPress={() => setViewerIndex(firstIndex + index)}
              style={[styles.thumbnail, cover && styles.smallThumbnail]}
            >
              <PhotoImage photoId={item.photoId} size="thumbnail" contentFit="cover" />
            </Touchable>
          )}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 1.5,
    borderRadius: radii.card,
    backgroundColor: colors.cardRaised,
    overflow: 'hidden',
  },
  count: { position: 'absolute', right: 12, bottom: 12 },
  thumbnail: {
    width: 204,
    height: 136,
    marginRight: THUMBNAIL_GAP,
    borderRadius: radii.control,
    backgroundColor: colors.cardRaised,
    overflow: 'hidden',
  },
  smallThumbnail: { width: 126, height: 84 },
});
