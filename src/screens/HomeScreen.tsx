import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { ChipGroup } from '../components/ChipGroup';
import { Column } from '../components/Column';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { QuotaChip } from '../components/home/QuotaChip';
import { RecentSearchRow } from '../components/home/RecentSearchRow';
import { VinHelpChip } from '../components/home/VinHelpChip';
import { VinSearchForm } from '../components/home/VinSearchForm';
import { Screen } from '../components/Screen';
import { ScreenList } from '../components/ScreenScroll';
import { SectionHeading } from '../components/SectionHeading';
import { TabHeading } from '../components/TabHeading';
import { VehicleRowSkeleton } from '../components/vehicle/VehicleRow';
import { useProfile } from '../hooks/useProfile';
import { useRecentSearches } from '../hooks/useRecentSearches';
import type { TabScreenProps } from '../navigation/routes';
import { formatLocation } from '../utils/profile';

function RecentSearchesPlaceholder(): ReactElement {
  const navigation = useNavigation();
  const { data, error, refetch } = useRecentSearches();
  if (!data) {
    return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <VehicleRowSkeleton />;
  }
  return (
    <EmptyState
      illustration="sedan"
      title="Scan or type a VIN to start"
      message="See its value near you, its recalls and what it will cost to own."
      action={{
        label: 'Open camera',
        icon: ScanLine,
        onPress: () => navigation.navigate('Scanner'),
      }}
    />
  );
}

export function HomeScreen({ navigation, route }: TabScreenProps<'Home'>): ReactElement {
  const locationQuery = useProfile(formatLocation);
  const { data: recentSearches = [], refetch } = useRecentSearches();
  const areAllFree = recentSearches.every(search => search.isFreeToOpen);

  return (
    <Screen>
      <ScreenList
        data={recentSearches}
        keyExtractor={search => search.vin}
        renderItem={({ item }) => <RecentSearchRow recentSearch={item} />}
        onRefresh={() => Promise.all([refetch(), locationQuery.refetch()])}
        ListEmptyComponent={RecentSearchesPlaceholder}
        ListHeaderComponent={
          <Column gap={6}>
            <TabHeading overline={locationQuery.data} title={'Which car are\nwe looking at?'} />
            <VinSearchForm
              request={route.params?.fieldRequest}
              onRequestHandled={() => navigation.setParams({ fieldRequest: undefined })}
            />
            <ChipGroup>
              <QuotaChip />
              <VinHelpChip />
            </ChipGroup>
            {recentSearches.length > 0 && (
              <SectionHeading
                overline={areAllFree ? 'Free to reopen' : undefined}
                title="Recent searches"
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
