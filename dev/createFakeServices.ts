import { deviceLinks } from '../src/services/links/deviceLinks';
import type { Services } from '../src/services/Services';
import { fakeStoreBilling } from './billing.fake';
import { createFakeCamera } from './camera.fake';
import { fakeDocuments } from './documents.fake';
import { createFakeHaptics } from './haptics.fake';
import { fakeIdentity } from './identity.fake';
import { createFakeLinks, type FakeLinks } from './links.fake';
import { fakeNetwork } from './network.fake';
import { fakeSecureStorage } from './secureStorage.fake';

export interface DevServices extends Services {
  links: FakeLinks;
}

/** Returns services that need no native module, for the browser preview and Jest. */
export function createFakeServices(apiUrl: string): DevServices {
  return {
    apiUrl,
    documents: fakeDocuments,
    camera: createFakeCamera(),
    haptics: createFakeHaptics(),
    identity: fakeIdentity,
    links: createFakeLinks(deviceLinks),
    network: fakeNetwork,
    secureStorage: fakeSecureStorage,
    storeBilling: fakeStoreBilling,
  };
}
