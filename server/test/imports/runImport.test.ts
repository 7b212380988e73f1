import { EventEmitter, once } from 'node:events';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import type { Database } from '../../src/database/openDatabase.ts';
import { cacheUntilImport } from '../../src/imports/catalogCache.ts';
import { type ImportJob, runImport } from '../../src/imports/runImport.ts';
import { createSourceRegistry, describeSampleSource } from '../../src/imports/sourceRegistry.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { openTestCatalog } from '../support/importFiles.ts';

const REAL_SOURCE = { key: 'colors', label: 'Color list', isSample: false };
const SAMPLE_SOURCE = describeSampleSource('colors');

let dataDirectory: string;
let catalog: Database;

beforeEach(() => {
  dataDirectory = createTemporaryDirectory();
  catalog = openTestCatalog(dataDirectory);
  catalog.$client.exec("CREATE TABLE colors AS SELECT 'initial' AS name");
});

function readColor(database: Database): unknown {
  return database.$client.prepare('SELECT name FROM colors').pluck().get();
}

function importColor(
  database: Database,
  color: string,
  { beforeCommit, ...job }: Partial<ImportJob> & { beforeCommit?: () => unknown } = {},
): Promise<unknown> {
  return runImport(database, {
    source: REAL_SOURCE,
    async writeRows() {
      database.$client.prepare('UPDATE colors SET name = ?').run(color);
      await beforeCommit?.();
      return { rowCount: 1 };
    },
    ...job,
  });
}

test('registers the label, date and row count of the source', async () => {
  await importColor(catalog, 'red', { importedAt: new Date('2026-03-01') });

  expect(createSourceRegistry(catalog).listSources()).toEqual([
    { ...REAL_SOURCE, rowCount: 1, dataDate: null, importedAt: '2026-03-01T00:00:00.000Z' },
  ]);
});

test('rolls back when writeRows rejects', async () => {
  const result = importColor(catalog, 'red', {
    beforeCommit: () => Promise.reject(new Error('failed')),
  });

  await expect(result).rejects.toThrow('failed');
  expect(readColor(catalog)).toBe('initial');
});

test('refuses a rowCount of 0', async () => {
  const result = runImport(catalog, { source: REAL_SOURCE, writeRows: () => ({ rowCount: 0 }) });

  await expect(result).rejects.toThrow('no usable rows');
});

test('a sample never replaces real data', async () => {
  await importColor(catalog, 'real');

  expect(await importColor(catalog, 'sample', { source: SAMPLE_SOURCE })).toBeNull();
  expect(readColor(catalog)).toBe('real');
});

test('real data replaces a sample', async () => {
  await importColor(catalog, 'sample', { source: SAMPLE_SOURCE });

  await importColor(catalog, 'real');

  expect(readColor(catalog)).toBe('real');
  expect(createSourceRegistry(catalog).getSource('colors')).toMatchObject(REAL_SOURCE);
});

test('a connection opened during an import reads the previous data', async () => {
  const readFromNewConnection = vi.fn(() => readColor(openTestCatalog(dataDirectory)));

  await importColor(catalog, 'red', { beforeCommit: readFromNewConnection });

  expect(readFromNewConnection).toHaveReturnedWith('initial');
});

const CONNECTIONS: [string, () => Database][] = [
  ['the same connection', () => catalog],
  ['another connection', () => openTestCatalog(dataDirectory)],
];

test.each(CONNECTIONS)('a second import on %s waits for the first', async (_, getConnection) => {
  const events = new EventEmitter();

  await Promise.all([
    importColor(catalog, 'first', { beforeCommit: () => once(events, 'wait') }),
    importColor(getConnection(), 'second', { onWait: () => events.emit('wait') }),
  ]);

  expect(readColor(catalog)).toBe('second');
});

test.each(CONNECTIONS)('an import on %s drops cached values', async (_, getConnection) => {
  const getColor = cacheUntilImport(catalog, () => readColor(catalog));
  getColor();

  await importColor(getConnection(), 'red');

  expect(getColor()).toBe('red');
});

test('a cached value is reused between imports', () => {
  const getValue = cacheUntilImport(catalog, () => ({}));

  expect(getValue()).toBe(getValue());
});

test('truncates the write-ahead log', async () => {
  await importColor(catalog, 'red');

  expect(statSync(join(dataDirectory, 'catalog.sqlite-wal')).size).toBe(0);
});
