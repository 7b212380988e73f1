import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { IconLabel } from '../../src/components/IconLabel';
import { colors } from '../../src/constants/theme';
import type { DevServices } from '../createFakeServices';
import { devApi, type DevStatus } from '../devApi';

const POLL_INTERVAL_MS = 1000;

interface MailNoticeProps {
  services: DevServices;
}

/** Shows the dev mailbox's latest email while nobody is signed in. */
export function MailNotice({ services }: MailNoticeProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [openedLink, setOpenedLink] = useState('');
  const { data: email } = useQuery({
    queryKey: ['latestEmail'],
    queryFn: async () =>
      (await services.secureStorage.readSession())
        ? null
        : (await devApi.get<DevStatus>('/status')).data.latestEmail,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const link = email?.link;
  if (!link || link === openedLink) return null;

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
              setOpenedLink(link);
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
