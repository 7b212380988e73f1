import type { ModuleLayout, SavedReport } from '../../src/services/api/generated/schema';
import { STUB_VIN } from './fixtures';
import type { StubRoutes } from './routes';

export const STUB_SAVED_REPORT: SavedReport = {
  id: 'stub-saved-report',
  vin: STUB_VIN,
  label: '2019 Honda Accord',
  createdAt: '2027-01-04T12:00:00.000Z',
};

/** Returns handlers that store a layout, and at most one saved report. */
export function createSavedRoutes(): StubRoutes {
  let savedReports: SavedReport[] = [];
  let layout: ModuleLayout = { order: [], hidden: [] };
  return {
    'get /saved': () => ({ savedReports }),
    'post /saved': ({ vin, label }) => {
      const savedReport = { ...STUB_SAVED_REPORT, vin, label: label || STUB_SAVED_REPORT.label };
      savedReports = [savedReport];
      return savedReport;
    },
    'delete /saved': () => {
      savedReports = [];
    },
    'get /layout': () => layout,
    'put /layout': body => {
      layout = body;
      return layout;
    },
  };
}
