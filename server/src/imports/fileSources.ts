import { vpicSource } from '../decoder/import/vpicSource.ts';
import { GOVERNMENT_SOURCES } from '../government/governmentSources.ts';
import { decodeListings } from '../market/feeds/decodeListings.ts';
import type { FileSource } from './fileSource.ts';

export const vpicWithListingsSource: FileSource = {
  ...vpicSource,
  async importFiles(catalog, files) {
    const counts = await vpicSource.importFiles(catalog, files);
    decodeListings(catalog, new Date());
    return counts;
  },
};

/** Every source that the `import` command recognizes, in import order. */
export const FILE_SOURCES: readonly FileSource[] = [vpicWithListingsSource, ...GOVERNMENT_SOURCES];
