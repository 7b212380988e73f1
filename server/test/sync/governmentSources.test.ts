import { expect, test } from 'vitest';
import { FILE_SOURCES } from '../../src/imports/fileSources.ts';
import { listGovernmentSources } from '../../src/sync/governmentSources.ts';
import { startFileServer } from '../support/startFileServer.ts';

test.each(FILE_SOURCES)('lists files that the $key importer recognizes', async fileSource => {
  const { url } = await startFileServer({ '/downloads/': 'vPICList_lite_2026_12.plain.zip' });
  const sources = listGovernmentSources({ vpic: url, nhtsa: url, epa: url });

  const files = (await sources.find(({ key }) => key === fileSource.key)?.listFiles({})) ?? [];

  expect(files).not.toEqual([]);
  expect(files.filter(({ fileName }) => !fileSource.fileNamePattern.test(fileName))).toEqual([]);
});
