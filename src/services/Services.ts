import type { Documents } from './documents/Documents';
import type { Links } from './links/Links';
import type { Network } from './network/Network';
import type { SecureStorage } from './secureStorage/SecureStorage';

/** What the app needs from the device. An entry point passes an implementation to `<App>`. */
export interface Services {
  apiUrl: string;
  documents: Documents;
  links: Links;
  network: Network;
  secureStorage: SecureStorage;
}
