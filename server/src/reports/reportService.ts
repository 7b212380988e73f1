import { vpicSource } from '../decoder/import/vpicSource.ts';
import type { Vehicle } from '../decoder/vehicleSchema.ts';
import type { ReportDependencies } from '../dependencies.ts';
import { completeVehicle } from '../government/fuelEconomy/completeVehicle.ts';
import { getModelResolver } from '../government/modelResolver.ts';
import { ProblemError } from '../http/problems.ts';
import { createSourceRegistry } from '../imports/sourceRegistry.ts';
import type { SectionRequest, SectionResult } from './defineSection.ts';
import { SECTIONS } from './sections.ts';

interface DecodeSource {
  source: string;
  asOf: string;
}

/** The part of a report that is the same for every user. The API and `print-report` share it. */
export interface ReportService {
  /** Returns null when `vin` does not decode. Throws `catalogUnavailable` without vPIC. */
  findVehicle(vin: string): Vehicle | null;
  /** Like `findVehicle`, but throws `vinNotDecoded` instead of returning null. */
  requireVehicle(vin: string): Vehicle;
  /** Throws `catalogUnavailable` when vPIC has not been imported. */
  requireDecodeSource(): DecodeSource;
  /** Throws `sectionFailed`, with the cause, when the section's reader throws. */
  readSection(name: string, request: SectionRequest): SectionResult;
}

export function createReportService(dependencies: ReportDependencies): ReportService {
  const sources = createSourceRegistry(dependencies.catalog);
  const readersByName = new Map(
    SECTIONS.map(section => [section.name, section.createReader(dependencies)]),
  );

  function requireDecodeSource(): DecodeSource {
    const vpic = sources.getSource(vpicSource.key);
    if (!vpic) throw new ProblemError('catalogUnavailable');
    return { source: vpic.label, asOf: vpic.dataDate ?? vpic.importedAt };
  }

  function findVehicle(vin: string): Vehicle | null {
    requireDecodeSource();
    const vehicle = dependencies.decoder.decodeVin(vin);
    if (!vehicle) return null;
    const { epaRows } = getModelResolver(dependencies.catalog).resolveVehicle(vehicle);
    return completeVehicle(vehicle, epaRows);
  }

  return {
    findVehicle,
    requireDecodeSource,

    requireVehicle(vin) {
      const vehicle = findVehicle(vin);
      if (!vehicle) throw new ProblemError('vinNotDecoded');
      return vehicle;
    },

    readSection(name, request) {
      const reader = readersByName.get(name);
      if (!reader) throw new ProblemError('notFound', { detail: `Unknown section "${name}".` });
      try {
        return reader(request);
      } catch (cause) {
        throw new ProblemError('sectionFailed', { cause });
      }
    },
  };
}
