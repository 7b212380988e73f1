import type Sqlite from 'better-sqlite3';
import { ELEMENT } from '../vpic/elements.ts';
import { toDescriptorGlob, toSerialGlob } from '../vpic/patternKey.ts';

/** Make, manufacturer, model year and vehicle type never come from a pattern. */
const DERIVED_ELEMENT_IDS = [26, 27, 29, 39];
const OPEN_YEAR_TO = 9999;

/** PostgreSQL writes true as `t` and SQLite as 1. Null counts as false. */
function buildIsTrue(column: string): string {
  return `ifnull(${column} IN ('t', 1), 0)`;
}

/** Builds a query for the public rows of `table`, each with its attribute id resolved to `value`. */
function buildAttributeQuery(table: string): string {
  return `
    SELECT source.*, ifnull(unixepoch(coalesce(updatedon, createdon), 'subsec'), 0) AS changedat,
      iif(element.lookuptable IS NULL OR element.id = ${ELEMENT.modelId}, attributeid, lookup.name) AS value
    FROM ${table} AS source
    CROSS JOIN element ON element.id = source.elementid
    LEFT JOIN lookup ON lookup.tablename = lower(element.lookuptable) AND lookup.id = attributeid
    WHERE element.decode IS NOT NULL AND NOT ${buildIsTrue('element.isprivate')}
      AND element.id NOT IN (${DERIVED_ELEMENT_IDS.join()})`;
}

const ATTRIBUTES_JSON = 'json_group_array(json_array(elementid, value, changedat, attribute.id))';

/** The query that fills each catalog table, in the table's column order. */
const TABLE_QUERIES = {
  vpic_wmis: `
    SELECT upper(wmi.wmi), manufacturer.name, json_group_array(wmi_make.makeid), vehicletypeid,
      trucktypeid, publicavailabilitydate
    FROM wmi
    LEFT JOIN manufacturer ON manufacturer.id = wmi.manufacturerid
    LEFT JOIN wmi_make ON wmi_make.wmiid = wmi.id
    WHERE publicavailabilitydate IS NOT NULL
    GROUP BY 1`,

  vpic_year_overrides: 'SELECT descriptor, max(modelyear) FROM vindescriptor GROUP BY 1',

  vpic_schema_links: `
    SELECT upper(wmi.wmi), vinschemaid, yearfrom, ifnull(yearto, ${OPEN_YEAR_TO})
    FROM wmi_vinschema
    JOIN wmi ON wmi.id = wmiid
    JOIN vinschema ON vinschema.id = vinschemaid
    WHERE NOT ${buildIsTrue('tobeqced')}`,

  vpic_patterns: `
    SELECT vinschemaid, keys, to_descriptor_glob(keys), to_serial_glob(keys), ${ATTRIBUTES_JSON}
    FROM (${buildAttributeQuery('pattern')}) AS attribute
    GROUP BY vinschemaid, keys`,

  // The vPIC API reports makes in upper case, although its table mixes cases.
  vpic_models: `
    SELECT model.id, upper(trim(make.name)), trim(model.name)
    FROM make_model
    JOIN make ON make.id = makeid
    JOIN model ON model.id = modelid
    GROUP BY 1`,

  vpic_engine_models: `
    SELECT lower(trim(enginemodel.name)), ${ATTRIBUTES_JSON}
    FROM (${buildAttributeQuery('enginemodelpattern')}) AS attribute
    JOIN enginemodel ON enginemodel.id = enginemodelid
    GROUP BY 1`,

  vpic_specs: `
    WITH spec AS (
      SELECT vspecschemapatternid AS id,
        ${ATTRIBUTES_JSON} FILTER (WHERE ${buildIsTrue('iskey')}) AS required_attributes,
        ${ATTRIBUTES_JSON} FILTER (WHERE NOT ${buildIsTrue('iskey')}) AS attributes
      FROM (${buildAttributeQuery('vehiclespecpattern')}) AS attribute
      GROUP BY 1
    )
    SELECT modelid, year, makeid, vehicletypeid, required_attributes, attributes
    FROM spec
    JOIN vspecschemapattern USING (id)
    JOIN vehiclespecschema ON vehiclespecschema.id = schemaid
    JOIN vehiclespecschema_model ON vehiclespecschema_model.vehiclespecschemaid = schemaid
    LEFT JOIN vehiclespecschema_year ON vehiclespecschema_year.vehiclespecschemaid = schemaid
    WHERE NOT ${buildIsTrue('tobeqced')}`,

  vpic_element_weights: 'SELECT id, weight FROM element WHERE weight IS NOT NULL',
};

/** Replaces the catalog's vPIC tables with the contents of the staging tables. */
export function transformStagingTables(connection: Sqlite.Database): void {
  connection.function('to_descriptor_glob', { deterministic: true }, toDescriptorGlob);
  connection.function('to_serial_glob', { deterministic: true }, toSerialGlob);
  for (const [table, query] of Object.entries(TABLE_QUERIES)) {
    connection.exec(`DELETE FROM ${table}; INSERT INTO ${table} ${query}`);
  }
}
