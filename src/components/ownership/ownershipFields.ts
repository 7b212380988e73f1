import { API_LIMITS } from '../../services/api/generated/limits';
import { formatDollars, formatDollarsAndCents, formatInteger } from '../../utils/format';
import { formatDecimal, formatPercent } from '../../utils/ownership/formatOwnership';
import type { NumberRule } from '../../utils/parseNumberInput';

export type OwnershipFieldName = keyof typeof API_LIMITS.OwnershipInputs;

type FieldFormat = Omit<NumberRule, 'minimum' | 'maximum'>;

const DOLLARS: FieldFormat = { formatValue: formatDollars };
const CENTS: FieldFormat = { formatValue: formatDollarsAndCents, allowsDecimals: true };
const PERCENT: FieldFormat = { formatValue: formatPercent, allowsDecimals: true };
const DECIMAL: FieldFormat = { formatValue: formatDecimal, allowsDecimals: true };

export const OWNERSHIP_FIELDS: Record<OwnershipFieldName, FieldFormat & { label: string }> = {
  price: { label: 'Price', ...DOLLARS },
  down: { label: 'Down payment', ...DOLLARS },
  tradeIn: { label: 'Trade-in', ...DOLLARS },
  aprPct: { label: 'APR', ...PERCENT },
  termMonths: { label: 'Term, months', formatValue: formatInteger },
  taxPct: { label: 'Tax rate', ...PERCENT },
  fees: { label: 'Fees', ...DOLLARS },
  monthlyPremium: { label: 'Your monthly quote', ...DOLLARS },
  yearlyMaintenance: { label: 'Your yearly budget', ...DOLLARS },
  depreciationPct: { label: 'Value lost a year', ...PERCENT },
  milesPerYear: { label: 'Miles a year', formatValue: formatInteger },
  mpg: { label: 'MPG', ...DECIMAL },
  fuelPrice: { label: 'Fuel price', ...CENTS },
  kwhPer100Miles: { label: 'kWh/100 mi', ...DECIMAL },
  electricityPrice: { label: 'Price a kWh', ...CENTS },
  electricSharePct: { label: 'Electric miles', formatValue: formatPercent },
};

export function getFieldRule(name: OwnershipFieldName): NumberRule {
  return { ...API_LIMITS.OwnershipInputs[name], ...OWNERSHIP_FIELDS[name] };
}
