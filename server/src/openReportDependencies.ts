import { getSystemTime } from './clock.ts';
import { openDatabase } from './database/openDatabase.ts';
import { createVinDecoder } from './decoder/createVinDecoder.ts';
import type { ReportDependencies } from './dependencies.ts';

/** Opens both databases in `dataDirectory`. The server, the CLI and the dev server start here. */
export function openReportDependencies(dataDirectory: string): ReportDependencies {
  const catalog = openDatabase(dataDirectory, 'catalog');
  return {
    appDatabase: openDatabase(dataDirectory, 'app'),
    catalog,
    clock: getSystemTime,
    decoder: createVinDecoder(catalog),
  };
}
