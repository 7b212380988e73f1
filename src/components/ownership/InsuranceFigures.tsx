import type { ReactElement } from 'react';
import { useInsuranceQuote } from '../../hooks/useInsuranceQuote';
import { useOwnershipInputs } from '../../hooks/useOwnershipInputs';
import { formatDollars } from '../../utils/format';
import { Column } from '../Column';
import type { ModuleCardProps } from '../report/defineModule';
import { Caption } from '../Caption';
import { FigurePair } from '../FigurePair';
import { COVERAGE_LEVELS } from './insuranceCopy';

export function InsuranceFigures({
  vehicle: { vin },
  insurance,
}: ModuleCardProps<'insurance'>): ReactElement | null {
  const quote = useInsuranceQuote(vin);
  const { monthlyPremium } = useOwnershipInputs(vin, ['monthlyPremium']);
  if (!quote) return null;

  const isEstimate = monthlyPremium === undefined;
  const premium = monthlyPremium ?? quote.monthly;
  const area = insurance.stateName ?? 'national';
  return (
    <Column gap={2}>
      <FigurePair
        label={isEstimate ? `${COVERAGE_LEVELS[quote.level].label} coverage` : 'Your quote'}
        value={formatDollars(premium)}
        suffix="/month"
        sideLabel="A year"
        sideValue={formatDollars(premium * 12)}
      />
      <Caption>
        {isEstimate
          ? `Estimated from ${area} averages, not a quote.`
          : `The estimates below are from ${area} averages.`}
      </Caption>
    </Column>
  );
}
