import { Image } from 'expo-image';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { BodyType } from '../../services/api/generated/schema';
import { Glow } from '../Glow';
import { VehicleIllustration } from './VehicleIllustration';

const ILLUSTRATION_WIDTH_SHARE = 0.9;

interface BodyDrawingProps {
  bodyType: BodyType;
  color: string;
  width: number;
}

function BodyDrawing({ bodyType, color, width }: BodyDrawingProps): ReactElement {
  if (bodyType === 'motorcycle' || bodyType === 'other') {
    const Icon = bodyType === 'motorcycle' ? Motorbike : Truck;
    return <Icon size={width * 0.36} color={colors.neutral} strokeWidth={1.1} />;
  }
  return <VehicleIllustration shape={bodyType} color={color} width={width} />;
}

export interface VehicleImageProps {
  /** Null draws the background alone. */
  bodyType: BodyType | null;
  paintHex?: string | null;
  photoUrl?: string | null;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A vehicle's photo, or its body type's illustration until and unless a photo loads. */
export function VehicleImage({
  bodyType,
  paintHex,
  photoUrl,
  style,
}: VehicleImageProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const [loadedUrl, setLoadedUrl] = useState('');

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.frame, style]}>
      <Glow />
      {bodyType !== null && width > 0 && loadedUrl !== photoUrl && (
        <View>
          <BodyDrawing
            bodyType={bodyType}
            color={paintHex ?? colors.defaultPaint}
            width={width * ILLUSTRATION_WIDTH_SHARE}
          />
        </View>
      )}
      {typeof photoUrl === 'string' && (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          transition={150}
          onLoad={() => setLoadedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
