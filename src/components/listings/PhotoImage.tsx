import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { usePhotoUrl } from '../../hooks/usePhotoUrl';
import type { PhotoSize } from '../../utils/market/getPhotoUrl';
import { Caption } from '../Caption';
import { Column } from '../Column';

interface PhotoImageProps {
  photoId: string;
  size: PhotoSize;
  contentFit: 'cover' | 'contain';
}

/** A listing photo that fills its parent, or a notice when it fails to load. */
export function PhotoImage({ photoId, size, contentFit }: PhotoImageProps): ReactElement {
  const url = usePhotoUrl(photoId, size);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Column fill gap={4} align="center" style={styles.failure}>
        <ImageOff size={20} color={colors.neutral} />
        <Caption align="center">Couldn't load</Caption>
      </Column>
    );
  }
  return (
    <Image
      source={url}
      contentFit={contentFit}
      transition={150}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  failure: { justifyContent: 'center' },
});
