import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { colors } from '../constants/theme';
import { usePurchaseReconciliation } from '../hooks/useBilling';
import { CompareScreen } from '../screens/CompareScreen';
import { ChecklistScreen } from '../screens/ChecklistScreen';
import { DecodeScreen } from '../screens/DecodeScreen';
import { ListingsScreen } from '../screens/ListingsScreen';
import { MarketScreen } from '../screens/MarketScreen';
import { ModuleLayoutScreen } from '../screens/ModuleLayoutScreen';
import { OfferScreen } from '../screens/OfferScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { OwnershipScreen } from '../screens/OwnershipScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SafetyScreen } from '../screens/SafetyScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { StickerScreen } from '../screens/StickerScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackRoutes } from './routes';
import { navigationRef } from './submitVinOnHome';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function StackNavigator(): ReactElement {
  usePurchaseReconciliation();
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Scanner"
          component={ScannerScreen}
          options={{ animation: 'fade', animationDuration: 200 }}
        />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="ModuleLayout" component={ModuleLayoutScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Market" component={MarketScreen} />
        <Stack.Screen name="Listings" component={ListingsScreen} />
        <Stack.Screen name="Safety" component={SafetyScreen} />
        <Stack.Screen name="Ownership" component={OwnershipScreen} />
        <Stack.Screen name="Decode" component={DecodeScreen} />
        <Stack.Screen name="Offer" component={OfferScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Sticker" component={StickerScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
