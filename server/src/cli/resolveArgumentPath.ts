import { resolve } from 'node:path';

/** npm runs a script in its package's directory, and keeps the caller's in `INIT_CWD`. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
