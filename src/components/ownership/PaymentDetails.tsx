import type { ReactElement } from 'react';
import { formatDollars, formatDollarsAndCents } from '../../utils/format';
import { getLoanBalance } from '../../utils/ownership/payment';
import type { PaymentPlan } from '../../utils/ownership/paymentPlan';
import { describeTaxLimits } from '../../utils/ownership/tax';
import { Card } from '../Card';
import { formatDollarTick } from '../charts/formatTick';
import { LineChart } from '../charts/LineChart';
import { SectionHeading } from '../SectionHeading';
import { StatStrip } from '../StatStrip';
import { FigurePair } from '../FigurePair';
import { OwnershipToggle } from './OwnershipToggle';
import { formatMonthTick, listAnniversaryMonths, listChartMonths } from './timeAxis';
import { TotalPriceSummary } from './TotalPriceSummary';

interface PaymentDetailsProps {
  vin: string;
  plan: PaymentPlan;
  stateName: string | null;
}

/** The state's rule, the total price and the loan over time. Renders nothing without a price. */
export function PaymentDetails({ vin, plan, stateName }: PaymentDetailsProps): ReactElement | null {
  const { payment, comparison, priceSource, stateTaxLimits } = plan;
  if (!payment) return null;

  const { amountFinanced, totalInterest, input } = payment;
  const points = listChartMonths(input.termMonths).map(month => ({
    x: month,
    y: getLoanBalance(payment, month),
  }));
  return (
    <>
      {comparison && stateName !== null && (
        <Card>
          <OwnershipToggle
            vin={vin}
            name="usesStateTaxRule"
            label={`Use ${stateName}'s rule`}
            caption={describeTaxLimits(stateName, stateTaxLimits)}
          />
          <StatStrip
            stats={[
              {
                label: 'Standard',
                value: formatDollarsAndCents(comparison.standard.monthlyPayment),
                color: comparison.usesStateTaxRule ? 'foregroundMuted' : 'accent',
              },
              {
                label: stateName,
                value: formatDollarsAndCents(comparison.state.monthlyPayment),
                color: comparison.usesStateTaxRule ? 'accent' : 'foregroundMuted',
              },
            ]}
          />
        </Card>
      )}
      <Card>
        <TotalPriceSummary vin={vin} payment={payment} priceSource={priceSource} />
      </Card>
      {amountFinanced > 0 && (
        <>
          <SectionHeading title="Balance over time" />
          <Card>
            <FigurePair
              label="Total interest"
              value={formatDollars(totalInterest)}
              sideLabel="All payments"
              sideValue={formatDollars(amountFinanced + totalInterest)}
            />
            <LineChart
              isZeroBased
              summary={`The balance falls from ${formatDollars(amountFinanced)} to $0 over ${input.termMonths} months.`}
              series={[{ points, tone: 'accent' }]}
              xTicks={listAnniversaryMonths(input.termMonths)}
              formatX={formatMonthTick}
              formatY={formatDollarTick}
            />
          </Card>
        </>
      )}
    </>
  );
}
