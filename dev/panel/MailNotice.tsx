import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { IconLabel } from '../../src/components/IconLabel';
import { colors } from '../../src/constants/theme';
import type { DevServices } from '../createFakeServices';
import { devApi, type DevStatus } from '../devApi';
import { devSettings } from '../devSettings';

const POLL_INTERVAL_MS = 1000;

interface MailNoticeProps {
  services: DevServices;
}

/** Shows the dev mailbox's latest email while nobody is signed in. */
export function MailNotice({ services }: MailNoticeProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const usedMailLink = useStore(devSettings, settings => settings.usedMailLink);
  const { data: isSignedIn } = useQuery({
    queryKey: ['isSignedIn'],
    queryFn: async () => (await services.secureStorage.readSession()) !== null,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { data: email } = useQuery({
    queryKey: ['latestEmail'],
    queryFn: async () => (await devApi.get<DevStatus>('/status')).data.latestEmail,
    enabled: isSignedIn === false,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const link = email?.link;
  useEffect(() => {
    if (isSignedIn && link) devSettings.setState({ usedMailLink: link });
  }, [isSignedIn, link]);
  if (isSignedIn || !link || link === usedMailLink) return null;

  return (
    <Card testID="dev-overlay" style={[styles.notice, { top: insets.top + 6 }]}>
      <IconLabel
        icon={Mail}
        tone="chartViolet"
        title={`Dev mailbox: ${email.code}`}
        subtitle={email.to}
        trailing={
          <Button
            variant="plain"
            label="Open link"
            onPress={() => {
              devSettings.setState({ usedMailLink: link });
              services.links.receiveUrl(link);
            }}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: 8, right: 8, padding: 10, borderColor: colors.chartViolet },
});
