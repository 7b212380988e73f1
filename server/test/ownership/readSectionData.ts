import type { Vehicle } from '../../src/decoder/vehicleSchema.ts';
import { locateZip } from '../../src/geography/locateZip.ts';
import type { SectionRequest, SectionResult } from '../../src/reports/defineSection.ts';
import { buildVehicle } from '../support/buildVehicle.ts';

export const PUERTO_RICO_ZIP = '00901';

interface RequestOptions extends Partial<Vehicle> {
  zip?: string;
  date?: string;
}

/** Reads a section for a 2020 Honda Accord in Atlanta, and throws if it is unavailable. */
export function readSectionData<Data>(
  readSection: (request: SectionRequest, now: Date) => SectionResult<Data>,
  { zip = '30301', date = '2026-06-01', ...overrides }: RequestOptions = {},
): Data {
  const vehicle = buildVehicle({ year: 2020, ...overrides });
  const result = readSection({ vehicle, location: locateZip(zip), mileage: null }, new Date(date));
  if (result.status === 'unavailable') throw new Error(`section is unavailable: ${result.reason}`);
  return result.data;
}
