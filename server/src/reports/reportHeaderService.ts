import type { Clock } from '../clock.ts';
import {
  getTypicalMileage,
  getTypicalMilesPerYear,
} from '../market/valuation/getTypicalMileage.ts';
import { getVehicleAppearance } from '../market/listings/getVehicleAppearance.ts';
import type { ListingStore } from '../market/listings/listingStore.ts';
import type { SavedReportStore } from '../saved/savedReportStore.ts';
import type { ReportInputsStore } from './reportInputsStore.ts';
import type { ReportHeader } from './reportSchemas.ts';
import type { ReportService } from './reportService.ts';

export interface ReportHeaderService {
  /** Does not check that the user may open the report. */
  getHeader(userId: string, vin: string): ReportHeader;
}

interface ReportHeaderDependencies {
  clock: Clock;
  listings: ListingStore;
  reportInputs: ReportInputsStore;
  reports: ReportService;
  savedReports: SavedReportStore;
}

export function createReportHeaderService({
  clock,
  listings,
  reportInputs,
  reports,
  savedReports,
}: ReportHeaderDependencies): ReportHeaderService {
  return {
    getHeader(userId, vin) {
      const vehicle = reports.requireVehicle(vin);
      return {
        vehicle,
        ...reports.requireDecodeSource(),
        ...getVehicleAppearance(listings, vehicle),
        typicalMileage: getTypicalMileage(vehicle, clock()),
        typicalMilesPerYear: getTypicalMilesPerYear(vehicle, clock()),
        inputs: reportInputs.getInputs(userId, vin),
        savedLabel: savedReports.findSavedLabel(userId, vin) ?? null,
      };
    },
  };
}
