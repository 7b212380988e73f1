import './preview.css';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { fonts } from '../src/constants/theme';
import { createFakeServices } from './createFakeServices';
import { DEV_API_URL } from './devApi';
import { DevRoot } from './DevRoot';
import { devSettings } from './devSettings';

const services = createFakeServices(DEV_API_URL);

// Playwright sets the fakes' switches through this global.
Object.assign(globalThis, { devSettings });

void loadAsync({
  [fonts.medium]: require('../src/assets/fonts/Manrope-Medium.ttf'),
  [fonts.bold]: require('../src/assets/fonts/Manrope-Bold.ttf'),
  [fonts.extraBold]: require('../src/assets/fonts/Manrope-ExtraBold.ttf'),
  [fonts.monoMedium]: require('../src/assets/fonts/JetBrainsMono-Medium.ttf'),
  [fonts.monoBold]: require('../src/assets/fonts/JetBrainsMono-Bold.ttf'),
}).then(() => registerRootComponent(() => <DevRoot services={services} />));
