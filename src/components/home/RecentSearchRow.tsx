import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSearchRequest, useVinSearch } from '../../hooks/useVinSearch';
import { hasErrorStatus } from '../../services/api/ApiError';
import { describeError } from '../../services/api/describeError';
import type { RecentSearch } from '../../services/api/generated/schema';
import { ConfirmSheet } from '../ConfirmSheet';
import { ReportRow } from '../report/ReportRow';
import { showToast } from '../toast';

interface RecentSearchRowProps {
  recentSearch: RecentSearch;
}

export function RecentSearchRow({ recentSearch }: RecentSearchRowProps): ReactElement {
  const { vin, label, searchedAt, isFreeToOpen } = recentSearch;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const freeSearch = useSearchRequest();
  const chargedSearch = useVinSearch();
  const [isConfirming, setIsConfirming] = useState(false);

  function openReport(): void {
    if (isOnline && !isFreeToOpen) return setIsConfirming(true);
    // The cached report opens at once, while the search is recorded in the background.
    freeSearch.mutate(vin);
    navigation.navigate('Report', { vin });
  }

  function searchAgain(): void {
    setIsConfirming(false);
    chargedSearch.mutate(vin, {
      onError(error) {
        if (hasErrorStatus(error, 402)) return;
        showToast({ message: describeError(error).title, isError: true });
      },
    });
  }

  return (
    <>
      <ReportRow vin={vin} title={label} date={searchedAt} onPress={openReport} />
      {isConfirming && (
        <ConfirmSheet
          title="Search again?"
          message={`You looked up this ${label} more than 30 days ago, so opening it counts as a new search.`}
          confirmButton={{ variant: 'primary', label: 'Search again', onPress: searchAgain }}
          cancelLabel="Not now"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
