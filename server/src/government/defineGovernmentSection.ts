import type { z } from 'zod';
import type { Database } from '../database/openDatabase.ts';
import type { Vehicle } from '../decoder/vehicleSchema.ts';
import type { FileSource } from '../imports/fileSource.ts';
import { createSourceRegistry } from '../imports/sourceRegistry.ts';
import {
  defineSection,
  type Section,
  type SectionRequest,
  type SectionResult,
} from '../reports/defineSection.ts';
import { getModelResolver, type ModelResolver, type ResolvedVehicle } from './modelResolver.ts';

export interface GovernmentRequest extends ResolvedVehicle {
  vehicle: Vehicle;
  resolver: ModelResolver;
}

/** Returns null when the source has nothing certain to say about the vehicle. */
export type GovernmentReader<Data> = (request: GovernmentRequest) => Data | null;

interface GovernmentSectionDefinition<DataSchema extends z.ZodType> {
  /** Its key is also the section's name. */
  source: FileSource;
  dataSchema: DataSchema;
  /** Display text for a null from the reader. */
  unmatchedReason: string;
  createReader(catalog: Database): GovernmentReader<z.output<DataSchema>>;
}

export function defineGovernmentSection<DataSchema extends z.ZodType>({
  source: { key },
  dataSchema,
  unmatchedReason,
  createReader,
}: GovernmentSectionDefinition<DataSchema>): Section {
  return defineSection({
    name: key,
    dataSchema,
    createReader({ catalog }) {
      const sources = createSourceRegistry(catalog);
      const readData = createReader(catalog);

      function readSection({ vehicle }: SectionRequest): SectionResult<z.output<DataSchema>> {
        const source = sources.getSource(key);
        if (!source) return { status: 'unavailable', reason: 'This data has not been loaded yet.' };
        const resolver = getModelResolver(catalog);
        const data = readData({ vehicle, resolver, ...resolver.resolveVehicle(vehicle) });
        return data === null
          ? { status: 'unavailable', reason: unmatchedReason }
          : { status: 'available', source: source.label, asOf: source.importedAt, data };
      }

      // One snapshot for all reads, so that an import that commits meanwhile cannot mix two versions.
      return catalog.$client.transaction(readSection);
    },
  });
}

/**
 * Whether having no rows in `source` means that the vehicle has none, rather than that its name was
 * not understood: NHTSA must know the model year elsewhere, and `source` must have no similar name.
 */
export function isAbsenceCertain(
  { identity, resolver: { indexes } }: GovernmentRequest,
  source: keyof ModelResolver['indexes'],
): boolean {
  const isKnown = [indexes.complaints, indexes.safetyRatings].some(
    index => index.findRows(identity).length > 0,
  );
  return isKnown && !indexes[source].hasSimilarName(identity);
}
