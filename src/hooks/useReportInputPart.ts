import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import type { ReportHeader, ReportInputs } from '../services/api/generated/schema';
import { useReportHeader } from './useReportHeader';

type RecordInputName = 'ownership' | 'checklist';

/**
 * Reads part of an input that is a record. Unlike `useReportInput`, it re-renders the caller only
 * when a field of the object that `select` returns changes.
 */
export function useReportInputPart<Name extends RecordInputName, Part extends object>(
  vin: string,
  name: Name,
  select: (input: ReportInputs[Name] | null) => Part,
): Part {
  const { inputsOutbox } = useAccount();
  const storedPart = useReportHeader(vin, header => select(header.inputs[name])).data;
  return useStore(
    inputsOutbox.store,
    useShallow(edits => {
      const unsentPatch: Partial<ReportInputs> | undefined = edits[`${vin}/${name}`]?.patch;
      const unsentInput = unsentPatch?.[name];
      return unsentInput ? select(unsentInput) : (storedPart ?? select(null));
    }),
  );
}

/** Returns a function that updates the latest value of an input without subscribing to it. */
export function useUpdateReportInput<Name extends RecordInputName>(
  vin: string,
  name: Name,
): (update: (input: ReportInputs[Name] | null) => ReportInputs[Name]) => void {
  const { inputsOutbox } = useAccount();
  const queryClient = useQueryClient();
  const editKey = `${vin}/${name}`;

  return update => {
    const unsentPatch: Partial<ReportInputs> | undefined =
      inputsOutbox.store.getState()[editKey]?.patch;
    const header = queryClient.getQueryData<ReportHeader>(queryKeys.getHeaderKey(vin));
    const input = update(unsentPatch?.[name] ?? header?.inputs[name] ?? null);
    inputsOutbox.addEdit(editKey, { vin, patch: { [name]: input } });
  };
}
