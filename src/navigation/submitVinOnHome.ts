import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes, VinFieldRequest } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

function returnToHome(fieldRequest: VinFieldRequest): void {
  navigationRef.navigate('Tabs', { screen: 'Home', params: { fieldRequest } }, { pop: true });
}

/**
 * Returns to Home from any screen, where `vin` fills the field and is submitted. A scanned
 * `paintCode` fills the report's empty paint input once a search of `vin` succeeds.
 */
export function submitVinOnHome(vin: string, paintCode?: string): void {
  returnToHome({ action: 'submit', vin, paintCode });
}

/** Repeats a refused search, without a check digit warning that the user has already answered. */
export function resumeSearchOnHome(vin: string): void {
  returnToHome({ action: 'resume', vin });
}

export function focusVinFieldOnHome(): void {
  returnToHome({ action: 'focus' });
}
