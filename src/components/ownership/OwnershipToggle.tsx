import type { ReactElement } from 'react';
import { useOwnershipInputs, useSetOwnershipInput } from '../../hooks/useOwnershipInputs';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { Caption } from '../Caption';

interface OwnershipToggleProps {
  vin: string;
  name: 'usesStateTaxRule' | 'isCashPurchase' | 'isFirstOwner';
  label: string;
  caption: string;
}

/** Edits one flag of the `ownership` report input. */
export function OwnershipToggle({ vin, name, label, caption }: OwnershipToggleProps): ReactElement {
  const value = useOwnershipInputs(vin, [name])[name] ?? false;
  const setInput = useSetOwnershipInput(vin);
  return (
    <Row>
      <Column fill gap={0}>
        <Text preset="bodyBold">{label}</Text>
        <Caption>{caption}</Caption>
      </Column>
      <Toggle label={label} value={value} onValueChange={newValue => setInput(name, newValue)} />
    </Row>
  );
}
