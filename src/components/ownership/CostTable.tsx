import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { formatDollars, formatInteger, formatList } from '../../utils/format';
import { COST_PARTS, type OwnershipCost } from '../../utils/ownership/ownershipCost';
import { mapYears } from '../../utils/ownership/projection';
import { Column } from '../Column';
import { ListCard } from '../ListCard';
import { Row } from '../Row';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { Caption } from '../Caption';
import { COST_PART_STYLES } from './costParts';
import { formatYearLabel } from './timeAxis';

/** Five amounts of five digits fit a 320-point screen up to this text scale. */
const MAX_CELL_SCALE = 1.1;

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
          <Text
            key={yearIndex}
            fill
            preset="caption"
            align="right"
            maxFontSizeMultiplier={MAX_CELL_SCALE}
          >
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
  if (total === 0) return null;

  return (
    <>
      <SectionHeading title="Year by year" overline="In dollars" />
      <ListCard>
        <Row aria-hidden gap={0} style={styles.row}>
          {mapYears(yearIndex => (
            <Text
              key={yearIndex}
              fill
              preset="caption"
              color="foregroundMuted"
              align="right"
              maxFontSizeMultiplier={MAX_CELL_SCALE}
            >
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
          label={missingParts.length > 0 ? `Total without ${formatList(missingParts)}` : 'Total'}
          amounts={yearlyTotals}
        />
        <CostRow label="A month" amounts={yearlyTotals.map(yearlyTotal => yearlyTotal / 12)} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
});
