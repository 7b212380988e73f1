import { registerRootComponent } from 'expo';
import { App } from './App';
import { requireHttpsUrl } from './src/services/api/requireHttpsUrl';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <App services={services} />);
