import { addHours } from 'date-fns/addHours';
import type { User, UserStore } from '../accounts/userStore.ts';
import type { Vehicle } from '../decoder/vehicleSchema.ts';
import type { StoreDependencies } from '../dependencies.ts';
import { ProblemError } from '../http/problems.ts';
import { formatVehicleLabel } from '../reports/formatVehicleLabel.ts';
import type { ReportAccessPolicy } from '../reports/reportAccessPolicy.ts';
import type { RecentSearch } from './recentSearchSchema.ts';
import type { SearchStore } from './searchStore.ts';

/** In hours, so that daylight saving time in the server's time zone does not change it. */
const ACCESS_DURATION_HOURS = 30 * 24;

export interface SearchService {
  /** Charges one free search unless `user` can already open the report. Throws `quotaExceeded`. */
  recordSearch(user: User, vehicle: Vehicle): void;
  listRecentSearches(userId: string): RecentSearch[];
}

interface SearchDependencies extends StoreDependencies {
  reportAccess: ReportAccessPolicy;
  searchHistory: SearchStore;
  users: UserStore;
}

export function createSearchService(dependencies: SearchDependencies): SearchService {
  const { appDatabase, clock, reportAccess, searchHistory, users } = dependencies;

  function chargeAndAddSearch(user: User, vehicle: Vehicle): void {
    const accessReason = reportAccess.findAccessReason(user.id, vehicle.vin);
    const chargedQuota = accessReason === undefined;
    if (chargedQuota && !users.chargeFreeSearch(user.id)) throw new ProblemError('quotaExceeded');

    const grantsAccess = chargedQuota || accessReason === 'subscription';
    searchHistory.addSearch({
      userId: user.id,
      vin: vehicle.vin,
      label: formatVehicleLabel(vehicle),
      zip: user.zip,
      chargedQuota,
      accessExpiresAt: grantsAccess ? addHours(clock(), ACCESS_DURATION_HOURS).toISOString() : null,
    });
  }

  return {
    recordSearch(user, vehicle) {
      // `immediate` takes the write lock before the access check, because the CLI also writes.
      appDatabase.transaction(() => chargeAndAddSearch(user, vehicle), { behavior: 'immediate' });
    },

    listRecentSearches(userId) {
      return searchHistory.listRecentSearches(userId).map(search => ({
        ...search,
        isFreeToOpen: reportAccess.findAccessReason(userId, search.vin) !== undefined,
      }));
    },
  };
}
