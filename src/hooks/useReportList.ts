import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { showToast } from '../components/toast';
import { useAccount } from '../context/SessionContext';
import { getDeletionKey, type ReportListName } from '../services/account/edits';
import type { QueryDefinition } from '../services/account/queryDefinition';

/** Returns the items of `query` without those whose deletion the server has not received yet. */
export function useReportList<Item extends { vin: string }>(
  listName: ReportListName,
  query: QueryDefinition<Item[]>,
): UseQueryResult<Item[]> {
  const deletions = useStore(useAccount().deletionsOutbox.store);
  return useQuery({
    ...query,
    select: items => items.filter(({ vin }) => !deletions[getDeletionKey({ listName, vin })]),
  });
}

/**
 * Returns a function that deletes a VIN from a list and offers Undo. The request is deferred while
 * Undo is on screen, because a user whose access has expired could not save the report again.
 */
export function useDeleteWithUndo(
  listName: ReportListName,
  message: string,
): (vin: string) => void {
  const { deletionsOutbox } = useAccount();
  return vin => {
    const key = getDeletionKey({ listName, vin });
    showToast({
      message,
      action: { label: 'Undo', onPress: () => deletionsOutbox.cancelEdit(key) },
      onDismiss: () => deletionsOutbox.releaseEdit(key),
    });
    deletionsOutbox.addDeferredEdit(key, { listName, vin });
  };
}
