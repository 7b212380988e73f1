import type { ReactElement } from 'react';
import { formatDollars, formatDollarsAndCents } from '../../utils/format';
import type { Payment } from '../../utils/ownership/payment';
import type { PaymentPlan } from '../../utils/ownership/paymentPlan';
import { Column } from '../Column';
import { Caption } from '../Caption';
import { FigurePair } from '../FigurePair';

const EXCESS_WARNINGS = {
  tradeIn: 'The trade-in exceeds the price, so there is nothing to finance.',
  down: 'The down payment is more than you owe, so there is nothing to finance.',
};

interface PaymentFiguresProps {
  payment: Payment;
  comparison: PaymentPlan['comparison'];
}

export function PaymentFigures({ payment, comparison }: PaymentFiguresProps): ReactElement {
  const { monthlyPayment, amountFinanced, excessInput } = payment;
  return (
    <Column gap={2}>
      <FigurePair
        label="Each month"
        value={amountFinanced === 0 ? formatDollars(0) : formatDollarsAndCents(monthlyPayment)}
        sideLabel="Financed"
        sideValue={formatDollars(amountFinanced)}
      />
      {excessInput && <Caption color="warning">{EXCESS_WARNINGS[excessInput]}</Caption>}
      {comparison && comparison.state.monthlyPayment !== monthlyPayment && (
        <Caption color="warning">
          {formatDollarsAndCents(comparison.state.monthlyPayment)} under your state's tax rule
        </Caption>
      )}
    </Column>
  );
}
