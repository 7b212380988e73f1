import { isDeepStrictEqual } from 'node:util';
import { findCommonValue, preferItems } from '../collections.ts';
import { defineGovernmentSection, type GovernmentRequest } from '../defineGovernmentSection.ts';
import { narrowByBody } from '../names/bodies.ts';
import { preferOwnModel } from '../names/createModelIndex.ts';
import { narrowByTrim } from '../names/narrowByTrim.ts';
import {
  type RatedVariant,
  type Rating,
  type SafetyRatings,
  safetyRatingsSchema,
} from './safetyRatingsSchema.ts';
import { safetyRatingsSource, type TestedVehicle } from './safetyRatingsSource.ts';

const FIRST_YEAR_OF_CURRENT_TESTS = 2011;

/** NHTSA lists some variants twice, once without the results of their crash tests. */
function removeUnratedDuplicates(variants: TestedVehicle[]): TestedVehicle[] {
  const isTested = ({ rating }: TestedVehicle): boolean => rating.crashTests.length > 0;
  const testedLabels = variants.filter(isTested).map(variant => variant.label);
  return variants.filter(variant => isTested(variant) || !testedLabels.includes(variant.label));
}

/** Returns the variants that NHTSA lists and the VIN does not rule out. */
export function selectVariants({
  vehicle,
  identity,
  resolver,
}: GovernmentRequest): TestedVehicle[] {
  const modelRows = preferOwnModel(resolver.indexes.safetyRatings.findRows(identity), identity);
  const [powertrain] = identity.powertrains;
  const powertrainRows = preferItems(modelRows, ({ name }) => name.powertrain === powertrain);
  // NHTSA can list a hatchback as a sedan, but a closed car's tests never cover a convertible.
  const bodyRows = narrowByBody(powertrainRows, vehicle, row => row.vehicle.body).filter(
    ({ vehicle: { body } }) =>
      vehicle.bodyType !== 'convertible' || body === 'convertible' || body === null,
  );
  const driveRows = bodyRows.filter(
    ({ vehicle: { drivenWheelCount } }) =>
      !drivenWheelCount ||
      !identity.drivenWheelCount ||
      drivenWheelCount === identity.drivenWheelCount,
  );
  return removeUnratedDuplicates(narrowByTrim(driveRows, identity).map(row => row.vehicle));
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

/** Numbers the variants that NHTSA lists under one name. */
function labelVariant(
  variant: TestedVehicle,
  _index: number,
  variants: TestedVehicle[],
): RatedVariant {
  const { label, rating } = variant;
  const duplicates = variants.filter(other => other.label === label);
  return {
    label: duplicates.length > 1 ? `${label} (${duplicates.indexOf(variant) + 1})` : label,
    ...rating,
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
    variants: isUnanimous ? [] : variants.map(labelVariant),
  };
}

export const safetyRatingsSection = defineGovernmentSection({
  source: safetyRatingsSource,
  dataSchema: safetyRatingsSchema,
  unmatchedReason: 'We found no NHTSA crash test listing for this vehicle.',
  createReader: () => readSafetyRatings,
});
