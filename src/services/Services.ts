import type { StoreBilling } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { Documents } from './documents/Documents';
import type { Haptics } from './haptics/Haptics';
import type { Identity } from './identity/Identity';
import type { Links } from './links/Links';
import type { Network } from './network/Network';
import type { SecureStorage } from './secureStorage/SecureStorage';

/** What the app needs from the device. An entry point passes an implementation to `<App>`. */
export interface Services {
  apiUrl: string;
  documents: Documents;
  camera: Camera;
  haptics: Haptics;
  identity: Identity;
  links: Links;
  network: Network;
  secureStorage: SecureStorage;
  storeBilling: StoreBilling;
}
