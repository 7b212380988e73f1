import deviceStoreBilling from './billing/specs/NativeStoreBilling';
import { deviceCamera } from './camera/deviceCamera';
import { deviceDocuments } from './documents/deviceDocuments';
import { deviceHaptics } from './haptics/deviceHaptics';
import { createDeviceIdentity } from './identity/deviceIdentity';
import { deviceLinks } from './links/deviceLinks';
import { createDeviceNetwork } from './network/deviceNetwork';
import { deviceSecureStorage } from './secureStorage/deviceSecureStorage';
import type { Services } from './Services';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    documents: deviceDocuments,
    camera: deviceCamera,
    haptics: deviceHaptics,
    identity: createDeviceIdentity(apiUrl),
    links: deviceLinks,
    network: createDeviceNetwork(),
    secureStorage: deviceSecureStorage,
    storeBilling: deviceStoreBilling,
  };
}
