import type Sqlite from 'better-sqlite3';
import type { Database } from '../../database/openDatabase.ts';

export interface WmiRow {
  wmi: string;
  manufacturer: string | null;
  makeIds: string;
  vehicleTypeId: number | null;
  truckTypeId: number | null;
}

export interface ModelRow {
  make: string;
  model: string;
}

type WmiYear = { wmi: string; year: number };
type PatternRow = [priority: number, key: string, attributes: string, matchesSerial: 0 | 1 | null];
type SpecRow = [requiredAttributes: string, attributes: string];

export interface VpicQueries {
  wmi: Sqlite.Statement<[wmi: string, now: string], WmiRow>;
  yearOverride: Sqlite.Statement<[descriptor: string], number>;
  hasSchema: Sqlite.Statement<[WmiYear], 1>;
  /** Patterns that match `descriptor`. `matchesSerial` is null if a pattern ignores `serial`. */
  patterns: Sqlite.Statement<[WmiYear & { descriptor: string; serial: string }], PatternRow>;
  patternKeys: Sqlite.Statement<[WmiYear], string>;
  engineAttributes: Sqlite.Statement<[name: string], string>;
  model: Sqlite.Statement<[modelId: number], ModelRow>;
  specs: Sqlite.Statement<[WmiRow & { modelId: number; year: number }], SpecRow>;
  elementWeights: Sqlite.Statement<[], { elementId: number; weight: number }>;
}

const LINK_FILTER = 'wmi = :wmi AND :year BETWEEN year_from AND year_to';
const LINKED_PATTERNS = `vpic_schema_links CROSS JOIN vpic_patterns USING (schema_id) WHERE ${LINK_FILTER}`;

/** Prepares the decoder's statements on the driver, whose array and scalar rows cost the least. */
export function createVpicQueries({ $client: connection }: Database): VpicQueries {
  const queries: VpicQueries = {
    wmi: connection.prepare(`
      SELECT wmi, manufacturer, make_ids AS makeIds, vehicle_type_id AS vehicleTypeId,
        truck_type_id AS truckTypeId
      FROM vpic_wmis WHERE wmi = ? AND public_at <= ?`),
    yearOverride: connection.prepare('SELECT year FROM vpic_year_overrides WHERE descriptor = ?'),
    hasSchema: connection.prepare(`SELECT 1 FROM vpic_schema_links WHERE ${LINK_FILTER}`),
    patterns: connection.prepare(`
      SELECT year_from, key, attributes, :serial GLOB serial_glob
      FROM ${LINKED_PATTERNS} AND :descriptor GLOB descriptor_glob`),
    patternKeys: connection.prepare(`SELECT DISTINCT key FROM ${LINKED_PATTERNS}`),
    engineAttributes: connection.prepare(
      'SELECT attributes FROM vpic_engine_models WHERE name = ?',
    ),
    model: connection.prepare('SELECT make, model FROM vpic_models WHERE id = ?'),
    specs: connection.prepare(`
      SELECT required_attributes, attributes FROM vpic_specs
      WHERE model_id = :modelId AND ifnull(year, :year) = :year AND vehicle_type_id = :vehicleTypeId
        AND make_id IN (SELECT value FROM json_each(:makeIds))`),
    elementWeights: connection.prepare(
      'SELECT element_id AS elementId, weight FROM vpic_element_weights',
    ),
  };

  const { yearOverride, hasSchema, patternKeys, engineAttributes, patterns, specs } = queries;
  [yearOverride, hasSchema, patternKeys, engineAttributes].forEach(query => query.pluck());
  [patterns, specs].forEach(query => query.raw());
  return queries;
}
