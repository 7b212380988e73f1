import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { Cron } from 'croner';
import type { Logger } from 'pino';

/** Without a limit, V8 defers garbage collection and an import's memory keeps growing. */
const HEAP_LIMIT_OPTION = '--max-old-space-size=512';

interface SchedulerOptions {
  cliPath: string;
  logger: Logger;
  /** Stops the schedules and terminates the running commands. */
  signal: AbortSignal;
}

async function runCommand(command: string, options: SchedulerOptions): Promise<void> {
  const { cliPath, signal } = options;
  const logger = options.logger.child({ command });
  try {
    const child = spawn(process.execPath, [HEAP_LIMIT_OPTION, cliPath, command], { signal });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => logger.info(line));
    }
    const [exitCode, exitSignal] = await once(child, 'close');
    if (exitCode === 0) logger.info('Scheduled command finished');
    else logger.error({ exitCode, exitSignal }, 'Scheduled command failed');
  } catch (err) {
    if (!signal.aborted) logger.error({ err }, 'Scheduled command failed');
  }
}

/**
 * Runs each CLI command in a child process on its cron pattern, in UTC. A null pattern disables the
 * command. A run is skipped while the previous run of that command continues.
 */
export function startScheduler(
  patternsByCommand: Record<string, string | null>,
  options: SchedulerOptions,
): void {
  for (const [command, pattern] of Object.entries(patternsByCommand)) {
    if (pattern === null) continue;
    const job = new Cron(pattern, { timezone: 'UTC', protect: true }, () =>
      runCommand(command, options),
    );
    options.signal.addEventListener('abort', () => job.stop());
  }
}
