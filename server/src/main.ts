import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createApp } from './app.ts';
import { readIdentitySettings } from './auth/providers/identitySettings.ts';
import { createStoreClients } from './billing/createStoreClients.ts';
import { type Configuration, parseConfiguration } from './configuration.ts';
import type { AppDependencies } from './dependencies.ts';
import { DEFAULT_RATE_LIMITS } from './http/rateLimits.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createPhotoFetcher } from './market/photos/createPhotoFetcher.ts';
import { openReportDependencies } from './openReportDependencies.ts';
import { createServer, drainServer } from './operations/httpServer.ts';
import { OperationError } from './operations/OperationError.ts';
import { startScheduler } from './operations/startScheduler.ts';

const CLI_PATH = fileURLToPath(new URL('cli.js', import.meta.url));

function createDependencies(configuration: Configuration): AppDependencies {
  const { SMTP_USERNAME: user, SMTP_PASSWORD: pass } = configuration;
  return {
    ...openReportDependencies(configuration.DATA_DIRECTORY),
    fetchPhoto: createPhotoFetcher(),
    identity: readIdentitySettings(process.env),
    logger: createLogger(configuration.LOG_LEVEL),
    mailer: createSmtpMailer({
      host: configuration.SMTP_HOST,
      port: configuration.SMTP_PORT,
      from: configuration.MAIL_FROM,
      requireTLS: true,
      auth: user && pass ? { user, pass } : undefined,
    }),
    operator: { name: configuration.OPERATOR_NAME, email: configuration.OPERATOR_EMAIL },
    publicUrl: configuration.PUBLIC_URL,
    rateLimits: DEFAULT_RATE_LIMITS,
    storeClients: createStoreClients(configuration),
    trustedProxies: configuration.TRUSTED_PROXIES,
  };
}

/** The listeners stay, because npm forwards a signal that its process group has also received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(configuration: Configuration): Promise<void> {
  const stopSignal = waitForStopSignal();
  const dependencies = createDependencies(configuration);
  const { appDatabase, catalog, logger } = dependencies;
  const server = createServer(configuration, createApp(dependencies));
  await once(server.listen(configuration.PORT, configuration.HOST), 'listening').catch(error => {
    throw new OperationError(`cannot listen on HOST and PORT: ${error}`);
  });
  logger.info({ address: server.address() }, 'Listening');

  const schedulerController = new AbortController();
  startScheduler(
    {
      'delete-expired': configuration.CLEANUP_SCHEDULE,
      'create-backup': configuration.BACKUP_SCHEDULE,
      sync: configuration.SYNC_SCHEDULE,
    },
    { cliPath: CLI_PATH, logger, signal: schedulerController.signal },
  );

  logger.info({ signal: await stopSignal }, 'Stopping');
  schedulerController.abort();
  await drainServer(server);
  appDatabase.$client.close();
  catalog.$client.close();
}

try {
  await runServer(parseConfiguration(process.env));
} catch (error) {
  if (!(error instanceof OperationError)) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
// A stalled client or provider connection would otherwise keep the process alive.
process.exit();
