import { createSourceRegistry } from '../../imports/sourceRegistry.ts';
import { defineSection } from '../../reports/defineSection.ts';
import { LISTINGS_SOURCE } from '../feeds/listingsSource.ts';
import { createListingStore } from '../listings/listingStore.ts';
import { createPaletteReader } from './createPaletteReader.ts';
import { listPaintCodes, PAINT_TABLE_SOURCE } from './paintCodes.ts';
import { type Paint, paintSchema } from './paintSchema.ts';
import { findPaintListing, resolvePaint } from './resolvePaint.ts';

export const paintSection = defineSection({
  name: 'paint',
  dataSchema: paintSchema,
  createReader({ catalog }) {
    const store = createListingStore(catalog);
    const sources = createSourceRegistry(catalog);
    const readPalette = createPaletteReader(catalog);

    return ({ vehicle }) => {
      const listing = findPaintListing(store.listListings(vehicle.vin));
      const modelPalette = readPalette(vehicle);
      const hasModelPalette = modelPalette.length > 0;
      const knownCodes = listPaintCodes(vehicle.make);
      const data: Paint = {
        ...resolvePaint(vehicle.make, listing),
        palette: hasModelPalette ? modelPalette : knownCodes,
        paletteScope: hasModelPalette ? 'model' : 'make',
        knownCodes,
      };

      if (listing) {
        return { status: 'available', source: listing.feedName, asOf: listing.lastSeenAt, data };
      }
      const feedSource = sources.getSource(LISTINGS_SOURCE.key);
      if (hasModelPalette && feedSource) {
        return { status: 'available', source: feedSource.label, asOf: feedSource.importedAt, data };
      }
      // Available even with no colors, so that the user can still enter the door label's code.
      return { status: 'available', ...PAINT_TABLE_SOURCE, data };
    };
  },
});
