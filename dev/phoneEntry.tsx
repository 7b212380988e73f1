import { registerRootComponent } from 'expo';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeServices, type DevServices } from './createFakeServices';
import { DEV_API_URL } from './devApi';
import { DevRoot } from './DevRoot';

// A debug build uses the device, apart from the services that the dev panel controls.
const { identity, links, network, storeBilling } = createFakeServices(DEV_API_URL);
const services: DevServices = {
  ...createDeviceServices(DEV_API_URL),
  identity,
  links,
  network,
  storeBilling,
};

registerRootComponent(() => <DevRoot services={services} />);
