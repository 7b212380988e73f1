import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/toast';
import { colors } from './src/constants/theme';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { useConnectivityEvents } from './src/hooks/useConnectivity';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createSignedOutQueryClient } from './src/services/account/createQueryClient';
import type { Services } from './src/services/Services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [queryClient] = useState(createSignedOutQueryClient);
  useConnectivityEvents(services.network);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <SessionProvider>
              <RootNavigator />
            </SessionProvider>
          </QueryClientProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
