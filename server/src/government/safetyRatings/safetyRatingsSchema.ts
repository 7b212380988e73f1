import { z } from 'zod';

const starsSchema = z.int().min(1).max(5).nullable();

const crashTestSchema = z
  .object({
    key: z.enum([
      'frontalDriver',
      'frontalPassenger',
      'sideDriver',
      'sideRearPassenger',
      'sidePole',
    ]),
    label: z.string(),
    stars: z.int().min(1).max(5),
  })
  .meta({ id: 'CrashTest' });

const ratingSchema = z.object({
  overall: starsSchema,
  frontal: starsSchema,
  side: starsSchema,
  rollover: starsSchema,
  rolloverRiskPct: z.number().nullable().describe('In a single-vehicle crash, from 0 to 100.'),
  crashTests: z.array(crashTestSchema).describe('The tests that have a rating.'),
});

const ratedVariantSchema = z
  .object({ label: z.string(), ...ratingSchema.shape })
  .meta({ id: 'RatedVariant' });

export const safetyRatingsSchema = z
  .object({
    ...ratingSchema.shape,
    isPre2011: z
      .boolean()
      .describe('Earlier tests have no overall rating and are not comparable with later ones.'),
    variants: z
      .array(ratedVariantSchema)
      .describe(
        'Empty unless the VIN fits variants with different ratings. A rating on which they differ is null above; any other null means not rated.',
      ),
  })
  .meta({ id: 'SafetyRatings' });

export type CrashTest = z.infer<typeof crashTestSchema>;
export type Rating = z.infer<typeof ratingSchema>;
export type RatedVariant = z.infer<typeof ratedVariantSchema>;
export type SafetyRatings = z.infer<typeof safetyRatingsSchema>;
