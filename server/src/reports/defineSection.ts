import { z } from 'zod';
import type { Vehicle } from '../decoder/vehicleSchema.ts';
import type { ReportDependencies } from '../dependencies.ts';
import type { ZipLocation } from '../geography/locateZip.ts';

export interface SectionRequest {
  vehicle: Vehicle;
  /** Null when neither the request nor the profile has a ZIP code. */
  location: ZipLocation | null;
  mileage: number | null;
}

/** `reason` and `source` are display text. `asOf` is the data's ISO 8601 date, month or year. */
export type SectionResult<Data = unknown> =
  | { status: 'available'; source: string; asOf: string; data: Data }
  | { status: 'unavailable'; reason: string };

/** Returns `unavailable` for missing data. An exception is a 503 for this section alone. */
export type SectionReader<Data = unknown> = (request: SectionRequest) => SectionResult<Data>;

export interface Section {
  name: string;
  resultSchema: z.ZodType;
  createReader(dependencies: ReportDependencies): SectionReader;
}

interface SectionDefinition<DataSchema extends z.ZodType> {
  /** The last path segment, in camel case. */
  name: string;
  dataSchema: DataSchema;
  /** Runs once at start-up: prepare statements and create caches here. */
  createReader(dependencies: ReportDependencies): SectionReader<z.output<DataSchema>>;
}

const unavailableSectionSchema = z
  .object({ status: z.literal('unavailable'), reason: z.string() })
  .meta({ id: 'UnavailableSection' });

/** The OpenAPI component of a section named `fuelEconomy` is `FuelEconomySection`. */
export function defineSection<DataSchema extends z.ZodType>({
  name,
  dataSchema,
  createReader,
}: SectionDefinition<DataSchema>): Section {
  const availableSectionSchema = z.object({
    status: z.literal('available'),
    source: z.string(),
    asOf: z.string(),
    data: dataSchema,
  });
  const resultSchema = z
    .union([availableSectionSchema, unavailableSectionSchema])
    .meta({ id: getSectionComponentId(name) });
  return { name, resultSchema, createReader };
}

export function getSectionComponentId(name: string): string {
  return `${name.charAt(0).toUpperCase()}${name.slice(1)}Section`;
}
