import { deviceDocuments } from './documents/deviceDocuments';
import { deviceLinks } from './links/deviceLinks';
import { createDeviceNetwork } from './network/deviceNetwork';
import { deviceSecureStorage } from './secureStorage/deviceSecureStorage';
import type { Services } from './Services';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    documents: deviceDocuments,
    links: deviceLinks,
    network: createDeviceNetwork(),
    secureStorage: deviceSecureStorage,
  };
}
