import type { EntitlementStore } from '../billing/entitlementStore.ts';
import { ProblemError } from '../http/problems.ts';
import type { SavedReportStore } from '../saved/savedReportStore.ts';
import type { SearchStore } from '../searches/searchStore.ts';

type AccessReason = 'subscription' | 'recentSearch' | 'savedReport';

export interface ReportAccessPolicy {
  /** Returns why the user may open the report of `vin` without a charge, if there is a reason. */
  findAccessReason(userId: string, vin: string): AccessReason | undefined;
  /** Throws `reportAccessDenied` when `findAccessReason` finds none. */
  requireAccess(userId: string, vin: string): void;
}

interface ReportAccessDependencies {
  entitlements: EntitlementStore;
  savedReports: SavedReportStore;
  searchHistory: SearchStore;
}

export function createReportAccessPolicy({
  entitlements,
  savedReports,
  searchHistory,
}: ReportAccessDependencies): ReportAccessPolicy {
  function findAccessReason(userId: string, vin: string): AccessReason | undefined {
    if (entitlements.findActiveEntitlement(userId)) return 'subscription';
    if (searchHistory.hasUnexpiredSearch(userId, vin)) return 'recentSearch';
    if (savedReports.findSavedLabel(userId, vin) !== undefined) return 'savedReport';
    return undefined;
  }

  return {
    findAccessReason,

    requireAccess(userId, vin) {
      if (!findAccessReason(userId, vin)) throw new ProblemError('reportAccessDenied');
    },
  };
}
