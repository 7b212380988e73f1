import type { Comparable } from '../marketSchema.ts';
import type { Valuation } from './estimateValuation.ts';
import type { MarketSummary } from './localMarket.ts';

/** The part of the `market` section for one VIN and ZIP code that does not depend on mileage. */
export interface MarketSnapshot {
  /** When the newest listing of the model was last seen, as an ISO 8601 timestamp. */
  asOf: string;
  expiresAtMs: number;
  valuation: Valuation;
  /** Null without a ZIP code. */
  radiusMi: number | null;
  compCount: number;
  comparables: Comparable[];
  /** Null with too few comparables. `adjustment` is `ln(local value / national value)`. */
  localMarket: { adjustment: number; summary: MarketSummary } | null;
}
