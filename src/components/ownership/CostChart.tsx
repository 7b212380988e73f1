import type { ReactElement } from 'react';
import { formatCompact, formatDollars, formatList } from '../../utils/format';
import { COST_PARTS, type OwnershipCost } from '../../utils/ownership/ownershipCost';
import { ColumnChart } from '../charts/ColumnChart';
import { Column } from '../Column';
import { Text } from '../Text';
import { Caption } from '../Caption';
import { COST_PART_STYLES } from './costParts';
import { FigurePair } from '../FigurePair';
import { formatYearLabel } from './timeAxis';

interface CostChartProps {
  cost: OwnershipCost;
  height: number;
}

/** The five-year cost, the parts that it leaves out and its stacked columns. */
export function CostChart({ cost, height }: CostChartProps): ReactElement {
  const { parts, missingParts, yearlyTotals, total, monthlyAverage } = cost;
  const isPartial = missingParts.length > 0;
  if (isPartial && total === 0) {
    return (
      <Text color="foregroundMuted">
        We have no estimates for this vehicle. Add your own figures to see the cost.
      </Text>
    );
  }

  return (
    <>
      <Column gap={2}>
        <FigurePair
          label={isPartial ? 'Partial cost' : 'On average'}
          value={formatDollars(monthlyAverage)}
          suffix="/month"
          sideLabel="5 years"
          sideValue={formatDollars(total)}
        />
        {isPartial && <Caption color="warning">Leaves out {formatList(missingParts)}.</Caption>}
      </Column>
      <ColumnChart
        height={height}
        summary={`Yearly costs: ${formatList(yearlyTotals.map(formatDollars))}.`}
        columns={yearlyTotals.map((yearlyTotal, yearIndex) => ({
          label: formatYearLabel(yearIndex),
          valueLabel: `$${formatCompact(yearlyTotal)}`,
          segments: COST_PARTS.map(part => ({
            value: parts[part]?.[yearIndex] ?? 0,
            color: COST_PART_STYLES[part].tone,
          })),
        }))}
      />
    </>
  );
}
