import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, MAX_FONT_SCALE, radii } from '../../constants/theme';
import type { ComparisonCell } from '../../utils/compare/ranking';
import { Caption } from '../Caption';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { useColumnTitle } from './useColumnTitle';

/** "depreciation" and "$139,990" fit a third of a 320-point screen up to this text scale. */
const MAX_COMPACT_FONT_SCALE = 1.15;

interface ComparisonFigureProps {
  vin: string;
  /** Null while loading. */
  cell: ComparisonCell | null;
  isBest: boolean;
  isCompact: boolean;
}

/** The best figure has an outline too, so that the mark does not depend on color vision. */
export function ComparisonFigure({
  vin,
  cell,
  isBest,
  isCompact,
}: ComparisonFigureProps): ReactElement {
  const title = useColumnTitle(vin);
  if (!cell) {
    return (
      <View accessible aria-label={`${title}: loading`} style={styles.cell}>
        <Skeleton height={22} width="60%" />
      </View>
    );
  }

  const { text, note } = cell;
  const description = [text, note, isBest && 'best'].filter(Boolean).join(', ');
  const maxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  const plainColor = text === null ? 'foregroundMuted' : 'foreground';
  return (
    <View
      accessible
      aria-label={`${title}: ${description}`}
      style={[styles.cell, isBest && getTintStyle('success')]}
    >
      <Text
        preset={isCompact ? 'numericSmall' : 'numeric'}
        color={isBest ? 'success' : plainColor}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {text ?? '–'}
      </Text>
      {Boolean(note) && (
        <Caption align="center" maxFontSizeMultiplier={maxFontScale}>
          {note}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.card,
  },
});
