import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useOwnershipInputs } from '../../hooks/useOwnershipInputs';
import { usePayment } from '../../hooks/usePayment';
import { formatDollars, joinDetails } from '../../utils/format';
import { formatPercent } from '../../utils/ownership/formatOwnership';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { StatStrip } from '../StatStrip';
import { Caption } from '../Caption';
import { CostSources } from './CostSources';
import { MissingPrice } from './MissingPrice';
import { PRICE_SOURCE_LABELS } from './paymentCopy';
import { PaymentFigures } from './PaymentFigures';

function PaymentCard({ vehicle: { vin } }: ModuleCardProps): ReactElement {
  const plan = usePayment(vin);
  const isAprAssumed = useOwnershipInputs(vin, ['aprPct']).aprPct === undefined;
  if (!plan?.payment) return <MissingPrice vin={vin} subject="the monthly payment" />;

  const { payment, priceSource, comparison } = plan;
  const { price, down, tradeIn, aprPct, termMonths } = payment.input;
  return (
    <>
      <PaymentFigures payment={payment} comparison={comparison} />
      <StatStrip
        stats={[
          { label: isAprAssumed ? 'Assumed APR' : 'APR', value: formatPercent(aprPct) },
          { label: 'Months', value: termMonths },
          { label: 'Interest', value: formatDollars(payment.totalInterest) },
        ]}
      />
      <Caption>
        {joinDetails([
          priceSource && `${PRICE_SOURCE_LABELS[priceSource]} ${formatDollars(price)}`,
          `${formatDollars(down)} down`,
          tradeIn > 0 && `${formatDollars(tradeIn)} trade-in`,
        ])}
      </Caption>
      <CostSources vin={vin} rateNames={['tax']} usesMarketValue={plan.usesMarketValue} />
    </>
  );
}

export const paymentModule = defineModule({
  title: 'Monthly payment',
  icon: Calculator,
  sections: ['costRates'],
  Card: PaymentCard,
  hasOwnSource: true,
  detailRoute: 'Ownership',
});
