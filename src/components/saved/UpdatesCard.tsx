import { useNavigation } from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTintStyle } from '../../constants/theme';
import { useReportVisit } from '../../hooks/useReportUpdates';
import { formatDollars } from '../../utils/format';
import { formatCampaignNumber } from '../../utils/safety/recalls';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

interface UpdatesCardProps {
  vin: string;
}

/** Clears the report's badges, and lists what they stood for until the user leaves the report. */
export function UpdatesCard({ vin }: UpdatesCardProps): ReactElement | null {
  const navigation = useNavigation();
  const updates = useReportVisit(vin);
  if (!updates) return null;

  const { newRecalls, priceDrop } = updates;
  return (
    <Card style={styles.card}>
      <Text role="heading" preset="overline" color="accent">
        New since you last looked
      </Text>
      {newRecalls.map(({ campaignNumber, component }) => (
        <ListRow
          key={campaignNumber}
          icon={TriangleAlert}
          tone="error"
          title={`Recall: ${component}`}
          subtitle={`${formatCampaignNumber(campaignNumber)}, for this model year`}
          onPress={() => navigation.navigate('Safety', { vin, moduleKey: 'recalls' })}
        />
      ))}
      {priceDrop && (
        <ListRow
          icon={TrendingDown}
          tone="success"
          title={`Now listed at ${formatDollars(priceDrop.price)}`}
          subtitle={`Down ${formatDollars(priceDrop.amount)}`}
          onPress={() => navigation.navigate('Listings', { vin, moduleKey: 'listingHistory' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...getTintStyle('accent'), gap: 0, paddingBottom: 5 },
});
