import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { hideToast } from '../components/toast';
import { useAccount } from '../context/SessionContext';
import { getDeletionKey } from '../services/account/edits';
import { getSavedReportsQuery } from '../services/account/listQueries';
import { updateQueryData } from '../services/account/queryDefinition';
import type { SavedReport, SaveReportRequest } from '../services/api/generated/schema';
import { useDeleteWithUndo, useReportList } from './useReportList';

/** Returns the saved reports, newest first. */
export function useSavedReports(): UseQueryResult<SavedReport[]> {
  return useReportList('savedReports', getSavedReportsQuery(useAccount().api));
}

/** Saves a report, or changes the label of a saved one. */
export function useSaveReport(): UseMutationResult<void, Error, SaveReportRequest> {
  const { api, queryClient, deletionsOutbox } = useAccount();
  return useMutation({
    async mutationFn(body) {
      deletionsOutbox.cancelEdit(getDeletionKey({ listName: 'savedReports', vin: body.vin }));
      // Other deletions are released and sent first, so that they do not count toward the limit.
      hideToast();
      await deletionsOutbox.sendEdits();

      const saved = await api.post('/saved', { body });
      await updateQueryData(queryClient, getSavedReportsQuery(api), reports =>
        reports.some(report => report.vin === saved.vin)
          ? reports.map(report => (report.vin === saved.vin ? saved : report))
          : [saved, ...reports],
      );
    },
  });
}

export function useDeleteSavedReport(): (vin: string) => void {
  return useDeleteWithUndo('savedReports', 'Deleted from Saved');
}
