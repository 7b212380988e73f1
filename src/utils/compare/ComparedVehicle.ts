import type {
  Complaints,
  CoverageLevel,
  Market,
  OwnershipInputs,
  Recalls,
  SafetyRatings,
} from '../../services/api/generated/schema';
import type { SectionName } from '../../services/api/sectionTypes';
import type { ResolvedFuelEconomy } from '../fuelEconomy';
import type { PriceVerdict } from '../market/priceVerdict';
import type { OwnershipCost } from '../ownership/ownershipCost';
import type { PaymentPlan } from '../ownership/paymentPlan';
import type { WarrantyStatus } from '../ownership/warranty';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

export type ComparedVins = [string, string] | [string, string, string];

export function isComparableCount(vins: string[]): vins is ComparedVins {
  return vins.length >= MIN_COMPARED_COUNT && vins.length <= MAX_COMPARED_COUNT;
}

/** The inputs that describe the owner. Two costs compare only when these are equal. */
export const COST_BASIS_NAMES = ['milesPerYear', 'isCashPurchase', 'coverageLevel'] as const;

/** One column of a comparison. A null figure is unknown. */
export interface ComparedVehicle {
  askingPrice: number | null;
  isMileageAssumed: boolean;
  market: Market | null;
  verdict: PriceVerdict | null;
  cost: OwnershipCost | null;
  costInputs: Pick<OwnershipInputs, (typeof COST_BASIS_NAMES)[number]>;
  defaultCoverageLevel: CoverageLevel | null;
  priceSource: PaymentPlan['priceSource'];
  fuelEconomy: ResolvedFuelEconomy | null;
  safetyRatings: SafetyRatings | null;
  recalls: Recalls | null;
  complaints: Complaints | null;
  warranty: WarrantyStatus | null;
  loadingSections: SectionName[];
  /** Those whose request failed with nothing cached. */
  failedSections: SectionName[];
  /** Those computed for another ZIP or mileage than the current one. */
  outdatedSections: SectionName[];
}
