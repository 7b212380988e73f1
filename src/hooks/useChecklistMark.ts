import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import type { ChecklistMark, ReportHeader } from '../services/api/generated/schema';
import { useReportHeader } from './useReportHeader';

const EMPTY_MARK: ChecklistMark = { status: 'unchecked', note: '' };

/**
 * Reads and updates one mark of the `checklist` report input. Unlike `useReportInput`, it
 * re-renders the caller only when the mark of `itemKey` changes.
 */
export function useChecklistMark(
  vin: string,
  itemKey: string,
): [ChecklistMark, (changes: Partial<ChecklistMark>) => void] {
  const { inputsOutbox } = useAccount();
  const queryClient = useQueryClient();
  const editKey = `${vin}/checklist`;
  const storedMark = useReportHeader(
    vin,
    header => header.inputs.checklist?.[itemKey] ?? null,
  ).data;
  const mark = useStore(
    inputsOutbox.store,
    useShallow(edits => edits[editKey]?.patch.checklist?.[itemKey] ?? storedMark ?? EMPTY_MARK),
  );

  function updateMark(changes: Partial<ChecklistMark>): void {
    const marks =
      inputsOutbox.store.getState()[editKey]?.patch.checklist ??
      queryClient.getQueryData<ReportHeader>(queryKeys.getHeaderKey(vin))?.inputs.checklist;
    const checklist = { ...marks, [itemKey]: { ...mark, ...changes } };
    inputsOutbox.addEdit(editKey, { vin, patch: { checklist } });
  }

  return [mark, updateMark];
}
