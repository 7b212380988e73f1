import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useDeleteRecentSearch } from '../../hooks/useRecentSearches';
import { useVehicle } from '../../hooks/useReportHeader';
import { useSavedReports } from '../../hooks/useSavedReports';
import { useSectionQueries } from '../../hooks/useSectionQueries';
import { useSearchRequest, useVinSearch } from '../../hooks/useVinSearch';
import { hasErrorStatus } from '../../services/api/ApiError';
import { describeError } from '../../services/api/describeError';
import type { RecentSearch } from '../../services/api/generated/schema';
import { ConfirmSheet } from '../ConfirmSheet';
import { DeletableRow } from '../DeletableRow';
import { ReportRow } from '../report/ReportRow';
import { showToast } from '../toast';

/** What a row's value and highlight need. Only saved reports download in the background. */
const ROW_SECTIONS = ['market', 'recalls'] as const;

interface RecentSearchRowProps {
  recentSearch: RecentSearch;
}

export function RecentSearchRow({ recentSearch }: RecentSearchRowProps): ReactElement {
  const { vin, label, searchedAt, isFreeToOpen } = recentSearch;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const headerQuery = useVehicle(vin);
  // The Report shows its "as of" date when the header's refetch fails too.
  const freeSearch = useSearchRequest({ onError: () => headerQuery.refetch() });
  const deleteRecentSearch = useDeleteRecentSearch();
  const chargedSearch = useVinSearch();
  const [openSheet, setOpenSheet] = useState<'search' | 'delete' | null>(null);
  const isUnsaved = useSavedReports().data?.every(report => report.vin !== vin);
  useSectionQueries(vin, isFreeToOpen && isUnsaved ? ROW_SECTIONS : []);

  function openReport(): void {
    if (isOnline && !isFreeToOpen) return setOpenSheet('search');
    // The cached report opens at once, while the search is recorded in the background.
    freeSearch.mutate(vin);
    navigation.navigate('Report', { vin });
  }

  function searchAgain(): void {
    setOpenSheet(null);
    chargedSearch.mutate(vin, {
      onError(error) {
        if (hasErrorStatus(error, 402)) return;
        showToast({ message: describeError(error).title, isError: true });
      },
    });
  }

  function deleteSearch(): void {
    setOpenSheet(null);
    deleteRecentSearch(vin);
  }

  return (
    <>
      <DeletableRow
        title={label}
        onDelete={deleteSearch}
        onShowOptions={() => setOpenSheet('delete')}
      >
        <ReportRow vin={vin} title={label} date={searchedAt} onPress={openReport} />
      </DeletableRow>
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this search?"
          message={`The ${label} leaves your recent searches. If you saved it, it stays in Saved.`}
          confirmButton={{ label: 'Delete search', onPress: deleteSearch }}
          cancelLabel="Keep it"
          onCancel={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'search' && (
        <ConfirmSheet
          title="Search again?"
          message={`You looked up this ${label} more than 30 days ago, so opening it counts as a new search.`}
          confirmButton={{ variant: 'primary', label: 'Search again', onPress: searchAgain }}
          cancelLabel="Not now"
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
