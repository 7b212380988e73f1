import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMiles, formatOptional } from '../../utils/format';
import { formatDuration } from '../../utils/ownership/formatOwnership';
import { type CoverageStatus, getRemainingShares } from '../../utils/ownership/warranty';
import {
  describeRemainingCoverage,
  describeTerm,
  WARRANTY_KINDS,
  WARRANTY_STATES,
} from '../../utils/ownership/warrantyCopy';
import { Card } from '../Card';
import { BarRow } from '../charts/BarRow';
import { Column } from '../Column';
import { ListCard } from '../ListCard';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { Caption } from '../Caption';

interface CoverageProps {
  coverage: CoverageStatus;
}

function CoverageCard({ coverage }: CoverageProps): ReactElement {
  const { kind, status, monthsLeft, milesLeft } = coverage;
  const shares = getRemainingShares(coverage);
  const milesText = formatOptional(milesLeft, formatMiles) ?? 'Unlimited';

  return (
    <Card>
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

function ExpiredCoverageRow({ coverage }: CoverageProps): ReactElement {
  return (
    <Column accessible gap={0} style={styles.expiredRow}>
      <Row wrap rowGap={0} justify="space-between" align="baseline">
        <Text preset="bodyBold">{WARRANTY_KINDS[coverage.kind].label}</Text>
        <Caption>{describeRemainingCoverage(coverage)}</Caption>
      </Row>
      <Text preset="caption" color="foregroundMuted">
        {describeTerm(coverage)}
      </Text>
    </Column>
  );
}

interface WarrantyCoveragesProps {
  coverages: CoverageStatus[];
}

/** One card for each coverage that may still apply, and one list of the expired ones. */
export function WarrantyCoverages({ coverages }: WarrantyCoveragesProps): ReactElement {
  const expiredCoverages = coverages.filter(({ status }) => status === 'expired');
  return (
    <>
      {coverages
        .filter(({ status }) => status !== 'expired')
        .map(coverage => (
          <CoverageCard key={coverage.kind} coverage={coverage} />
        ))}
      {expiredCoverages.length > 0 && (
        <>
          <SectionHeading title="Past coverage" />
          <ListCard>
            {expiredCoverages.map(coverage => (
              <ExpiredCoverageRow key={coverage.kind} coverage={coverage} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expiredRow: { paddingVertical: 11 },
});
