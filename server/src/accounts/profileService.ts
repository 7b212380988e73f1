import type { EntitlementStore } from '../billing/entitlementStore.ts';
import { locateZip } from '../geography/locateZip.ts';
import type { Profile } from './profileSchema.ts';
import type { User } from './userStore.ts';

export interface ProfileService {
  getProfile(user: User): Profile;
}

export function createProfileService(entitlements: EntitlementStore): ProfileService {
  return {
    getProfile(user) {
      const entitlement = entitlements.findActiveEntitlement(user.id) ?? null;
      const location = user.zip ? locateZip(user.zip) : null;
      return {
        id: user.id,
        email: user.email,
        authProvider: user.authProvider,
        zip: user.zip,
        location: location && { city: location.city, state: location.state },
        tier: entitlement?.tier ?? 'free',
        freeSearchesUsed: user.freeSearchesUsed,
        freeSearchLimit: user.freeSearchLimit,
        entitlement,
      };
    },
  };
}
