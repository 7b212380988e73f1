import type { RatedVariant, SafetyRatings } from '../../services/api/generated/schema';

interface OverallStars {
  /** "5" or "4–5" */
  text: string;
  range: [minimum: number, maximum: number];
  /** True when the VIN also fits a variant without an overall rating. */
  hasUnratedVariant: boolean;
}

/** Returns the overall rating across the variants that fit the VIN, or null when none is rated. */
export function getOverallStars({ overall, variants }: SafetyRatings): OverallStars | null {
  const ratings = variants.length > 0 ? variants.map(variant => variant.overall) : [overall];
  const knownRatings = ratings.filter(stars => stars !== null);
  if (knownRatings.length === 0) return null;

  const range: OverallStars['range'] = [Math.min(...knownRatings), Math.max(...knownRatings)];
  return { text: [...new Set(range)].join('–'), range, hasUnratedVariant: ratings.includes(null) };
}

/** Returns the variant named `chosenLabel`, or else the first with an overall rating, or the first. */
export function selectVariant(
  { variants }: SafetyRatings,
  chosenLabel: string | null,
): RatedVariant | undefined {
  return (
    variants.find(({ label }) => label === chosenLabel) ??
    variants.find(({ overall }) => overall !== null) ??
    variants[0]
  );
}
