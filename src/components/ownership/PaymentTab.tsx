import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getTintStyle, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePayment } from '../../hooks/usePayment';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import { formatList } from '../../utils/format';
import { PAYMENT_FIELD_NAMES, type PaymentFieldName } from '../../utils/ownership/payment';
import { Card } from '../Card';
import { MethodRow } from '../MethodRow';
import { DetailSection } from '../report/DetailSection';
import { ScreenScroll } from '../ScreenScroll';
import { Text } from '../Text';
import { CostSources } from './CostSources';
import { PAYMENT_METHOD } from './methods';
import { OWNERSHIP_FIELDS } from './ownershipFields';
import type { OwnershipTabProps } from './OwnershipTabProps';
import { PaymentDetails } from './PaymentDetails';
import { PaymentFigures } from './PaymentFigures';
import { PaymentForm } from './PaymentForm';

export function PaymentTab({ vehicle: { vin } }: OwnershipTabProps): ReactElement {
  const plan = usePayment(vin);
  const [validity, setValidity] = useState<Partial<Record<PaymentFieldName, boolean>>>({});
  const invalidLabels = PAYMENT_FIELD_NAMES.filter(name => validity[name] === false).map(
    name => `“${OWNERSHIP_FIELDS[name].label}”`,
  );
  const isFormValid = invalidLabels.length === 0;
  // A pinned result stays visible above the keyboard, but leaves a narrow screen no room for a field.
  const isSummaryPinned = !useIsNarrow();
  const summary = plan && (
    <Card testID="payment-summary" style={[styles.summary, isSummaryPinned && styles.pinned]}>
      {isFormValid && plan.payment ? (
        <PaymentFigures payment={plan.payment} comparison={plan.comparison} />
      ) : (
        <Text preset="bodyBold" color={isFormValid ? 'foregroundMuted' : 'error'}>
          {isFormValid ? 'Enter a price' : `Check ${formatList(invalidLabels)}`} to see the payment.
        </Text>
      )}
    </Card>
  );

  return (
    <>
      {isSummaryPinned && summary}
      <ScreenScroll onRefresh={useRefreshReport(vin)}>
        {!isSummaryPinned && summary}
        <DetailSection hasOwnSource vin={vin} sections={['costRates']} title="Payment">
          {({ costRates }) =>
            plan && (
              <>
                <PaymentForm
                  vin={vin}
                  plan={plan}
                  costRates={costRates}
                  onValidityChange={(name, isValid) =>
                    setValidity(current => ({ ...current, [name]: isValid }))
                  }
                />
                {isFormValid && (
                  <PaymentDetails vin={vin} plan={plan} stateName={costRates.stateName} />
                )}
                <MethodRow paragraphs={PAYMENT_METHOD} />
                <CostSources vin={vin} rateNames={['tax']} usesMarketValue={plan.usesMarketValue} />
              </>
            )
          }
        </DetailSection>
      </ScreenScroll>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    ...getTintStyle('accent'),
    justifyContent: 'center',
    minHeight: 81,
    paddingVertical: 12,
  },
  pinned: { marginHorizontal: spacing.screen, marginBottom: spacing.gap },
});
