import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

/** Runs the CLI in a child process, with `DATA_DIRECTORY` as its only setting. */
export function runCli(dataDirectory: string, ...cliArguments: string[]): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...cliArguments], {
    cwd: new URL('../..', import.meta.url),
    env: { DATA_DIRECTORY: dataDirectory },
    encoding: 'utf8',
  });
}
