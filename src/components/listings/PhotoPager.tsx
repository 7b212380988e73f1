import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import type { ListingPhoto } from '../../services/api/generated/schema';
import { formatDate } from '../../utils/format';
import { clamp } from '../../utils/math';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { PhotoImage } from './PhotoImage';
import { ZoomArea } from './ZoomArea';

export interface PhotoPagerProps {
  photos: ListingPhoto[];
  initialIndex: number;
  pageSize: { width: number; height: number };
  onClose: () => void;
}

/** The pages and controls of `PhotoViewer`. Paging stops while a photo is zoomed. */
export function PhotoPager({
  photos,
  initialIndex,
  pageSize,
  onClose,
}: PhotoPagerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ListingPhoto>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const { width } = pageSize;
  const lastIndex = photos.length - 1;
  const photo = photos[pageIndex];

  return (
    <>
      <ZoomArea onZoomChange={setIsZoomed}>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={item => item.photoId}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) =>
            setPageIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
          }
          renderItem={({ item }) => (
            <View style={pageSize}>
              <PhotoImage photoId={item.photoId} size="full" contentFit="contain" />
            </View>
          )}
        />
      </ZoomArea>
      <Row justify="space-between" style={[styles.controls, { top: insets.top + spacing.gap }]}>
        <Pill label={`${pageIndex + 1} of ${photos.length}`} />
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <Row style={[styles.controls, { bottom: insets.bottom + spacing.screen }]}>
        <IconButton
          icon={ChevronLeft}
          label="Previous photo"
          disabled={isZoomed || pageIndex === 0}
          onPress={() => listRef.current?.scrollToIndex({ index: pageIndex - 1 })}
        />
        <Column fill gap={0} align="center" style={styles.caption}>
          <Text preset="bodyBold" numberOfLines={1}>
            {photo?.source}
          </Text>
          <Text preset="caption" color="foregroundMuted">
            {photo && formatDate(photo.seenAt)}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label="Next photo"
          disabled={isZoomed || pageIndex >= lastIndex}
          onPress={() => listRef.current?.scrollToIndex({ index: pageIndex + 1 })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  caption: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
