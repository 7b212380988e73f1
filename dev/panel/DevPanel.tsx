import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Sheet } from '../../src/components/Sheet';
import { Touchable } from '../../src/components/Touchable';
import { colors } from '../../src/constants/theme';
import type { DevServices } from '../createFakeServices';
import { AccountSwitches } from './AccountSwitches';
import { DeviceSwitches } from './DeviceSwitches';
import { MailNotice } from './MailNotice';
import { SampleVins } from './SampleVins';
import { SourceList } from './SourceList';

// The panel keeps reaching the dev server while the app is switched offline.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

interface DevPanelProps {
  services: DevServices;
}

export function DevPanel({ services }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider style={styles.overlay}>
      <QueryClientProvider client={queryClient}>
        <MailNotice services={services} />
        <Touchable
          testID="dev-overlay"
          aria-label="Dev panel"
          hitSlop={12}
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Wrench size={12} color={colors.onAccent} />
        </Touchable>
        {isOpen && (
          <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
            <SampleVins onChosen={() => setIsOpen(false)} />
            <AccountSwitches services={services} />
            <DeviceSwitches />
            <SourceList />
          </Sheet>
        )}
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 17,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.chartViolet,
  },
});
