import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { radii } from '../../constants/theme';
import { useVehicle } from '../../hooks/useReportHeader';
import { useVinSearch } from '../../hooks/useVinSearch';
import { hasErrorStatus } from '../../services/api/ApiError';
import { Column } from '../Column';
import { EmptyState } from '../EmptyState';
import { ErrorBanner, ErrorState } from '../ErrorState';
import { Skeleton } from '../Skeleton';

interface ReportPlaceholderProps {
  vin: string;
}

/** Stands in for a report whose header is neither cached nor loaded. */
export function ReportPlaceholder({ vin }: ReportPlaceholderProps): ReactElement {
  const { error, refetch } = useVehicle(vin);
  const search = useVinSearch();

  if (hasErrorStatus(error, 402)) {
    return (
      <>
        <EmptyState
          icon={LockKeyhole}
          title="This report has closed"
          message="A search stays open for 30 days, or for as long as you keep it saved."
          action={{
            label: 'Search again',
            isLoading: search.isPending,
            onPress: () => search.mutate(vin),
          }}
        />
        {!hasErrorStatus(search.error, 402) && <ErrorBanner error={search.error} />}
      </>
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => refetch()} />;
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      <Skeleton height={260} radius={radii.header} />
      <Skeleton height={60} radius={radii.control} />
      <Skeleton height={160} radius={radii.card} />
    </Column>
  );
}
