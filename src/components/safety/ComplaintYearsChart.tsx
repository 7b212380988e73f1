import type { ReactElement } from 'react';
import type { ComplaintYear } from '../../services/api/generated/schema';
import { formatCompact } from '../../utils/format';
import { ColumnChart } from '../charts/ColumnChart';

interface ComplaintYearsChartProps {
  modelYears: ComplaintYear[];
  /** The model year to highlight. */
  vehicleYear: number;
  height?: number;
}

export function ComplaintYearsChart({
  modelYears,
  vehicleYear,
  height,
}: ComplaintYearsChartProps): ReactElement {
  const counts = modelYears.map(({ year, totalCount }) => `${year}: ${totalCount}`);
  return (
    <ColumnChart
      height={height}
      summary={`Complaints by model year. ${counts.join(', ')}.`}
      columns={modelYears.map(({ year, totalCount }) => ({
        label: `’${String(year).slice(2)}`,
        valueLabel: formatCompact(totalCount),
        segments: [{ value: totalCount, color: year === vehicleYear ? 'accent' : 'outlineStrong' }],
        isMuted: year !== vehicleYear,
      }))}
    />
  );
}
