import { isDeepStrictEqual } from 'node:util';
import { findCommonValue, preferItems } from '../collections.ts';
import { defineGovernmentSection, type GovernmentRequest } from '../defineGovernmentSection.ts';
import { narrowByBody } from '../names/bodies.ts';
import { preferOwnModel } from '../names/createModelIndex.ts';
import { narrowByTrim } from '../names/narrowByTrim.ts';
import { type Rating, type SafetyRatings, safetyRatingsSchema } from './safetyRatingsSchema.ts';
import { safetyRatingsSource, type TestedVehicle } from './safetyRatingsSource.ts';

const FIRST_YEAR_OF_CURRENT_TESTS = 2011;

/** Returns the variants that NHTSA lists and the VIN does not rule out. */
export function selectVariants({
  vehicle,
  identity,
  resolver,
}: GovernmentRequest): TestedVehicle[] {
  const modelRows = preferOwnModel(resolver.indexes.safetyRatings.findRows(identity), identity);
  const [powertrain] = identity.powertrains;
  const powertrainRows = preferItems(modelRows, ({ name }) => name.powertrain === powertrain);
  const bodyRows = narrowByBody(powertrainRows, vehicle, row => row.vehicle.body);
  const driveRows = bodyRows.filter(
    ({ vehicle: { drivenWheelCount } }) =>
      !drivenWheelCount ||
      !identity.drivenWheelCount ||
      drivenWheelCount === identity.drivenWheelCount,
  );
  return narrowByTrim(driveRows, identity).map(row => row.vehicle);
}

/** Keeps each figure on which all of `ratings` agree. */
function mergeRatings(ratings: Rating[]): Rating {
  return {
    overall: findCommonValue(ratings.map(rating => rating.overall)),
    frontal: findCommonValue(ratings.map(rating => rating.frontal)),
    side: findCommonValue(ratings.map(rating => rating.side)),
    rollover: findCommonValue(ratings.map(rating => rating.rollover)),
    rolloverRiskPct: findCommonValue(ratings.map(rating => rating.rolloverRiskPct)),
    crashTests: (ratings[0]?.crashTests ?? []).filter(({ key, stars }) =>
      ratings.every(rating =>
        rating.crashTests.some(test => test.key === key && test.stars === stars),
      ),
    ),
  };
}

function readSafetyRatings(request: GovernmentRequest): SafetyRatings | null {
  const variants = selectVariants(request);
  if (variants.length === 0) return null;
  const ratings = variants.map(variant => variant.rating);
  const isUnanimous = ratings.every(rating => isDeepStrictEqual(rating, ratings[0]));
  return {
    ...mergeRatings(ratings),
    isPre2011: request.vehicle.year < FIRST_YEAR_OF_CURRENT_TESTS,
    variants: isUnanimous ? [] : variants.map(({ label, rating }) => ({ label, ...rating })),
  };
}

export const safetyRatingsSection = defineGovernmentSection({
  source: safetyRatingsSource,
  dataSchema: safetyRatingsSchema,
  unmatchedReason: 'We found no NHTSA crash test listing for this vehicle.',
  createReader: () => readSafetyRatings,
});
