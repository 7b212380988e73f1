import { vpicSource } from '../decoder/import/vpicSource.ts';
import type { FileSource } from '../imports/fileSource.ts';
import { importSourceFiles } from '../imports/importPaths.ts';
import { findNewestVpicFile } from './findNewestVpicFile.ts';
import type { RemoteSource } from './remoteSource.ts';

export type GovernmentOrigins = Record<'vpic' | 'nhtsa' | 'epa', string>;

export const OFFICIAL_ORIGINS: GovernmentOrigins = {
  vpic: 'https://vpic.nhtsa.dot.gov',
  nhtsa: 'https://static.nhtsa.gov',
  epa: 'https://www.fueleconomy.gov',
};

function createRemoteSource(
  source: FileSource,
  listFiles: RemoteSource['listFiles'],
): RemoteSource {
  return {
    key: source.key,
    label: source.label,
    listFiles,
    importFiles: (catalog, paths, options) => importSourceFiles(catalog, source, paths, options),
  };
}

export function listGovernmentSources({ vpic }: GovernmentOrigins): RemoteSource[] {
  return [
    createRemoteSource(vpicSource, async limits => [
      await findNewestVpicFile(`${vpic}/downloads/`, limits),
    ]),
  ];
}
