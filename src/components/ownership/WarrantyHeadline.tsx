import type { ReactElement } from 'react';
import { formatDate, formatMiles } from '../../utils/format';
import type { WarrantyStatus } from '../../utils/ownership/warranty';
import { Column } from '../Column';
import { Text } from '../Text';
import { Caption } from '../Caption';
import {
  describeWarrantyAssumptions,
  WARRANTY_KINDS,
  WARRANTY_STATES,
} from '../../utils/ownership/warrantyCopy';

interface WarrantyHeadlineProps {
  warrantyStatus: WarrantyStatus;
}

export function WarrantyHeadline({ warrantyStatus }: WarrantyHeadlineProps): ReactElement {
  const { status, primaryCoverage, coverages } = warrantyStatus;
  const { label, tone } = WARRANTY_STATES[status];
  const note =
    coverages.length === 0
      ? 'We don’t have this vehicle’s warranty terms. A dealer can look them up by VIN.'
      : describeWarrantyAssumptions(warrantyStatus);

  return (
    <Column accessible gap={2}>
      <Text preset="overline" color="foregroundMuted">
        Factory warranty
      </Text>
      <Text preset="headline" color={tone}>
        {label}
      </Text>
      {primaryCoverage && (
        <Text preset="bodyBold">
          {WARRANTY_KINDS[primaryCoverage.kind].label} coverage until{' '}
          {formatDate(primaryCoverage.endTime, 'monthAndYear')}
          {primaryCoverage.term.miles !== null && ` or ${formatMiles(primaryCoverage.term.miles)}`}
        </Text>
      )}
      {note !== null && <Caption>{note}</Caption>}
    </Column>
  );
}
