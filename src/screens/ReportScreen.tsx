import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Chip } from '../components/Chip';
import { Column } from '../components/Column';
import { NoModules } from '../components/layout/NoModules';
import { DetailChips } from '../components/report/DetailChips';
import { ModuleFrame } from '../components/report/ModuleFrame';
import { ReportActions } from '../components/report/ReportActions';
import { AskingPriceTile, MileageTile } from '../components/report/ReportInputTiles';
import { ReportLoader } from '../components/report/ReportLoader';
import { VehicleCard } from '../components/report/VehicleCard';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { Row } from '../components/Row';
import { RecallAdvisories } from '../components/safety/RecallAdvisories';
import { UpdatesCard } from '../components/saved/UpdatesCard';
import { ScreenList } from '../components/ScreenScroll';
import { SectionHeading } from '../components/SectionHeading';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useModuleLayout } from '../hooks/useModuleLayout';
import { useRefreshReport } from '../hooks/useRefreshReport';
import { useReportHeader } from '../hooks/useReportHeader';
import type { StackScreenProps } from '../navigation/routes';
import { listVisibleKeys } from '../utils/moduleLayout';
import { formatVehicleName } from '../utils/vehicleNames';

/** Past this scroll offset the vehicle's name has left the screen, so the header shows it. */
const TITLE_SCROLL_OFFSET = 220;

export function ReportScreen({ navigation, route }: StackScreenProps<'Report'>): ReactElement {
  const { vin } = route.params;
  const isNarrow = useIsNarrow();
  const vehicleName = useReportHeader(vin, ({ vehicle }) =>
    isNarrow ? vehicle.displayModel : formatVehicleName(vehicle),
  ).data;
  const refreshReport = useRefreshReport(vin);
  const [layout] = useModuleLayout();
  const [isTitleShown, setIsTitleShown] = useState(false);

  return (
    <VehicleScreen
      vin={vin}
      title={isTitleShown ? vehicleName : undefined}
      subtitle={isNarrow ? '' : vin}
      actions={<ReportActions vin={vin} />}
    >
      {vehicle => (
        <>
          <ReportLoader vin={vin} />
          <ScreenList
            testID="report"
            data={listVisibleKeys(layout)}
            keyExtractor={moduleKey => moduleKey}
            renderItem={({ item }) => <ModuleFrame moduleKey={item} vehicle={vehicle} />}
            initialNumToRender={3}
            onRefresh={refreshReport}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) =>
              setIsTitleShown(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
            }
            ListEmptyComponent={NoModules}
            ListHeaderComponent={
              <Column>
                <ErrorBoundary fallback={null}>
                  <RecallAdvisories vin={vin} />
                </ErrorBoundary>
                <UpdatesCard key={vin} vin={vin} />
                <VehicleCard vehicle={vehicle} />
                <Row>
                  <MileageTile vin={vin} />
                  <AskingPriceTile vin={vin} />
                </Row>
                <Column gap={0} style={styles.chips}>
                  <DetailChips vin={vin} />
                  <SectionHeading
                    title="Your report"
                    action={
                      <Chip
                        label={isNarrow ? 'Edit' : 'Edit layout'}
                        aria-label="Edit layout"
                        icon={SlidersHorizontal}
                        onPress={() => navigation.navigate('ModuleLayout')}
                      />
                    }
                  />
                </Column>
              </Column>
            }
          />
        </>
      )}
    </VehicleScreen>
  );
}

const styles = StyleSheet.create({
  // Offsets the blank part of the touch targets.
  chips: { marginVertical: -7 },
});
