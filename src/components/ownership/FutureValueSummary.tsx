import type { ReactElement } from 'react';
import { useFutureValue } from '../../hooks/useFutureValue';
import { formatDollars } from '../../utils/format';
import {
  findNegativeEquity,
  getProjectedValue,
  type MonthRange,
} from '../../utils/ownership/futureValue';
import { getLoanBalance } from '../../utils/ownership/payment';
import { PROJECTION_MONTH_COUNT } from '../../utils/ownership/projection';
import { formatDollarTick } from '../charts/formatTick';
import { LineChart, type LineSeries } from '../charts/LineChart';
import type { ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { Caption } from '../Caption';
import { FigurePair } from '../FigurePair';
import { CostSources } from './CostSources';
import { Legend, type LegendItem } from './Legend';
import { MissingPrice } from './MissingPrice';
import { formatMonthTick, listAnniversaryMonths, listChartMonths } from './timeAxis';

function describeEquity(range: MonthRange | null): string {
  if (!range) return 'It stays worth more than you owe.';

  const start = range.firstMonth === 0 ? '' : ` from month ${range.firstMonth}`;
  const end =
    range.lastMonth === PROJECTION_MONTH_COUNT
      ? 'past year 5'
      : `until month ${range.lastMonth + 1}`;
  return `You'd owe more than it's worth${start} ${end}.`;
}

export function FutureValueSummary({ vehicle: { vin } }: ModuleCardProps): ReactElement {
  const futureValue = useFutureValue(vin);
  if (!futureValue) return <MissingPrice vin={vin} subject="what it may be worth later" />;

  const { loan, price, startValue } = futureValue;
  const months = listAnniversaryMonths(PROJECTION_MONTH_COUNT);
  const finalValue = getProjectedValue(futureValue, PROJECTION_MONTH_COUNT);
  const negativeEquity = loan && findNegativeEquity(futureValue, loan);
  const series: LineSeries[] = [
    {
      tone: 'accent',
      points: months.map(month => ({ x: month, y: getProjectedValue(futureValue, month) })),
    },
  ];
  const legendItems: LegendItem[] = [
    { label: 'Value', tone: 'accent' },
    { label: 'Loan (dashed)', tone: 'warning' },
  ];
  if (loan) {
    const loanMonths = listChartMonths(Math.min(loan.input.termMonths, PROJECTION_MONTH_COUNT));
    series.push({
      tone: 'warning',
      isDashed: true,
      points: loanMonths.map(month => ({ x: month, y: getLoanBalance(loan, month) })),
    });
  }

  return (
    <>
      <FigurePair
        label="Worth in 5 years"
        value={formatDollars(finalValue)}
        sideLabel="Loses"
        sideValue={formatDollars(price - finalValue)}
      />
      <LineChart
        isZeroBased
        height={150}
        summary={`Its value goes from ${formatDollars(startValue)} to ${formatDollars(finalValue)} in five years.`}
        series={series}
        highlight={
          negativeEquity
            ? {
                startX: negativeEquity.firstMonth,
                endX: Math.min(negativeEquity.lastMonth + 1, PROJECTION_MONTH_COUNT),
                tone: 'error',
              }
            : undefined
        }
        xTicks={months}
        formatX={formatMonthTick}
        formatY={formatDollarTick}
      />
      {loan && (
        <>
          <Legend items={legendItems} />
          <Text preset="bodyBold" color={negativeEquity ? 'error' : 'success'}>
            {describeEquity(negativeEquity)}
          </Text>
        </>
      )}
      {startValue < price && (
        <Caption>
          Starts from its estimated value of {formatDollars(startValue)}, which is below the price.
        </Caption>
      )}
      <CostSources
        vin={vin}
        rateNames={['depreciation']}
        usesMarketValue={futureValue.usesMarketValue}
      />
    </>
  );
}
