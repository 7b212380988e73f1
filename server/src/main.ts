import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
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

function createServer(configuration: Configuration, listener: http.RequestListener): http.Server {
  const { TLS_CERTIFICATE_PATH: certificatePath, TLS_KEY_PATH: keyPath } = configuration;
  if (!certificatePath || !keyPath) return http.createServer(listener);
  return https.createServer(
    { cert: readFileSync(certificatePath), key: readFileSync(keyPath) },
    listener,
  );
}

function startServer(configuration: Configuration): void {
  const dependencies = createDependencies(configuration);
  const server = createServer(configuration, createApp(dependencies));
  server.listen(configuration.PORT, configuration.HOST, () => {
    dependencies.logger.info({ address: server.address() }, 'Listening');
  });
}

startServer(parseConfiguration(process.env));
