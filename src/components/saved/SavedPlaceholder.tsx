import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useSavedReports } from '../../hooks/useSavedReports';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { VehicleRowSkeleton } from '../vehicle/VehicleRow';

/** Stands in for a Saved list that is loading, failed or empty. */
export function SavedPlaceholder(): ReactElement {
  const navigation = useNavigation();
  const { data, error, refetch } = useSavedReports();
  if (!data) {
    return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <VehicleRowSkeleton />;
  }
  return (
    <EmptyState
      illustration="suv"
      title="Nothing saved yet"
      message="Tap the bookmark on a report to keep it here. Saved reports are always free to open, even offline."
      action={{
        label: 'Look up a VIN',
        icon: Search,
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
