import type { ReactElement } from 'react';
import type { SafetyRatings } from '../../services/api/generated/schema';
import { Card } from '../Card';
import { BarRow } from '../charts/BarRow';
import { Divider } from '../Divider';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { NoCrashTests } from './NoCrashTests';
import { StarRow } from './StarRow';

interface CrashTestsDetailProps {
  safetyRatings: SafetyRatings;
  variantIndex: number;
}

export function CrashTestsDetail({
  safetyRatings,
  variantIndex,
}: CrashTestsDetailProps): ReactElement {
  const variant = safetyRatings.variants[variantIndex];
  const { crashTests, rolloverRiskPct } = variant ?? safetyRatings;
  return (
    <>
      <SectionHeading overline={variant?.label} title="Crash tests" />
      <Card>
        {crashTests.length === 0 && <NoCrashTests />}
        {crashTests.map(({ key, label, stars }) => (
          <StarRow key={key} label={label} stars={stars} />
        ))}
        {rolloverRiskPct !== null && (
          <>
            <Divider />
            <BarRow
              label="Rollover risk"
              value={`${rolloverRiskPct.toFixed(1)}%`}
              fraction={rolloverRiskPct / 100}
            />
            <Text preset="small" color="foregroundMuted">
              The chance of rolling over in a single-vehicle crash. Lower is better.
            </Text>
          </>
        )}
      </Card>
    </>
  );
}
