import Sqlite from 'better-sqlite3';

const SELECT_TABLE_NAMES = `
  SELECT name FROM sqlite_schema WHERE type = 'table' AND name != '__drizzle_migrations'`;

/** Returns every row of the database file at `path`, by table name. */
export function readTables(path: string): Record<string, unknown[]> {
  const connection = new Sqlite(path);
  const tableNames = connection.prepare<[], string>(SELECT_TABLE_NAMES).pluck().all();
  const entries = tableNames.map(name => [
    name,
    connection.prepare(`SELECT * FROM "${name}"`).all(),
  ]);
  connection.close();
  return Object.fromEntries(entries);
}
