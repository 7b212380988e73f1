import { API_LIMITS } from '../services/api/generated/limits';
import { formatDollars, formatInteger } from '../utils/format';
import type { NumberRule } from '../utils/parseNumberInput';

export const MILEAGE_RULE: NumberRule = {
  ...API_LIMITS.ReportInputs.mileage,
  formatValue: formatInteger,
};

export const ASKING_PRICE_RULE: NumberRule = {
  ...API_LIMITS.ReportInputs.askingPrice,
  formatValue: formatDollars,
};
