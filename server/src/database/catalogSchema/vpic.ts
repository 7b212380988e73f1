import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// NHTSA's vPIC, denormalized so that a decode needs a few index lookups. Each `attributes` column
// is a JSON array of the `StoredAttribute` tuples that decoder/vpic/attributes.ts describes.

/** World manufacturer identifiers: VIN positions 1-3, plus 12-14 for small manufacturers. */
export const vpicWmis = sqliteTable('vpic_wmis', {
  wmi: text('wmi').primaryKey(),
  manufacturer: text('manufacturer'),
  /** A JSON array of vPIC make ids. */
  makeIds: text('make_ids').notNull(),
  vehicleTypeId: integer('vehicle_type_id'),
  truckTypeId: integer('truck_type_id'),
  publicAt: text('public_at').notNull(),
});

/** Model years that override the year code of VIN position 10. */
export const vpicYearOverrides = sqliteTable('vpic_year_overrides', {
  descriptor: text('descriptor').primaryKey(),
  year: integer('year').notNull(),
});

export const vpicSchemaLinks = sqliteTable(
  'vpic_schema_links',
  {
    wmi: text('wmi').notNull(),
    schemaId: integer('schema_id').notNull(),
    yearFrom: integer('year_from').notNull(),
    yearTo: integer('year_to').notNull(),
  },
  table => [
    index('vpic_schema_links_wmi').on(table.wmi, table.yearTo, table.yearFrom, table.schemaId),
  ],
);

/** One row per schema and pattern key, with the key split into two SQLite GLOB patterns. */
export const vpicPatterns = sqliteTable(
  'vpic_patterns',
  {
    schemaId: integer('schema_id').notNull(),
    key: text('key').notNull(),
    /** Matches VIN positions 4-8, `|` and positions 10-11. */
    descriptorGlob: text('descriptor_glob').notNull(),
    /** Matches VIN positions 12-17; null when the key does not constrain them. */
    serialGlob: text('serial_glob'),
    attributes: text('attributes').notNull(),
  },
  table => [index('vpic_patterns_schema').on(table.schemaId, table.descriptorGlob)],
);

export const vpicModels = sqliteTable('vpic_models', {
  id: integer('id').primaryKey(),
  make: text('make').notNull(),
  model: text('model').notNull(),
});

export const vpicEngineModels = sqliteTable('vpic_engine_models', {
  /** Trimmed and in lower case. */
  name: text('name').primaryKey(),
  attributes: text('attributes').notNull(),
});

/** Attributes that apply to a model when the VIN decodes to all of `required_attributes`. */
export const vpicSpecs = sqliteTable(
  'vpic_specs',
  {
    modelId: integer('model_id').notNull(),
    /** Null applies to every model year. */
    year: integer('year'),
    makeId: integer('make_id').notNull(),
    vehicleTypeId: integer('vehicle_type_id'),
    requiredAttributes: text('required_attributes').notNull(),
    attributes: text('attributes').notNull(),
  },
  table => [index('vpic_specs_model').on(table.modelId, table.year)],
);

/** The weights that rank two candidate model years. */
export const vpicElementWeights = sqliteTable('vpic_element_weights', {
  elementId: integer('element_id').primaryKey(),
  weight: integer('weight').notNull(),
});
