import type { ReactElement } from 'react';
import type { WarrantyStatus } from '../../utils/ownership/warranty';
import {
  describeWarrantyAssumptions,
  describeWarrantyStatus,
  WARRANTY_STATES,
} from '../../utils/ownership/warrantyCopy';
import { Column } from '../Column';
import { Text } from '../Text';
import { Caption } from '../Caption';

interface WarrantyHeadlineProps {
  warrantyStatus: WarrantyStatus;
}

export function WarrantyHeadline({ warrantyStatus }: WarrantyHeadlineProps): ReactElement {
  const { label, tone } = WARRANTY_STATES[warrantyStatus.status];
  const note = describeWarrantyAssumptions(warrantyStatus);

  return (
    <Column accessible gap={2}>
      <Text preset="overline" color="foregroundMuted">
        From the factory
      </Text>
      <Text preset="headline" color={tone}>
        {label}
      </Text>
      <Text preset="bodyBold">{describeWarrantyStatus(warrantyStatus)}</Text>
      {note !== null && <Caption>{note}</Caption>}
    </Column>
  );
}
