import {
  defineSection,
  type SectionRequest,
  type SectionResult,
} from '../reports/defineSection.ts';
import { getAgeYears } from './classifyVehicle.ts';
import { type CostRates, costRatesSchema, type TaxRule } from './costRatesSchema.ts';
import { getDepreciationRate, listDepreciationSources } from './depreciation.ts';
import { listProjectionAges } from './listProjectionAges.ts';
import { findStateCode, STATE_NAMES, type StateCode } from './states.ts';
import {
  ELECTRICITY_CENTS_PER_KWH,
  ELECTRICITY_PRICES_SOURCE,
} from './tables/electricityPrices.ts';
import {
  FUEL_PRICES_SOURCE,
  FUEL_REGIONS,
  GRADE_SURCHARGES,
  NATIONAL_FUEL_REGION,
  STATE_REGULAR_PRICES,
} from './tables/fuelPrices.ts';
import { MICHIGAN_TRADE_IN_CAPS, STATE_TAX_RULES, TAX_RULES_SOURCE } from './tables/taxRules.ts';

// The starting loan terms are assumptions.
const TYPICAL_LOAN = { newAprPct: 7, usedAprPct: 9.5, termMonths: 60 };
const OLD_VEHICLE_LOAN = { ...TYPICAL_LOAN, termMonths: 36 };
const OLD_VEHICLE_AGE_YEARS = 12;

const DEFAULT_TAX_RULE: Omit<TaxRule, 'ratePct'> = {
  rateExceptions: [],
  tradeInCredit: 'full',
  maxTradeInCredit: null,
  maxTax: null,
  note: null,
};

function calculateMeanTaxPct(): number {
  const rules = Object.values(STATE_TAX_RULES);
  return Number((rules.reduce((total, rule) => total + rule.ratePct, 0) / rules.length).toFixed(1));
}

function getTaxRule(stateCode: StateCode | null, now: Date): TaxRule {
  if (!stateCode) return { ...DEFAULT_TAX_RULE, ratePct: calculateMeanTaxPct() };

  const rule = { ...DEFAULT_TAX_RULE, ...STATE_TAX_RULES[stateCode] };
  if (stateCode !== 'MI') return rule;
  return { ...rule, maxTradeInCredit: MICHIGAN_TRADE_IN_CAPS[now.getUTCFullYear()] ?? null };
}

function getEnergyPrices(stateCode: StateCode | null): CostRates['energyPrices'] {
  const region =
    FUEL_REGIONS.find(({ states }) => stateCode && states.includes(stateCode)) ??
    NATIONAL_FUEL_REGION;
  const stateArea = stateCode ? STATE_NAMES[stateCode] : NATIONAL_FUEL_REGION.name;
  const stateRegular = stateCode && STATE_REGULAR_PRICES[stateCode];
  const regular = stateRegular ?? region.regular;
  const area = stateRegular ? stateArea : region.name;
  const roundToCents = (price: number): number => Number(price.toFixed(2));

  return {
    regular: { price: roundToCents(regular), area },
    midgrade: { price: roundToCents(regular + GRADE_SURCHARGES.midgrade), area },
    premium: { price: roundToCents(regular + GRADE_SURCHARGES.premium), area },
    diesel: { price: roundToCents(region.diesel), area: region.name },
    electricity: {
      price: roundToCents(ELECTRICITY_CENTS_PER_KWH[stateCode ?? 'US'] / 100),
      area: stateArea,
    },
  };
}

export function readCostRates(
  { vehicle, location }: SectionRequest,
  now: Date,
): SectionResult<CostRates> {
  const stateCode = findStateCode(location);
  const ages = listProjectionAges(vehicle, now);
  return {
    status: 'available',
    source: 'Estimate from public averages',
    asOf: FUEL_PRICES_SOURCE.asOf,
    data: {
      stateName: stateCode && STATE_NAMES[stateCode],
      tax: getTaxRule(stateCode, now),
      loan: getAgeYears(vehicle, now) >= OLD_VEHICLE_AGE_YEARS ? OLD_VEHICLE_LOAN : TYPICAL_LOAN,
      energyPrices: getEnergyPrices(stateCode),
      depreciationRates: ages.map(ageYears =>
        Number(getDepreciationRate(vehicle, ageYears).toFixed(3)),
      ),
      sources: {
        tax: TAX_RULES_SOURCE,
        fuel: FUEL_PRICES_SOURCE,
        electricity: ELECTRICITY_PRICES_SOURCE,
        depreciation: listDepreciationSources(vehicle, ages),
      },
    },
  };
}

export const costRatesSection = defineSection({
  name: 'costRates',
  dataSchema: costRatesSchema,
  createReader:
    ({ clock }) =>
    request =>
      readCostRates(request, clock()),
});
