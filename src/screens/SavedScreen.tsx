import type { ReactElement } from 'react';
import { Column } from '../components/Column';
import { CompareButton } from '../components/compare/CompareButton';
import { AsOfBanner } from '../components/report/OfflineBanner';
import { SavedPlaceholder } from '../components/saved/SavedPlaceholder';
import { SavedReportRow } from '../components/saved/SavedReportRow';
import { Screen } from '../components/Screen';
import { ScreenList } from '../components/ScreenScroll';
import { TabHeading } from '../components/TabHeading';
import { useAccount } from '../context/SessionContext';
import { useSavedReports } from '../hooks/useSavedReports';
import { API_LIMITS } from '../services/api/generated/limits';

const MAX_SAVED_REPORTS = API_LIMITS.SavedReportList.savedReports.maxItems;

export function SavedScreen(): ReactElement {
  const { data: savedReports = [], dataUpdatedAt, isRefetchError, refetch } = useSavedReports();
  const savedCount = savedReports.length;
  const { requestUpdateCheck } = useAccount();

  function refreshList(): Promise<unknown> {
    requestUpdateCheck();
    return refetch();
  }

  return (
    <Screen>
      <ScreenList
        testID="saved"
        data={savedReports}
        keyExtractor={report => report.vin}
        renderItem={({ item }) => <SavedReportRow savedReport={item} />}
        onRefresh={refreshList}
        ListEmptyComponent={SavedPlaceholder}
        ListHeaderComponent={
          <Column gap={6}>
            <TabHeading
              overline={
                savedCount > 0 ? `${savedCount} of ${MAX_SAVED_REPORTS} saved` : 'Your shortlist'
              }
              title="Saved reports"
            />
            <CompareButton savedReports={savedReports} />
            {savedCount > 0 && (
              <AsOfBanner fetchedAt={dataUpdatedAt} hasRefreshFailed={isRefetchError} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
