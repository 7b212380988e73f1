import type { ReactElement } from 'react';
import { useOwnershipInputs, useSetOwnershipInput } from '../../hooks/useOwnershipInputs';
import { InlineNumberField, type InlineNumberFieldProps } from './InlineNumberField';
import { getFieldRule, OWNERSHIP_FIELDS, type OwnershipFieldName } from './ownershipFields';

interface OwnershipFieldProps extends Pick<
  InlineNumberFieldProps,
  'defaultValue' | 'hint' | 'isDefaultAssumed' | 'onValidityChange'
> {
  vin: string;
  name: OwnershipFieldName;
  /** Says where `defaultValue` comes from. It replaces `hint` while that value applies. */
  defaultHint?: string;
}

/** Edits one number of the `ownership` report input. */
export function OwnershipField({
  vin,
  name,
  hint,
  defaultHint = hint,
  ...fieldProps
}: OwnershipFieldProps): ReactElement {
  const value = useOwnershipInputs(vin, [name])[name] ?? null;
  const setInput = useSetOwnershipInput(vin);
  return (
    <InlineNumberField
      label={OWNERSHIP_FIELDS[name].label}
      rule={getFieldRule(name)}
      value={value}
      hint={value === null ? defaultHint : hint}
      onChange={newValue => setInput(name, newValue)}
      {...fieldProps}
    />
  );
}
