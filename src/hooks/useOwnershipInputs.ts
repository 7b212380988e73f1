import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import type { OwnershipInputs, ReportHeader } from '../services/api/generated/schema';
import { useReportHeader } from './useReportHeader';

type InputName = keyof OwnershipInputs;

/** A null `value` restores the starting figure. */
type InputSetter = <Name extends InputName>(
  name: Name,
  value: OwnershipInputs[Name] | null,
) => void;

function getEditKey(vin: string): string {
  return `${vin}/ownership`;
}

function filterInputs(inputs: OwnershipInputs, isKept: (name: string) => boolean): OwnershipInputs {
  return Object.fromEntries(Object.entries(inputs).filter(([name]) => isKept(name)));
}

/**
 * Reads the entered values among `names` of the `ownership` report input. Unlike `useReportInput`,
 * it re-renders the caller only when one of those values changes.
 */
export function useOwnershipInputs<Name extends InputName>(
  vin: string,
  names: readonly Name[],
): Pick<OwnershipInputs, Name> {
  const { inputsOutbox } = useAccount();

  function selectInputs(inputs: OwnershipInputs | null | undefined): OwnershipInputs | null {
    return inputs ? filterInputs(inputs, key => names.some(name => name === key)) : null;
  }

  const storedInputs = useReportHeader(
    vin,
    header => selectInputs(header.inputs.ownership) ?? {},
  ).data;
  return useStore(
    inputsOutbox.store,
    useShallow(
      edits => selectInputs(edits[getEditKey(vin)]?.patch.ownership) ?? storedInputs ?? {},
    ),
  );
}

/** Returns a setter that merges into the latest inputs without subscribing the caller to them. */
export function useSetOwnershipInput(vin: string): InputSetter {
  const { inputsOutbox } = useAccount();
  const queryClient = useQueryClient();

  return (name, value) => {
    const inputs =
      inputsOutbox.store.getState()[getEditKey(vin)]?.patch.ownership ??
      queryClient.getQueryData<ReportHeader>(queryKeys.getHeaderKey(vin))?.inputs.ownership ??
      {};
    const ownership =
      value === null ? filterInputs(inputs, key => key !== name) : { ...inputs, [name]: value };
    inputsOutbox.addEdit(getEditKey(vin), { vin, patch: { ownership } });
  };
}
