import './preview.css';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { fonts } from '../src/constants/theme';
import { BrowserCameraPreview } from './browserCamera/BrowserCameraPreview';
import { createFakeServices } from './createFakeServices';
import { DEV_API_URL } from './devApi';
import { DevRoot } from './DevRoot';
import { devSettings } from './devSettings';
import { fakeDocuments } from './documents.fake';
import { showDocumentDialog } from './showDocumentDialog';

const services = createFakeServices(DEV_API_URL);
services.camera.Preview = BrowserCameraPreview;

// Playwright sets the fakes' switches through this global.
Object.assign(globalThis, { devSettings });

// Playwright reads the printed or exported document through this global.
Object.assign(globalThis, { fakeDocuments });
fakeDocuments.lastRequest.subscribe(request => request && showDocumentDialog(request));

void loadAsync({
  [fonts.medium]: require('../src/assets/fonts/Manrope-Medium.ttf'),
  [fonts.bold]: require('../src/assets/fonts/Manrope-Bold.ttf'),
  [fonts.extraBold]: require('../src/assets/fonts/Manrope-ExtraBold.ttf'),
  [fonts.monoMedium]: require('../src/assets/fonts/JetBrainsMono-Medium.ttf'),
  [fonts.monoBold]: require('../src/assets/fonts/JetBrainsMono-Bold.ttf'),
}).then(() => registerRootComponent(() => <DevRoot services={services} />));
