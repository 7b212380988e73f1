import {
  calculateOwnershipCost,
  listYearlyDepreciation,
  listYearlyInterest,
  type OwnershipCost,
} from '../utils/ownership/ownershipCost';
import { mapYears } from '../utils/ownership/projection';
import { useFuelCost } from './useFuelCost';
import { useFutureValue } from './useFutureValue';
import { useInsuranceQuote } from './useInsuranceQuote';
import { useMaintenanceProjection } from './useMaintenanceProjection';
import { useOwnershipInputs } from './useOwnershipInputs';

function repeatYearly(amount: number | undefined): number[] | null {
  return amount === undefined ? null : mapYears(() => amount);
}

/** Returns the five-year cost, or null while there are no cost rates. Check `missingParts`. */
export function useOwnershipCost(vin: string): OwnershipCost | null {
  const futureValue = useFutureValue(vin);
  const quote = useInsuranceQuote(vin);
  const fuelCost = useFuelCost(vin);
  const maintenance = useMaintenanceProjection(vin);
  const inputs = useOwnershipInputs(vin, ['monthlyPremium', 'yearlyMaintenance', 'isCashPurchase']);
  if (!fuelCost) return null;

  const monthlyPremiums = repeatYearly(inputs.monthlyPremium) ?? quote?.monthlyByYear;
  const hasNoLoan = inputs.isCashPurchase || futureValue?.loan === null;
  const loanInterest = futureValue?.loan ? listYearlyInterest(futureValue.loan) : null;
  return calculateOwnershipCost({
    depreciation: futureValue && listYearlyDepreciation(futureValue.price, futureValue),
    insurance: monthlyPremiums?.map(premium => premium * 12) ?? null,
    fuel: repeatYearly(fuelCost.yearly?.total),
    maintenance:
      repeatYearly(inputs.yearlyMaintenance) ??
      maintenance?.years.map(({ total }) => total) ??
      null,
    interest: hasNoLoan ? repeatYearly(0) : loanInterest,
  });
}
