import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { OperationError } from '../operations/OperationError.ts';

/** `app` holds what users write; `catalog` holds imported government and listing data. */
export type DatabaseName = 'app' | 'catalog';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

const MAX_INITIALIZATION_ATTEMPTS = 3;

/**
 * Takes no write lock when the schema is current, so a running import does not delay it. When two
 * processes initialize one new file at once, one of them fails; its retry finds the work done.
 */
function initializeDatabase(database: Database, name: DatabaseName, attemptNumber = 1): void {
  try {
    database.$client.pragma('journal_mode = WAL');
    migrate(database, {
      migrationsFolder: fileURLToPath(new URL(`../../migrations/${name}`, import.meta.url)),
    });
  } catch (error) {
    if (attemptNumber === MAX_INITIALIZATION_ATTEMPTS) {
      throw error;
    }
    initializeDatabase(database, name, attemptNumber + 1);
  }
}

function openConnection(dataDirectory: string, name: DatabaseName): Sqlite.Database {
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    return new Sqlite(join(dataDirectory, `${name}.sqlite`));
  } catch (error) {
    throw new OperationError(`cannot use DATA_DIRECTORY ${dataDirectory}: ${error}`);
  }
}

/** Opens `<name>.sqlite` in `dataDirectory`, creating it if absent, and applies its migrations. */
export function openDatabase(dataDirectory: string, name: DatabaseName): Database {
  const connection = openConnection(dataDirectory, name);
  connection.pragma('foreign_keys = ON');
  // better-sqlite3's default in WAL mode is NORMAL, with which a power loss can undo a commit.
  connection.pragma('synchronous = FULL');
  // Overwrites deleted rows, which SQLite otherwise leaves readable in the file.
  if (name === 'app') connection.pragma('secure_delete = ON');

  const database = drizzle(connection);
  initializeDatabase(database, name);
  return database;
}
