import { expect, test } from 'vitest';
import { runWithPragma } from '../../src/database/runWithPragma.ts';
import { createDataDirectory, openDataDirectory } from '../support/createDataDirectory.ts';

const SYNCHRONOUS_FULL = 2;

async function reopenAppDatabase() {
  const { dataDirectory } = await createDataDirectory();
  return openDataDirectory(dataDirectory).appDatabase.$client;
}

test('a reopened database flushes each commit to disk', async () => {
  const connection = await reopenAppDatabase();

  expect(connection.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
});

test('runWithPragma restores synchronous after a failed write', async () => {
  const connection = await reopenAppDatabase();
  const writeMissingTable = () => connection.exec('DELETE FROM missing');

  expect(() => runWithPragma(connection, 'synchronous', 'NORMAL', writeMissingTable)).toThrow(
    'no such table',
  );

  expect(connection.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
});
