import { type AccountDeleter, createAccountDeleter } from './accounts/createAccountDeleter.ts';
import {
  createDeletionLinkService,
  type DeletionLinkService,
} from './accounts/deletionLinkService.ts';
import { createProfileService, type ProfileService } from './accounts/profileService.ts';
import { createUserStore, type UserStore } from './accounts/userStore.ts';
import { createMagicLinkStore } from './auth/magicLinkStore.ts';
import {
  createProviderSignInService,
  type ProviderSignInService,
} from './auth/providerSignInService.ts';
import { createSessionStore, type SessionStore } from './auth/sessionStore.ts';
import { createSignInService, type SignInService } from './auth/signInService.ts';
import { type BillingService, createBillingService } from './billing/billingService.ts';
import { createEntitlementStore, type EntitlementStore } from './billing/entitlementStore.ts';
import type { AppDependencies } from './dependencies.ts';
import { createLayoutStore, type LayoutStore } from './layouts/layoutStore.ts';
import { createListingStore } from './market/listings/listingStore.ts';
import { createSourceStatusReader, type SourceStatus } from './operations/sourceStatus.ts';
import { createReportAccessPolicy, type ReportAccessPolicy } from './reports/reportAccessPolicy.ts';
import {
  createReportHeaderService,
  type ReportHeaderService,
} from './reports/reportHeaderService.ts';
import { createReportInputsStore, type ReportInputsStore } from './reports/reportInputsStore.ts';
import { createReportService, type ReportService } from './reports/reportService.ts';
import {
  createSectionResponseCache,
  type SectionResponseCache,
} from './reports/sectionResponseCache.ts';
import { createSavedReportStore, type SavedReportStore } from './saved/savedReportStore.ts';
import { createSearchService, type SearchService } from './searches/searchService.ts';
import { createSearchStore, type SearchStore } from './searches/searchStore.ts';

/** What route handlers receive. Each member is created once, with its prepared statements. */
export interface Services {
  deleteAccount: AccountDeleter;
  deletionLinks: DeletionLinkService;
  billing: BillingService;
  entitlements: EntitlementStore;
  layouts: LayoutStore;
  listSourceStatuses: () => SourceStatus[];
  profiles: ProfileService;
  providerSignIn: ProviderSignInService;
  reportAccess: ReportAccessPolicy;
  reportHeaders: ReportHeaderService;
  reportInputs: ReportInputsStore;
  reports: ReportService;
  savedReports: SavedReportStore;
  searches: SearchService;
  searchHistory: SearchStore;
  sectionResponses: SectionResponseCache;
  sessions: SessionStore;
  signIn: SignInService;
  users: UserStore;
}

export function createServices(dependencies: AppDependencies): Services {
  const stores = {
    entitlements: createEntitlementStore(dependencies),
    layouts: createLayoutStore(dependencies),
    listings: createListingStore(dependencies.catalog),
    magicLinks: createMagicLinkStore(dependencies),
    reportInputs: createReportInputsStore(dependencies),
    savedReports: createSavedReportStore(dependencies),
    searchHistory: createSearchStore(dependencies),
    sessions: createSessionStore(dependencies),
    users: createUserStore(dependencies),
  };
  const profiles = createProfileService(stores.entitlements);
  const reportAccess = createReportAccessPolicy(stores);
  const reports = createReportService(dependencies);
  const signIn = createSignInService({ ...dependencies, ...stores, profiles });

  return {
    ...stores,
    billing: createBillingService(dependencies),
    deleteAccount: createAccountDeleter(dependencies),
    deletionLinks: createDeletionLinkService(dependencies, stores.users),
    listSourceStatuses: createSourceStatusReader(dependencies),
    profiles,
    providerSignIn: createProviderSignInService({ ...dependencies, ...stores, signIn }),
    reportAccess,
    reportHeaders: createReportHeaderService({ ...dependencies, ...stores, reports }),
    reports,
    searches: createSearchService({ ...dependencies, ...stores, reportAccess }),
    sectionResponses: createSectionResponseCache(dependencies, reports),
    signIn,
  };
}
