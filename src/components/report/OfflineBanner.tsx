import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { type Freshness, useReportFreshness } from '../../hooks/useReportFreshness';
import { formatDate } from '../../utils/format';
import { Banner } from '../Banner';

interface AsOfBannerProps extends Freshness {
  style?: StyleProp<ViewStyle>;
}

/** Dates cached data while the device is offline or its refresh has failed. */
export function AsOfBanner({
  fetchedAt,
  hasRefreshFailed,
  style,
}: AsOfBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  if (fetchedAt === null || (isOnline && !hasRefreshFailed)) return null;

  const cause = isOnline ? "Couldn't refresh" : "You're offline";
  const dateLabel = isNarrow ? '\nData as of' : ' · as of';
  return (
    <View style={style}>
      <Banner
        icon={WifiOff}
        tone="warning"
        title={`${cause}${dateLabel} ${formatDate(fetchedAt)}`}
      />
    </View>
  );
}

interface OfflineBannerProps {
  vin: string;
}

/** The `AsOfBanner` of a report, under a screen's header. */
export function OfflineBanner({ vin }: OfflineBannerProps): ReactElement {
  return <AsOfBanner {...useReportFreshness(vin)} style={styles.container} />;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
});
