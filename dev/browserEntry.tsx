import './preview.css';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { BrowserCameraPreview } from './browserCamera/BrowserCameraPreview';
import { createFakeServices } from './createFakeServices';
import { DEV_API_URL } from './devApi';
import { DevRoot } from './DevRoot';
import { devSettings } from './devSettings';
import { fakeDocuments } from './documents.fake';
import { FONT_URLS } from './fontUrls';
import { showDocumentDialog } from './showDocumentDialog';

const services = createFakeServices(DEV_API_URL);
services.camera.Preview = BrowserCameraPreview;

// Playwright sets the fakes' switches through this global.
Object.assign(globalThis, { devSettings });

// Playwright reads the printed or exported document through this global.
Object.assign(globalThis, { fakeDocuments });
fakeDocuments.lastRequest.subscribe(request => request && showDocumentDialog(request));

void loadAsync(FONT_URLS).then(() => registerRootComponent(() => <DevRoot services={services} />));
