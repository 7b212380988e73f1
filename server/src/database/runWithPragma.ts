import type Sqlite from 'better-sqlite3';

/** Sets the pragma `name` to `value` for the duration of the synchronous `run`. */
export function runWithPragma<Result>(
  connection: Sqlite.Database,
  name: 'busy_timeout' | 'synchronous',
  value: number | string,
  run: () => Result,
): Result {
  const previousValue = connection.pragma(name, { simple: true });
  connection.exec(`PRAGMA ${name} = ${value}`);
  try {
    return run();
  } finally {
    connection.exec(`PRAGMA ${name} = ${previousValue}`);
  }
}
