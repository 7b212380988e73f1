import type { SectionName } from '../api/sectionTypes';

/**
 * The keys of an account's query cache. A section's ZIP and mileage are part of its value, not its
 * key, so that editing them cannot cause a cache miss while offline.
 */
export const queryKeys = {
  profile: ['profile'],
  recentSearches: ['recentSearches'],
  savedReports: ['savedReports'],
  layout: ['layout'],
  reports: ['report'],
  tiers: ['tiers'],
  getReportKey: (vin: string) => ['report', vin],
  getHeaderKey: (vin: string) => ['report', vin, 'header'],
  getSectionKey: (vin: string, name: SectionName) => ['report', vin, name],
  getStoredSectionKey: (vin: string, name: SectionName) => ['storedSection', vin, name],
};
