import { ACCOUNT_ROUTES } from './accounts/accountRoutes.ts';
import { AUTH_ROUTES } from './auth/authRoutes.ts';
import { BILLING_ROUTES } from './billing/billingRoutes.ts';
import type { Route } from './http/defineRoute.ts';
import { HEALTH_ROUTES } from './http/healthRoutes.ts';
import { LAYOUT_ROUTES } from './layouts/layoutRoutes.ts';
import { REPORT_ROUTES } from './reports/reportRoutes.ts';
import { SECTION_ROUTES } from './reports/sectionRoutes.ts';
import { SAVED_ROUTES } from './saved/savedRoutes.ts';
import { SEARCH_ROUTES } from './searches/searchRoutes.ts';

/** Every JSON route. `createApp` serves this list and `openapi.json` describes it. */
export const ROUTES: readonly Route[] = [
  ...SECTION_ROUTES,
  ...REPORT_ROUTES,
  ...SEARCH_ROUTES,
  ...SAVED_ROUTES,
  ...LAYOUT_ROUTES,
  ...ACCOUNT_ROUTES,
  ...AUTH_ROUTES,
  ...BILLING_ROUTES,
  ...HEALTH_ROUTES,
];
