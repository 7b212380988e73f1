import { program } from 'commander';

/** Returns `DATA_DIRECTORY`, or exits with a usage error if it is unset. */
export function requireDataDirectory(): string {
  return process.env.DATA_DIRECTORY || program.error('error: DATA_DIRECTORY is not set');
}
