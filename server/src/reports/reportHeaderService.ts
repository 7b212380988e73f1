import type { SavedReportStore } from '../saved/savedReportStore.ts';
import type { ReportInputsStore } from './reportInputsStore.ts';
import type { ReportHeader } from './reportSchemas.ts';
import type { ReportService } from './reportService.ts';

export interface ReportHeaderService {
  /** Does not check that the user may open the report. */
  getHeader(userId: string, vin: string): ReportHeader;
}

interface ReportHeaderDependencies {
  reportInputs: ReportInputsStore;
  reports: ReportService;
  savedReports: SavedReportStore;
}

export function createReportHeaderService({
  reportInputs,
  reports,
  savedReports,
}: ReportHeaderDependencies): ReportHeaderService {
  return {
    getHeader(userId, vin) {
      return {
        vehicle: reports.requireVehicle(vin),
        ...reports.requireDecodeSource(),
        photoId: null,
        paintHex: null,
        inputs: reportInputs.getInputs(userId, vin),
        savedLabel: savedReports.findSavedLabel(userId, vin) ?? null,
      };
    },
  };
}
