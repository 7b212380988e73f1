import type { FileSource } from '../../imports/fileSource.ts';
import { createVpicLoader } from './createVpicLoader.ts';
import { readPostgresDump } from './readPostgresDump.ts';

export const vpicSource: FileSource = {
  key: 'vpic',
  label: 'NHTSA vPIC',
  fileNamePattern: /^vPICList_lite_\d{4}_\d{2}\.(plain\.zip|sql|sql\.gz)$/i,

  async importFiles(catalog, files) {
    // Each monthly dump is complete, and its name sorts by date.
    const newestFile = files.reduce((newest, file) =>
      file.name.localeCompare(newest.name) > 0 ? file : newest,
    );
    const loader = createVpicLoader(catalog);
    await readPostgresDump(newestFile, loader.openTable);
    return loader.replaceCatalogTables();
  },
};
