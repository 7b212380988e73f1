import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useVehicle } from '../../hooks/useReportHeader';
import { formatDate } from '../../utils/format';
import { Banner } from '../Banner';

interface OfflineBannerProps {
  vin: string;
}

/** Dates a cached report while the device is offline or its refresh has failed. */
export function OfflineBanner({ vin }: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, isRefetchError } = useVehicle(vin);
  if (!data || (isOnline && !isRefetchError)) return null;

  const cause = isOnline ? "Couldn't refresh" : "You're offline";
  return (
    <View style={styles.container}>
      <Banner
        icon={WifiOff}
        tone="warning"
        title={`${cause} · as of ${formatDate(dataUpdatedAt)}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
});
