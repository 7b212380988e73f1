import { existsSync, readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import type { Database } from '../../src/database/openDatabase.ts';
import { runImport } from '../../src/imports/runImport.ts';
import type { RemoteSource } from '../../src/sync/remoteSource.ts';
import { syncSources } from '../../src/sync/syncSources.ts';
import { openTestCatalog } from '../support/importFiles.ts';
import { type FileServer, startFileServer } from '../support/startFileServer.ts';

let server: FileServer;
let catalog: Database;
let imports: { paths: string[]; contents: string[] }[];

beforeEach(async () => {
  server = await startFileServer({ '/first.txt': 'first', '/second.txt': 'second' });
  catalog = openTestCatalog();
  imports = [];
});

/** Returns a source that records its imports. An import with an empty file fails. */
function createSource(key: string, fileNames = ['first.txt', 'second.txt']): RemoteSource {
  return {
    key,
    label: key,
    listFiles: () => fileNames.map(fileName => ({ fileName, url: `${server.url}/${fileName}` })),
    importFiles(_catalog, paths) {
      const contents = paths.map(path => readFileSync(path, 'utf8'));
      imports.push({ paths, contents });
      return runImport(catalog, {
        source: { key, label: key, isSample: false },
        writeRows: () => ({ rowCount: contents.includes('') ? 0 : 1 }),
      });
    },
  };
}

async function runSync(sources = [createSource('recalls')]) {
  return (await syncSources(catalog, sources)).map(result => result.status);
}

test('does not import a source whose files are unchanged', async () => {
  await runSync();

  expect(await runSync()).toEqual(['unchanged']);
  expect(imports).toHaveLength(1);
});

test('imports both files of a source when one changes', async () => {
  await runSync();
  server.files['/second.txt'] = 'revised';

  await runSync();

  expect(imports[1]?.contents).toEqual(['first', 'revised']);
});

test('keeps the validators of both files after one changes', async () => {
  await runSync();
  server.files['/second.txt'] = 'revised';
  await runSync();

  expect(await runSync()).toEqual(['unchanged']);
});

test('stores no validator when the import fails', async () => {
  await runSync();
  server.files['/second.txt'] = '';
  await runSync();

  expect(await runSync()).toEqual(['failed']);
});

test('downloads again after another import has replaced the source', async () => {
  await runSync();
  await runImport(catalog, {
    source: { key: 'recalls', label: 'recalls', isSample: false },
    importedAt: new Date('2020-01-01'),
    writeRows: () => ({ rowCount: 1 }),
  });

  expect(await runSync()).toEqual(['imported']);
});

test('continues with the next source after a failed download', async () => {
  const sources = [createSource('ratings', ['missing.txt']), createSource('recalls')];

  expect(await runSync(sources)).toEqual(['failed', 'imported']);
});

test('deletes the downloads after a failed import', async () => {
  server.files['/second.txt'] = '';

  await runSync();

  expect(imports[0]?.paths.map(existsSync)).toEqual([false, false]);
});
