import type { Database } from '../../database/openDatabase.ts';
import { ImportError } from '../../imports/ImportError.ts';
import type { ImportCounts } from '../../imports/runImport.ts';
import { REQUIRED_TABLES, STAGING_TABLES } from './stagingTables.ts';
import { transformStagingTables } from './transformStagingTables.ts';

export type VpicRow = (string | number | null)[];
export type RowWriter = (row: VpicRow) => void;

export interface VpicLoader {
  /**
   * Returns a writer for rows in the order of `columns`, or null if decoding does not use the table.
   * Table and column names are NHTSA's, in any case.
   */
  openTable(tableName: string, columns: string[]): RowWriter | null;
  /** Replaces the catalog's vPIC tables with the rows written so far. Counts the patterns. */
  replaceCatalogTables(): ImportCounts;
}

/**
 * Stages vPIC rows in temporary tables, which SQLite spills to disk, so tables can arrive in any
 * order and memory stays bounded. Must be used inside an import transaction.
 */
export function createVpicLoader({ $client: connection }: Database): VpicLoader {
  for (const [table, columns] of Object.entries(STAGING_TABLES)) {
    const definitions = Object.entries(columns).map(([name, type]) => `${name} ${type}`);
    connection.exec(`CREATE TEMP TABLE ${table} (${definitions.join(', ')})`);
  }
  connection.exec(
    'CREATE TEMP TABLE lookup (tablename TEXT, id INTEGER, name TEXT, PRIMARY KEY (tablename, id)) WITHOUT ROWID',
  );

  function openStagingTable(table: string, stagedColumns: string[], columns: string[]): RowWriter {
    const missingColumns = stagedColumns.filter(column => !columns.includes(column));
    if (missingColumns.length > 0) {
      throw new ImportError(`table ${table} is missing columns: ${missingColumns.join(', ')}`);
    }
    const indexes = stagedColumns.map(column => columns.indexOf(column));
    const insert = connection.prepare(
      `INSERT INTO temp.${table} VALUES (${indexes.map(() => '?').join()})`,
    );
    return row => insert.run(...indexes.map(index => row[index]));
  }

  // `element` names the lookup tables but may arrive after them, so every candidate is staged.
  function openLookupTable(table: string, columns: string[]): RowWriter | null {
    const idIndex = columns.indexOf('id');
    const nameIndex = columns.indexOf('name');
    if (idIndex === -1 || nameIndex === -1) {
      return null;
    }
    const insert = connection.prepare('INSERT OR IGNORE INTO temp.lookup VALUES (?, ?, ?)');
    return row => insert.run(table, row[idIndex], row[nameIndex]);
  }

  function countRows(table: string): number {
    return connection.prepare<[], number>(`SELECT count(*) FROM temp.${table}`).pluck().get() ?? 0;
  }

  return {
    openTable(tableName, columnNames) {
      const table = tableName.toLowerCase();
      const columns = columnNames.map(name => name.toLowerCase());
      const stagedColumns = STAGING_TABLES[table];
      return stagedColumns
        ? openStagingTable(table, Object.keys(stagedColumns), columns)
        : openLookupTable(table, columns);
    },

    replaceCatalogTables() {
      const emptyTables = REQUIRED_TABLES.filter(table => countRows(table) === 0);
      if (emptyTables.length > 0) {
        throw new ImportError(`required tables are missing or empty: ${emptyTables.join(', ')}`);
      }
      const rowCount = countRows('pattern');
      const dataDate = connection
        .prepare<[], string | null>(
          'SELECT date(max(coalesce(updatedon, createdon))) FROM temp.pattern',
        )
        .pluck()
        .get();
      transformStagingTables(connection);
      for (const table of [...Object.keys(STAGING_TABLES), 'lookup']) {
        connection.exec(`DROP TABLE temp.${table}`);
      }
      return { rowCount, dataDate };
    },
  };
}
