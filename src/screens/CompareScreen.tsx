import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ComparedVehicleCard } from '../components/compare/ComparedVehicleCard';
import { ComparisonTable } from '../components/compare/ComparisonTable';
import { type MethodParagraph, MethodRow } from '../components/MethodRow';
import { Note } from '../components/Note';
import { AsOfBanner } from '../components/report/OfflineBanner';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenScroll } from '../components/ScreenScroll';
import { colors, spacing } from '../constants/theme';
import { useComparison } from '../hooks/useComparison';
import { useRefreshReport } from '../hooks/useRefreshReport';
import type { StackScreenProps } from '../navigation/routes';
import { MAX_COMPARED_COUNT } from '../utils/compare/ComparedVehicle';

const COMPARISON_METHOD: MethodParagraph[] = [
  {
    heading: 'The best figure',
    text: "The best figure in a row is marked. Ties, unknowns and unlike figures, such as MPG and MPGe, aren't ranked. Neither are complaints: a model that sold more gets more.",
  },
  {
    heading: 'Sources',
    text: 'Cost a month is our estimate, averaged over five years. Economy is from EPA. Ratings, recalls and complaints are from NHTSA, for the model year. Each report gives its sources and their dates.',
  },
];

export function CompareScreen({ route }: StackScreenProps<'Compare'>): ReactElement {
  const { vins } = route.params;
  const { rows, freshness, hasFailedSections } = useComparison(vins);
  const refreshReports = useRefreshReport(...vins);
  const isCompact = vins.length === MAX_COMPARED_COUNT;

  return (
    <Screen>
      <ScreenHeader title="Compare" subtitle={`${vins.length} saved vehicles`} />
      <AsOfBanner {...freshness} style={styles.banner} />
      <ScreenScroll testID="comparison" stickyHeaderIndices={[0]} onRefresh={refreshReports}>
        {/* ScrollView moves the style of a sticky child to a wrapper, so Row cannot be that child. */}
        <View style={styles.stickyHeader}>
          <Row gap={isCompact ? 6 : 10} align="stretch">
            {vins.map(vin => (
              <ComparedVehicleCard key={vin} vin={vin} isCompact={isCompact} />
            ))}
          </Row>
        </View>
        {hasFailedSections && (
          <Banner icon={CloudAlert} tone="error" title="Some figures didn't load">
            <Button variant="secondary" isCompact label="Retry" onPress={refreshReports} />
          </Banner>
        )}
        <ComparisonTable vins={vins} rows={rows} isCompact={isCompact} />
        <Note preset="small">
          Values and costs are estimates. Tap a vehicle to enter its price and mileage.
        </Note>
        <MethodRow title="How we compare" paragraphs={COMPARISON_METHOD} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
  stickyHeader: { paddingBottom: 6, backgroundColor: colors.background },
});
