import type { ReactElement } from 'react';
import type { SafetyRatings } from '../../services/api/generated/schema';
import { selectVariant } from '../../utils/safety/overallStars';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { BarRow } from '../charts/BarRow';
import { Divider } from '../Divider';
import { SectionHeading } from '../SectionHeading';
import { NoCrashTests } from './emptyStates';
import { StarRow } from './StarRow';

interface CrashTestsDetailProps {
  safetyRatings: SafetyRatings;
  variantLabel: string | null;
}

export function CrashTestsDetail({
  safetyRatings,
  variantLabel,
}: CrashTestsDetailProps): ReactElement {
  const variant = selectVariant(safetyRatings, variantLabel);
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
            <Caption>
              The chance of rolling over in a single-vehicle crash. Lower is better.
            </Caption>
          </>
        )}
      </Card>
    </>
  );
}
