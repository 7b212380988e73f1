import { useStore } from 'zustand';
import { useAccount } from '../context/SessionContext';
import type { ReportInputs } from '../services/api/generated/schema';
import { useReportHeader } from './useReportHeader';

/**
 * Reads and writes one of the user's inputs for a vehicle, like `useState`. An edit shows at once
 * in every component, survives a restart, and reaches the server when there is a connection.
 */
export function useReportInput<Name extends keyof ReportInputs>(
  vin: string,
  name: Name,
): [ReportInputs[Name] | null, (value: ReportInputs[Name]) => void] {
  const { inputsOutbox } = useAccount();
  const editKey = `${vin}/${name}`;
  const unsentPatch: Partial<ReportInputs> | undefined = useStore(
    inputsOutbox.store,
    edits => edits[editKey]?.patch,
  );
  const storedValue = useReportHeader(vin, header => header.inputs[name]).data;

  return [
    (unsentPatch ? unsentPatch[name] : storedValue) ?? null,
    value => inputsOutbox.addEdit(editKey, { vin, patch: { [name]: value } }),
  ];
}
