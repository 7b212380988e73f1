import type { ReactElement } from 'react';
import { useOwnershipInputs } from '../../hooks/useOwnershipInputs';
import { formatDollars } from '../../utils/format';
import { formatPercent } from '../../utils/ownership/formatOwnership';
import { roundToCents } from '../../utils/ownership/loan';
import type { Payment } from '../../utils/ownership/payment';
import type { PaymentPlan } from '../../utils/ownership/paymentPlan';
import { Figure } from '../Figure';
import { PRICE_SOURCE_LABELS } from './paymentCopy';
import { ShareBar } from './ShareBar';

interface TotalPriceSummaryProps {
  vin: string;
  payment: Payment;
  priceSource: PaymentPlan['priceSource'];
}

export function TotalPriceSummary({
  vin,
  payment,
  priceSource,
}: TotalPriceSummaryProps): ReactElement {
  const { fees = null } = useOwnershipInputs(vin, ['fees']);
  const { price, tradeIn, taxPct } = payment.input;
  const hasTradeInCredit = tradeIn > 0 && payment.tax < roundToCents((price * taxPct) / 100);
  return (
    <>
      <Figure
        label={fees === null ? 'Total with tax, before fees' : 'Total with tax and fees'}
        value={formatDollars(payment.totalPrice)}
      />
      <ShareBar
        shares={[
          {
            label: PRICE_SOURCE_LABELS[priceSource ?? 'entered'],
            tone: 'accent',
            amount: price,
          },
          {
            label: `Tax at ${formatPercent(taxPct)}${hasTradeInCredit ? ', after trade-in' : ''}`,
            tone: 'warning',
            amount: payment.tax,
          },
          { label: 'Fees', tone: 'chartViolet', amount: fees },
        ]}
      />
    </>
  );
}
