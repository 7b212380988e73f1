import type { ReactElement } from 'react';
import { formatMiles, formatOptional } from '../../utils/format';
import { formatDuration } from '../../utils/ownership/formatOwnership';
import { type CoverageStatus, getRemainingShares } from '../../utils/ownership/warranty';
import { Card } from '../Card';
import { BarRow } from '../charts/BarRow';
import { Column } from '../Column';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { Caption } from '../Caption';
import {
  describeRemainingCoverage,
  describeTerm,
  WARRANTY_KINDS,
  WARRANTY_STATES,
} from '../../utils/ownership/warrantyCopy';

interface WarrantyCoverageCardProps {
  coverage: CoverageStatus;
}

export function WarrantyCoverageCard({ coverage }: WarrantyCoverageCardProps): ReactElement {
  const { kind, status, monthsLeft, milesLeft } = coverage;
  const shares = getRemainingShares(coverage);
  const milesText = formatOptional(milesLeft, formatMiles) ?? 'Unlimited';

  return (
    <Card testID={`coverage-${kind}`}>
      <Row align="flex-start">
        <Column fill gap={0}>
          <Text role="heading" preset="cardTitle">
            {WARRANTY_KINDS[kind].label}
          </Text>
          <Text preset="caption" color="foregroundMuted">
            {describeTerm(coverage)}
          </Text>
        </Column>
        <Pill {...WARRANTY_STATES[status]} />
      </Row>
      {status === 'active' && (
        <>
          <BarRow
            label="Time left"
            value={formatDuration(monthsLeft)}
            fraction={shares.time}
            tone="success"
          />
          <BarRow label="Miles left" value={milesText} fraction={shares.miles} />
        </>
      )}
      <Caption>
        {WARRANTY_KINDS[kind].description}
        {status !== 'active' && ` ${describeRemainingCoverage(coverage)}.`}
      </Caption>
    </Card>
  );
}
