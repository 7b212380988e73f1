import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rating } from 'react-native-ratings';
import { colors } from '../../constants/theme';
import { Text } from '../Text';

const MAX_STARS = 5;
/** A square with a star-shaped hole. The library's own is 50 pixels wide and blurs on a phone. */
const STAR_MASK = require('../../assets/images/starMask.png');

interface StarsProps {
  /** Null shows "Not rated", never zero stars. */
  stars: number | null;
  size?: number;
}

/** A read-only rating. It must sit on a `Card`, whose color fills the mask. */
export function Stars({ stars, size = 18 }: StarsProps): ReactElement {
  if (stars === null) return <Text color="foregroundMuted">Not rated</Text>;

  // `Rating` is empty on its first render, so the fixed size prevents a layout shift.
  return (
    <View
      accessible
      role="img"
      aria-label={`${stars} out of ${MAX_STARS} stars`}
      style={{ width: size * MAX_STARS, height: size }}
    >
      <Rating
        readonly
        type="custom"
        startingValue={stars}
        imageSize={size}
        ratingImage={STAR_MASK}
        ratingColor={colors.warning}
        ratingBackgroundColor={colors.outlineStrong}
        tintColor={colors.card}
      />
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <View key={index} style={[styles.edgeCover, { left: index * size - 1, width: size + 2 }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // At a fractional pixel ratio the fill shows through the antialiased edges of each mask.
  edgeCover: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
