import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';

/** How a government source identifies a vehicle. */
export interface ModelYear {
  make: string;
  year: number;
  model: string;
}

export const MODEL_YEAR_PLACEHOLDERS = {
  make: sql.placeholder('make'),
  year: sql.placeholder('year'),
  model: sql.placeholder('model'),
};

/** Returns the condition of a prepared query with the parameters `make` and `year`. */
export function matchMakeAndYear(table: { make: Column; year: Column }): SQL | undefined {
  return and(
    eq(table.make, MODEL_YEAR_PLACEHOLDERS.make),
    eq(table.year, MODEL_YEAR_PLACEHOLDERS.year),
  );
}
