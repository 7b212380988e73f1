import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ColorName, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatDollars, formatInteger, formatList } from '../../utils/format';
import { COST_PARTS, type OwnershipCost } from '../../utils/ownership/ownershipCost';
import { mapYears } from '../../utils/ownership/projection';
import { Column } from '../Column';
import { HorizontalScroll } from '../HorizontalScroll';
import { ListCard } from '../ListCard';
import { Row } from '../Row';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { Caption } from '../Caption';
import { COST_PART_STYLES } from './costParts';
import { formatYearLabel } from './timeAxis';

/** Holds five amounts of five digits at the largest text size. A narrow screen scrolls it. */
const SCROLLING_TABLE_WIDTH = 400;

interface CostRowProps {
  label: string;
  /** Dollars for each year. Null when unknown. */
  amounts: number[] | null;
  color?: ColorName;
}

function CostRow({ label, amounts, color }: CostRowProps): ReactElement {
  const spokenAmounts = amounts ? formatList(amounts.map(formatDollars)) : 'unknown';
  return (
    <Column accessible aria-label={`${label} by year: ${spokenAmounts}`} gap={2} style={styles.row}>
      <Text preset="smallBold" color={color}>
        {label}
      </Text>
      <Row gap={0}>
        {amounts?.map((amount, yearIndex) => (
          <Text key={yearIndex} fill preset="caption" align="right">
            {formatInteger(amount)}
          </Text>
        )) ?? <Caption>Unknown</Caption>}
      </Row>
    </Column>
  );
}

interface CostTableProps {
  cost: OwnershipCost;
}

export function CostTable({
  cost: { parts, missingParts, yearlyTotals, total },
}: CostTableProps): ReactElement | null {
  const contentWidth = useWindowDimensions().width - 2 * spacing.screen;
  const tableWidth = useIsNarrow() ? SCROLLING_TABLE_WIDTH : contentWidth;
  if (total === 0) return null;

  return (
    <>
      <SectionHeading title="Year by year" overline="In dollars" />
      <HorizontalScroll>
        <View style={{ width: tableWidth }}>
          <ListCard>
            <Row aria-hidden gap={0} style={styles.row}>
              {mapYears(yearIndex => (
                <Text key={yearIndex} fill preset="caption" color="foregroundMuted" align="right">
                  {formatYearLabel(yearIndex)}
                </Text>
              ))}
            </Row>
            {COST_PARTS.map(part => (
              <CostRow
                key={part}
                label={COST_PART_STYLES[part].label}
                color={COST_PART_STYLES[part].tone}
                amounts={parts[part]}
              />
            ))}
            <CostRow
              label={
                missingParts.length > 0 ? `Total without ${formatList(missingParts)}` : 'Total'
              }
              amounts={yearlyTotals}
            />
            <CostRow label="A month" amounts={yearlyTotals.map(yearlyTotal => yearlyTotal / 12)} />
          </ListCard>
        </View>
      </HorizontalScroll>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
});
