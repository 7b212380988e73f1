import type { ReactElement } from 'react';
import type { CostRates } from '../../services/api/generated/schema';
import type { PaymentFieldName } from '../../utils/ownership/payment';
import type { PaymentPlan } from '../../utils/ownership/paymentPlan';
import { Note } from '../Note';
import { Row } from '../Row';
import { OwnershipField } from './OwnershipField';
import { OWNERSHIP_FIELDS } from './ownershipFields';
import { describeStartingTaxRate, PRICE_SOURCE_LABELS } from './paymentCopy';

const FIELD_ROWS: PaymentFieldName[][] = [
  ['price'],
  ['down', 'tradeIn'],
  ['aprPct', 'termMonths'],
  ['taxPct', 'fees'],
];

function describeReset(
  name: PaymentFieldName,
  { defaults, payment }: PaymentPlan,
): string | undefined {
  const defaultValue = defaults[name];
  if (!defaultValue || !payment || payment.input[name] === defaultValue) return undefined;
  return `Clear for ${OWNERSHIP_FIELDS[name].formatValue(defaultValue)}`;
}

interface PaymentFormProps {
  vin: string;
  plan: PaymentPlan;
  costRates: CostRates;
  onValidityChange: (name: PaymentFieldName, isValid: boolean) => void;
}

export function PaymentForm({
  vin,
  plan,
  costRates,
  onValidityChange,
}: PaymentFormProps): ReactElement {
  const defaultHints: Partial<Record<PaymentFieldName, string>> = {
    price: plan.priceSource ? PRICE_SOURCE_LABELS[plan.priceSource] : undefined,
    taxPct: costRates.stateName ?? 'National average',
    fees: 'Not entered',
  };

  return (
    <>
      {FIELD_ROWS.map(names => (
        <Row key={names.join()}>
          {names.map(name => (
            <OwnershipField
              key={name}
              vin={vin}
              name={name}
              defaultValue={plan.defaults[name]}
              defaultHint={defaultHints[name]}
              hint={describeReset(name, plan)}
              isDefaultAssumed={name === 'aprPct' || name === 'termMonths'}
              onValidityChange={isValid => onValidityChange(name, isValid)}
            />
          ))}
        </Row>
      ))}
      <Note preset="small">
        {[
          describeStartingTaxRate(costRates),
          costRates.tax.note,
          'Dealer, title and registration fees are yours to enter.',
        ]
          .filter(Boolean)
          .join(' ')}
      </Note>
    </>
  );
}
