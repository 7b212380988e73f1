import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComparedVins } from '../utils/compare/ComparedVehicle';

/** What another screen asks of Home's VIN field. Home handles it once. */
export type VinFieldRequest =
  | { action: 'focus' }
  | { action: 'submit'; vin: string; paintCode?: string }
  | { action: 'resume'; vin: string };

export type TabRoutes = {
  Home: { fieldRequest?: VinFieldRequest } | undefined;
  Saved: undefined;
  Account: undefined;
};

export type DetailRoute =
  'Market' | 'Safety' | 'Ownership' | 'Decode' | 'Listings' | 'Offer' | 'Checklist' | 'Sticker';

interface DetailParameters {
  vin: string;
  /** The key of the card that was pressed, so that the screen can open at its content. */
  moduleKey?: string;
}

export type StackRoutes = Record<DetailRoute, DetailParameters> & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Scanner: undefined;
  Report: { vin: string };
  ModuleLayout: undefined;
  Compare: { vins: ComparedVins };
  /** `pendingVin` is searched after a purchase. */
  Paywall: { pendingVin?: string } | undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
