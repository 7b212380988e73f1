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
import type { ModelIndex } from './names/createModelIndex.ts';

export interface GovernmentRequest extends ResolvedVehicle {
  vehicle: Vehicle;
  resolver: ModelResolver;
}

interface ReaderRequest extends GovernmentRequest {
  /** Whether having no rows means that the vehicle has none, and not that its name was missed. */
  isAbsenceCertain(index: ModelIndex<unknown>): boolean;
}

/** Returns null when the source has nothing certain to say about the vehicle. */
export type GovernmentReader<Data> = (request: ReaderRequest) => Data | null;

interface GovernmentSectionDefinition<DataSchema extends z.ZodType> {
  /** Its key is also the section's name. */
  source: FileSource;
  dataSchema: DataSchema;
  /** Display text for a null from the reader. */
  unmatchedReason: string;
  createReader(catalog: Database): GovernmentReader<z.output<DataSchema>>;
}

const NOT_LOADED = { status: 'unavailable', reason: 'This data has not been loaded yet.' } as const;

/** The sources that list nearly every model year, and so can confirm that a vehicle's name resolves. */
const CONFIRMING_SOURCES = ['complaints', 'safetyRatings'] as const;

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
        const resolver = getModelResolver(catalog);
        const { identity, epaRows } = resolver.resolveVehicle(vehicle);
        const isListedIn = (sourceKey: keyof ModelResolver['indexes']): boolean =>
          resolver.indexes[sourceKey].findRows(identity).length > 0;
        // Sample complaints include neighboring years for the chart, which are not sample vehicles.
        if (!source || (source.isSample && !isListedIn('safetyRatings'))) return NOT_LOADED;

        const data = readData({
          vehicle,
          resolver,
          identity,
          epaRows,
          isAbsenceCertain: index =>
            !index.hasSimilarName(identity) &&
            CONFIRMING_SOURCES.some(
              other => sources.getSource(other)?.isSample === source.isSample && isListedIn(other),
            ),
        });
        return data === null
          ? { status: 'unavailable', reason: unmatchedReason }
          : {
              status: 'available',
              source: source.label,
              asOf: source.dataDate ?? source.importedAt,
              data,
            };
      }

      // One snapshot for all reads, so that an import that commits meanwhile cannot mix two versions.
      return catalog.$client.transaction(readSection);
    },
  });
}
