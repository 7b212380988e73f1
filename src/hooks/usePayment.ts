import { getMarketValues } from '../utils/market/marketValues';
import { PAYMENT_FIELD_NAMES } from '../utils/ownership/payment';
import { buildPaymentPlan, type PaymentPlan } from '../utils/ownership/paymentPlan';
import { useIsNewVehicle } from './useIsNewVehicle';
import { useOwnershipInputs } from './useOwnershipInputs';
import { useReportInput } from './useReportInput';
import { useSectionData } from './useSections';

/** Returns the payment and the state's tax limits, or null while there are no cost rates. */
export function usePayment(vin: string): PaymentPlan | null {
  const costRates = useSectionData(vin, 'costRates');
  const market = useSectionData(vin, 'market');
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const inputs = useOwnershipInputs(vin, [...PAYMENT_FIELD_NAMES, 'usesStateTaxRule']);
  const isNew = useIsNewVehicle(vin);
  const marketValues = market && getMarketValues(market);
  return costRates && buildPaymentPlan({ costRates, inputs, askingPrice, marketValues, isNew });
}
