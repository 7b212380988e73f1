import type { Tone } from '../../constants/theme';
import type { Market } from '../../services/api/generated/schema';
import { getMarketValues, type ValueScope } from './marketValues';

type PriceRating = 'unusuallyLow' | 'great' | 'good' | 'fair' | 'high';

/** The upper limit of each rating's score. The likely range spans the scores −2 to 2. */
export const SCORE_LIMITS = { unusuallyLow: -4, great: -1.5, good: -0.5, fair: 1 } as const;

export const PRICE_RATINGS: Record<PriceRating, { label: string; tone: Tone }> = {
  unusuallyLow: { label: 'Unusually low price', tone: 'warning' },
  great: { label: 'Great price', tone: 'success' },
  good: { label: 'Good price', tone: 'success' },
  fair: { label: 'Fair price', tone: 'accent' },
  high: { label: 'High price', tone: 'error' },
};

const LOW_PRICE_ADVICE =
  'Ask the seller why. A price this far below the likely range can mean damage, a branded title or a scam.';

export interface PriceVerdict {
  rating: PriceRating;
  label: string;
  tone: Tone;
  /** `ln(askingPrice / retail) / spread` */
  score: number;
  /** The asking price minus the retail value, in dollars. */
  difference: number;
  /** Which retail value the price was compared with. */
  scope: ValueScope;
  /** Null unless `rating` is `unusuallyLow`. */
  advice: string | null;
}

function getRating(score: number): PriceRating {
  if (score < SCORE_LIMITS.unusuallyLow) return 'unusuallyLow';
  if (score < SCORE_LIMITS.great) return 'great';
  if (score < SCORE_LIMITS.good) return 'good';
  return score <= SCORE_LIMITS.fair ? 'fair' : 'high';
}

interface PriceInputs {
  askingPrice: number | null;
  mileage: number | null;
}

/** Returns null unless both inputs are known and `market` was computed for `mileage`. */
export function getPriceVerdict(
  market: Market,
  { askingPrice, mileage }: PriceInputs,
): PriceVerdict | null {
  if (askingPrice === null || mileage !== market.mileage) return null;

  const { retail, scope } = getMarketValues(market);
  const score = Math.log(askingPrice / retail) / market.spread;
  const rating = getRating(score);
  return {
    rating,
    ...PRICE_RATINGS[rating],
    score,
    difference: askingPrice - retail,
    scope,
    advice: rating === 'unusuallyLow' ? LOW_PRICE_ADVICE : null,
  };
}
