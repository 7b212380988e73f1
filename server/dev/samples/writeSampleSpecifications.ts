import type Sqlite from 'better-sqlite3';
import type { VpicLoader } from '../../src/decoder/import/createVpicLoader.ts';
import { ELEMENT } from '../../src/decoder/vpic/elements.ts';
import { getWmi } from '../../src/decoder/vpic/modelYears.ts';
import { getVinKey } from '../../src/decoder/vpic/patternKey.ts';
import { SAMPLE_SPECIFICATIONS } from './sampleSpecifications.ts';

/** Higher than every id in vPIC. */
const FIRST_SAMPLE_ID = 100_000_000;
/** A link's first year is also its priority, so the snapshot's own patterns take precedence. */
const FIRST_YEAR = 1980;
/** The key ends after the year code, so it matches every plant and serial number. */
const KEY_LENGTH = 7;

/** Writes one vPIC schema per sample vehicle, with a pattern for each value that `snapshot` lacks. */
export function writeSampleSpecifications(snapshot: Sqlite.Database, loader: VpicLoader): void {
  const selectWmiId = snapshot
    .prepare<[string], number>('SELECT Id FROM Wmi WHERE Wmi = ?')
    .pluck();
  const selectLookupTable = snapshot
    .prepare<[number], string | null>('SELECT LookupTable FROM Element WHERE Id = ?')
    .pluck();
  let lastId = FIRST_SAMPLE_ID;

  function insertRow(table: string, fields: Record<string, string | number | null>): number {
    lastId += 1;
    const row = { id: lastId, createdon: null, updatedon: null, ...fields };
    loader.openTable(table, Object.keys(row))?.(Object.values(row));
    return row.id;
  }

  for (const [vin, specification] of Object.entries(SAMPLE_SPECIFICATIONS)) {
    const values = new Map(Object.entries(specification));
    const keys = getVinKey(vin).slice(0, KEY_LENGTH);
    const wmiid = selectWmiId.get(getWmi(vin)) ?? null;
    const vinschemaid = insertRow('vinschema', { tobeqced: null });
    insertRow('wmi_vinschema', { wmiid, vinschemaid, yearfrom: FIRST_YEAR, yearto: null });

    for (const [elementName, elementid] of Object.entries(ELEMENT)) {
      const value = values.get(elementName);
      if (value !== undefined) {
        const lookupTable = selectLookupTable.get(elementid);
        const attributeid = String(lookupTable ? insertRow(lookupTable, { name: value }) : value);
        insertRow('pattern', { vinschemaid, keys, elementid, attributeid });
      }
    }
  }
}
