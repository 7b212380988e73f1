import type { AppDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import type { Mailer } from '../src/mail/mailer.ts';
import { createPhotoFetcher } from '../src/market/photos/createPhotoFetcher.ts';
import { openReportDependencies } from '../src/openReportDependencies.ts';
import { addSamplePhotos } from './samples/listings/samplePhotos.ts';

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
    fetchPhoto: addSamplePhotos(createPhotoFetcher()),
    identity: {},
    logger: createLogger('warn'),
    mailer,
    operator: { name: 'Sample Operator', email: 'support@lotlight.test' },
    publicUrl,
    rateLimits: {
      requestsPerMinute: HIGH_RATE_LIMIT,
      authRequestsPerMinute: HIGH_RATE_LIMIT,
      photoRequestsPerMinute: HIGH_RATE_LIMIT,
      emailsPerAddress: HIGH_RATE_LIMIT,
    },
    storeClients: {},
    trustedProxies: [],
  };
}
