import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Returns to Home from any screen, where `vin` fills the field and is submitted. */
export function submitVinOnHome(vin: string): void {
  navigationRef.navigate('Tabs', { screen: 'Home', params: { submittedVin: vin } }, { pop: true });
}
