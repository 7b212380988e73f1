import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement, ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ZoomAreaProps {
  children: ReactNode;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms `children` with a pinch or a double tap. */
export function ZoomArea({ children, onZoomChange }: ZoomAreaProps): ReactElement {
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== (wasZoomed ?? false)) scheduleOnRN(onZoomChange, isZoomed);
    },
  );

  return (
    <Zoomable isDoubleTapEnabled scale={scale}>
      {children}
    </Zoomable>
  );
}
