import type { CostRates } from '../../services/api/generated/schema';

export const PRICE_SOURCE_LABELS = {
  entered: 'Your price',
  asking: 'Asking price',
  local: 'Local retail estimate',
  national: 'National estimate',
};

export function describeStartingTaxRate({ stateName }: CostRates): string {
  return stateName === null
    ? 'We have no tax rate for your area, so the starting rate is a national average.'
    : `The starting rate is ${stateName}'s and leaves out any local tax.`;
}
