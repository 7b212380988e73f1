import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PhotoImage } from './PhotoImage';

interface ZoomablePhotoProps {
  photoId: string;
  onZoomChange: (isZoomed: boolean) => void;
}

/** A photo that zooms with a pinch or a double tap. */
export function ZoomablePhoto({ photoId, onZoomChange }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== (wasZoomed ?? false)) scheduleOnRN(onZoomChange, isZoomed);
    },
  );

  return (
    <Zoomable isDoubleTapEnabled scale={scale}>
      <PhotoImage photoId={photoId} size="full" contentFit="contain" />
    </Zoomable>
  );
}
