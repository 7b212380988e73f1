import { and, eq, gte, min, sql } from 'drizzle-orm';
import { listings } from '../database/catalogSchema/listings.ts';
import { defineSection } from '../reports/defineSection.ts';
import { findWarrantyCoverages, getTermsYear } from './findWarrantyCoverages.ts';
import { warrantySchema } from './warrantySchema.ts';

export const warrantySection = defineSection({
  name: 'warranty',
  dataSchema: warrantySchema,
  createReader({ catalog }) {
    // When feeds disagree, the earliest date is the one that cannot overstate the coverage.
    const selectInServiceDate = catalog
      .select({ date: min(listings.inServiceDate) })
      .from(listings)
      .where(
        and(
          eq(listings.vin, sql.placeholder('vin')),
          gte(listings.inServiceDate, sql.placeholder('minDate')),
        ),
      )
      .prepare();

    return ({ vehicle }) => {
      const row = selectInServiceDate.get({
        vin: vehicle.vin,
        minDate: `${vehicle.year - 1}-01-01`,
      });
      return {
        status: 'available',
        source: 'Usual factory terms',
        asOf: String(getTermsYear(vehicle)),
        data: { coverages: findWarrantyCoverages(vehicle), inServiceDate: row?.date ?? null },
      };
    };
  },
});
