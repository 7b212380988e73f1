import type { HelmetOptions } from 'helmet';
import type { Logger } from 'pino';
import type { IdentitySettings } from './auth/providers/identitySettings.ts';
import type { StoreClients } from './billing/storeClient.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/openDatabase.ts';
import type { Vehicle } from './decoder/vehicleSchema.ts';
import type { RateLimits } from './http/rateLimits.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PhotoFetcher } from './market/photos/createPhotoFetcher.ts';
import type { Operator } from './pages/operator.ts';

/** What a store of user data needs. */
export interface StoreDependencies {
  appDatabase: Database;
  clock: Clock;
}

/** What a report needs. The CLI builds these from `DATA_DIRECTORY` alone. */
export interface ReportDependencies extends StoreDependencies {
  catalog: Database;
  decoder: { decodeVin(vin: string): Vehicle | null };
}

/** Everything that an entry point passes to `createApp`. */
export interface AppDependencies extends ReportDependencies {
  fetchPhoto: PhotoFetcher;
  identity: IdentitySettings;
  logger: Logger;
  mailer: Mailer;
  operator: Operator;
  /** The origin of emailed links, without a trailing slash. */
  publicUrl: string;
  rateLimits: RateLimits;
  storeClients: StoreClients;
  storeTimeoutMs?: number;
  /** The addresses or subnets whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  helmetOptions?: HelmetOptions;
}
