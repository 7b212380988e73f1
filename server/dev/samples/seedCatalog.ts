import { openDatabase } from '../../src/database/openDatabase.ts';
import { seedGovernmentData } from './government/seedGovernmentData.ts';
import { seedListings } from './listings/seedListings.ts';
import { seedVpic } from './seedVpic.ts';

/** Fills the catalog in `dataDirectory` with offline data for each source that has no real data. */
export async function seedCatalog(dataDirectory: string): Promise<void> {
  const catalog = openDatabase(dataDirectory, 'catalog');
  try {
    await seedVpic(catalog);
    await seedGovernmentData(catalog);
    await seedListings(catalog);
  } finally {
    catalog.$client.close();
  }
}
