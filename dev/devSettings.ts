import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { BillingSettings } from './billing.fake';
import type { CameraAccess } from '../src/services/camera/Camera';

export interface DevSettings extends BillingSettings {
  isOffline: boolean;
  cameraAccess: CameraAccess;
  isCameraFailing: boolean;
  identityOutcome: 'succeed' | 'cancel' | 'fail';
  /** The address that the Apple and Google buttons sign in with. */
  identityEmail: string;
  /** The emailed link of the last sign-in, which the mail notice no longer offers. */
  usedMailLink: string | null;
  /** The fault that the panel last set on the dev server. */
  sectionFault: { section: string; mode: 'none' | 'failing' | 'slow' };
}

const DEFAULT_SETTINGS: DevSettings = {
  isOffline: false,
  cameraAccess: 'granted',
  isCameraFailing: false,
  identityOutcome: 'succeed',
  identityEmail: 'buyer@example.com',
  usedMailLink: null,
  sectionFault: { section: 'recalls', mode: 'none' },
  sandboxStore: 'appStore',
  storeStatus: 'available',
  purchaseOutcome: 'purchased',
  sandboxPurchase: null,
};

/** The switches that the dev panel and the tests set and the fakes read. They survive a reload. */
export const devSettings = createStore(
  persist(() => DEFAULT_SETTINGS, {
    name: 'dev:settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
