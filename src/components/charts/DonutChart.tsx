import type { ReactElement } from 'react';
import { arc, pie, type PieArcDatum } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, colors } from '../../constants/theme';
import { sumValues } from '../../utils/math';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const RADIUS = 44;
const DIAMETER = RADIUS * 2;

interface DonutSlice {
  label: string;
  count: number;
  tone: ColorName;
}

const layOutSlices = pie<DonutSlice>()
  .sort(null)
  .padAngle(0.08)
  .value(slice => slice.count);
const getSlicePath = arc<PieArcDatum<DonutSlice>>()
  .innerRadius(RADIUS - 9)
  .outerRadius(RADIUS)
  .cornerRadius(4);

interface DonutChartProps {
  slices: DonutSlice[];
}

/** A ring around the total, with a legend that states each count. */
export function DonutChart({ slices }: DonutChartProps): ReactElement {
  const filledSlices = slices.filter(slice => slice.count > 0);
  return (
    <Row gap={18}>
      <View aria-hidden style={styles.ring}>
        <Svg
          width={DIAMETER}
          height={DIAMETER}
          viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}
          style={StyleSheet.absoluteFill}
        >
          {layOutSlices(filledSlices).map(slice => (
            <Path
              key={slice.data.label}
              d={getSlicePath(slice) ?? ''}
              fill={colors[slice.data.tone]}
            />
          ))}
        </Svg>
        <Text preset="numericLarge" maxFontSizeMultiplier={1}>
          {sumValues(slices.map(slice => slice.count))}
        </Text>
      </View>
      <Column fill gap={6}>
        {filledSlices.map(({ label, count, tone }) => (
          <Row key={label} accessible gap={8}>
            <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
            <Text fill preset="bodyBold">
              {label}
            </Text>
            <Text preset="numericSmall">{count}</Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
