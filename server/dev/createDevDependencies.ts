import type { AppDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import type { Mailer } from '../src/mail/mailer.ts';
import { openReportDependencies } from '../src/openReportDependencies.ts';

/** Parallel tests and benchmarks send all their requests from one address. */
const HIGH_RATE_LIMIT = 10_000_000;

interface DevSettings {
  dataDirectory: string;
  publicUrl: string;
  mailer: Mailer;
}

/** Returns the dependencies that the dev server and the tests share. */
export function createDevDependencies({
  dataDirectory,
  publicUrl,
  mailer,
}: DevSettings): AppDependencies {
  return {
    ...openReportDependencies(dataDirectory),
    logger: createLogger('warn'),
    mailer,
    publicUrl,
    rateLimits: {
      requestsPerMinute: HIGH_RATE_LIMIT,
      authRequestsPerMinute: HIGH_RATE_LIMIT,
      emailsPerAddress: HIGH_RATE_LIMIT,
    },
    trustedProxies: [],
  };
}
