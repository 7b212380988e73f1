import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { usePayment } from '../../hooks/usePayment';
import { formatDollars } from '../../utils/format';
import { describeTaxLimits } from '../../utils/ownership/tax';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Caption } from '../Caption';
import { CostSources } from './CostSources';
import { MissingPrice } from './MissingPrice';
import { describeStartingTaxRate } from './paymentCopy';
import { TotalPriceSummary } from './TotalPriceSummary';

function TaxesAndFeesCard({
  vehicle: { vin },
  costRates,
}: ModuleCardProps<'costRates'>): ReactElement {
  const plan = usePayment(vin);
  if (!plan?.payment) return <MissingPrice vin={vin} subject="the tax on it" />;

  const { payment, priceSource, comparison, stateTaxLimits, defaults } = plan;
  return (
    <>
      <TotalPriceSummary vin={vin} payment={payment} priceSource={priceSource} />
      {comparison && costRates.stateName !== null && (
        <Caption color={comparison.usesStateTaxRule ? 'foregroundMuted' : 'warning'}>
          {describeTaxLimits(costRates.stateName, stateTaxLimits)} Under that rule the total is{' '}
          {formatDollars(comparison.state.totalPrice)}.
        </Caption>
      )}
      {payment.input.taxPct === defaults.taxPct && (
        <Caption>{describeStartingTaxRate(costRates)}</Caption>
      )}
      <CostSources vin={vin} rateNames={['tax']} usesMarketValue={plan.usesMarketValue} />
    </>
  );
}

export const taxesAndFeesModule = defineModule({
  title: 'Taxes and fees',
  icon: Receipt,
  sections: ['costRates'],
  Card: TaxesAndFeesCard,
  hasOwnSource: true,
  detailRoute: 'Ownership',
});
