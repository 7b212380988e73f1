import type { OwnershipInputs } from '../services/api/generated/schema';
import { useReportInputPart, useUpdateReportInput } from './useReportInputPart';

type InputName = keyof OwnershipInputs;

/** A null `value` restores the starting figure. */
type InputSetter = <Name extends InputName>(
  name: Name,
  value: OwnershipInputs[Name] | null,
) => void;

function filterInputs(
  inputs: OwnershipInputs | null,
  isKept: (name: string) => boolean,
): OwnershipInputs {
  return Object.fromEntries(Object.entries(inputs ?? {}).filter(([name]) => isKept(name)));
}

/** Reads the entered values among `names`. Other values do not re-render the caller. */
export function useOwnershipInputs<Name extends InputName>(
  vin: string,
  names: readonly Name[],
): Pick<OwnershipInputs, Name> {
  return useReportInputPart(vin, 'ownership', inputs =>
    filterInputs(inputs, key => names.some(name => name === key)),
  );
}

export function useSetOwnershipInput(vin: string): InputSetter {
  const updateInputs = useUpdateReportInput(vin, 'ownership');
  return (name, value) =>
    updateInputs(inputs =>
      value === null ? filterInputs(inputs, key => key !== name) : { ...inputs, [name]: value },
    );
}
