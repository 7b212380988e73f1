import { complaintsSource } from '../government/complaints/complaintsSource.ts';
import { fuelEconomySource } from '../government/fuelEconomy/fuelEconomySource.ts';
import { investigationsSource } from '../government/investigations/investigationsSource.ts';
import { recallsSource } from '../government/recalls/recallsSource.ts';
import { safetyRatingsSource } from '../government/safetyRatings/safetyRatingsSource.ts';
import type { FileSource } from '../imports/fileSource.ts';
import { vpicWithListingsSource } from '../imports/fileSources.ts';
import { importSourceFiles } from '../imports/importPaths.ts';
import { findNewestVpicFile } from './findNewestVpicFile.ts';
import type { RemoteFile, RemoteSource } from './remoteSource.ts';

export type GovernmentOrigins = Record<'vpic' | 'nhtsa' | 'epa', string>;

const OFFICIAL_ORIGINS: GovernmentOrigins = {
  vpic: 'https://vpic.nhtsa.dot.gov',
  nhtsa: 'https://static.nhtsa.gov',
  epa: 'https://www.fueleconomy.gov',
};

export function getGovernmentOrigins(mirrorUrl: string | undefined): GovernmentOrigins {
  return mirrorUrl ? { vpic: mirrorUrl, nhtsa: mirrorUrl, epa: mirrorUrl } : OFFICIAL_ORIGINS;
}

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

function locateFiles(directoryUrl: string, ...fileNames: string[]): RemoteFile[] {
  return fileNames.map(fileName => ({ fileName, url: `${directoryUrl}/${fileName}` }));
}

/** Complaints come last because their file takes the longest to download and import. */
export function listGovernmentSources({ vpic, nhtsa, epa }: GovernmentOrigins): RemoteSource[] {
  return [
    createRemoteSource(vpicWithListingsSource, async limits => [
      await findNewestVpicFile(`${vpic}/downloads/`, limits),
    ]),
    createRemoteSource(recallsSource, () =>
      locateFiles(`${nhtsa}/odi/ffdd/rcl`, 'FLAT_RCL_PRE_2010.zip', 'FLAT_RCL_POST_2010.zip'),
    ),
    createRemoteSource(fuelEconomySource, () =>
      locateFiles(`${epa}/feg/epadata`, 'vehicles.csv.zip'),
    ),
    createRemoteSource(safetyRatingsSource, () =>
      locateFiles(`${nhtsa}/nhtsa/downloads/Safercar`, 'Safercar_data.csv'),
    ),
    createRemoteSource(investigationsSource, () =>
      locateFiles(`${nhtsa}/odi/ffdd/inv`, 'FLAT_INV.zip'),
    ),
    createRemoteSource(complaintsSource, () =>
      locateFiles(`${nhtsa}/odi/ffdd/cmpl`, 'FLAT_CMPL.zip'),
    ),
  ];
}
