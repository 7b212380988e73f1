import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { startLocalStores } from './billing/localStores.ts';
import { createDevApp } from './createDevApp.ts';
import { createDevDependencies } from './createDevDependencies.ts';
import { startLocalIssuer } from './identity/startLocalIssuer.ts';
import { startMailbox } from './mailbox.ts';
import { SAMPLE_REFRESH_HOURS } from './samples/listings/seedListings.ts';
import { seedCatalog } from './samples/seedCatalog.ts';

// The /dev routes let anyone sign in as any user, so other machines are served only with HOST set.
const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 4000);
const dataDirectory =
  process.env.DATA_DIRECTORY || fileURLToPath(new URL('../.data', import.meta.url));
const publicUrl = process.env.PUBLIC_URL || `http://${host}:${port}`;

console.log('Loading sample data; the first start takes the longest');
await seedCatalog(dataDirectory);
// Keeps the sample listings live while the server runs.
setInterval(() => seedCatalog(dataDirectory), hoursToMilliseconds(SAMPLE_REFRESH_HOURS)).unref();
const mailbox = await startMailbox();
const dependencies = createDevDependencies({ dataDirectory, publicUrl, mailer: mailbox.mailer });
const issuer = await startLocalIssuer(dependencies.clock);
const localStores = await startLocalStores(dependencies.clock);
const app = createDevApp(
  { ...dependencies, identity: issuer.settings },
  mailbox,
  localStores,
  issuer,
);

await once(app.listen(port, host), 'listening');
console.log(`Lotlight API: ${publicUrl}`);
console.log(`Latest sign-in email: ${publicUrl}/dev/mail`);
