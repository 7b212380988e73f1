import { sql } from 'drizzle-orm';
import { testedVehicles } from '../../database/catalogSchema/government.ts';
import type { FileSource } from '../../imports/fileSource.ts';
import { readCsvRows } from '../../imports/readCsvRows.ts';
import { createRowCounter } from '../import/createRowCounter.ts';
import { MODEL_YEAR_PLACEHOLDERS } from '../modelYear.ts';
import { type Body, parseBody } from '../names/bodies.ts';
import { type DrivenWheelCount, parseDrivenWheelCount } from '../names/drivenWheels.ts';
import { normalizeText } from '../names/normalizeText.ts';
import { expandBodyStyle, formatVariantLabel } from './formatVariantLabel.ts';
import type { CrashTest, Rating } from './safetyRatingsSchema.ts';

export const RATING_COLUMNS = [
  'MAKE',
  'MODEL',
  'MODEL_YR',
  'BODY_STYLE',
  'DRIVE_TRAIN',
  'PRODUCTION_RELEASE',
  'OVERALL_STARS',
  'OVERALL_FRNT_STARS',
  'OVERALL_SIDE_STARS',
  'ROLLOVER_STARS',
  'ROLLOVER_POSSIBILITY',
  'FRNT_DRIV_STARS',
  'FRNT_PASS_STARS',
  'SIDE_DRIV_STARS',
  'SIDE_PASS_STARS',
  'SIDE_POLE_STARS',
] as const;

export type RatingRow = Record<(typeof RATING_COLUMNS)[number], string>;

/** One variant that NHTSA lists, whether or not it has a rating. */
export interface TestedVehicle {
  label: string;
  body: Body | null;
  drivenWheelCount: DrivenWheelCount | null;
  rating: Rating;
}

const CRASH_TESTS: (Omit<CrashTest, 'stars'> & { column: keyof RatingRow })[] = [
  { key: 'frontalDriver', label: 'Frontal crash, driver', column: 'FRNT_DRIV_STARS' },
  { key: 'frontalPassenger', label: 'Frontal crash, passenger', column: 'FRNT_PASS_STARS' },
  { key: 'sideDriver', label: 'Side crash, driver', column: 'SIDE_DRIV_STARS' },
  { key: 'sideRearPassenger', label: 'Side crash, rear passenger', column: 'SIDE_PASS_STARS' },
  { key: 'sidePole', label: 'Side pole, driver', column: 'SIDE_POLE_STARS' },
];

function parseStars(text: string): number | null {
  return /^[1-5]$/.test(text.trim()) ? Number(text) : null;
}

function parseRating(row: RatingRow): Rating {
  return {
    overall: parseStars(row.OVERALL_STARS),
    frontal: parseStars(row.OVERALL_FRNT_STARS),
    side: parseStars(row.OVERALL_SIDE_STARS),
    rollover: parseStars(row.ROLLOVER_STARS),
    // A possibility of 0 means not tested.
    rolloverRiskPct: Math.round(Number(row.ROLLOVER_POSSIBILITY) * 1000) / 10 || null,
    crashTests: CRASH_TESTS.flatMap(({ key, label, column }) => {
      const stars = parseStars(row[column]);
      return stars ? [{ key, label, stars }] : [];
    }),
  };
}

function parseRatingRow(row: RatingRow): TestedVehicle {
  return {
    label: formatVariantLabel(row),
    body: parseBody(normalizeText(`${row.MODEL} ${expandBodyStyle(row.BODY_STYLE)}`)),
    drivenWheelCount: parseDrivenWheelCount(normalizeText(row.DRIVE_TRAIN)),
    rating: parseRating(row),
  };
}

export const safetyRatingsSource: FileSource = {
  key: 'safetyRatings',
  label: 'NHTSA crash ratings',
  fileNamePattern: /^Safercar_data\.csv$/i,

  async importFiles(catalog, files) {
    catalog.delete(testedVehicles).run();
    const insertVehicle = catalog
      .insert(testedVehicles)
      .values({ ...MODEL_YEAR_PLACEHOLDERS, vehicle: sql.placeholder('vehicle') })
      .prepare();
    const { counts, acceptRow } = createRowCounter();
    for (const file of files) {
      await readCsvRows(file, { requiredColumns: RATING_COLUMNS }, row => {
        const modelYear = acceptRow({ make: row.MAKE, model: row.MODEL, year: row.MODEL_YR });
        if (modelYear) insertVehicle.run({ ...modelYear, vehicle: parseRatingRow(row) });
      });
    }
    return counts;
  },
};
