import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { program } from 'commander';

/** Returns `DATA_DIRECTORY`, or exits with a usage error if it is unset. */
export function requireDataDirectory(): string {
  return process.env.DATA_DIRECTORY || program.error('error: DATA_DIRECTORY is not set');
}

/** For a command that needs earlier data: a mistyped directory would look like an empty one. */
export function requireExistingDataDirectory(): string {
  const dataDirectory = resolve(requireDataDirectory());
  if (!existsSync(dataDirectory)) {
    program.error(`error: DATA_DIRECTORY ${dataDirectory} does not exist`);
  }
  return dataDirectory;
}
