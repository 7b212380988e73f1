import type { ReactElement } from 'react';
import { useInsuranceQuote } from '../../hooks/useInsuranceQuote';
import { useOwnershipInputs } from '../../hooks/useOwnershipInputs';
import { formatDollars } from '../../utils/format';
import { BarRow } from '../charts/BarRow';
import type { ModuleCardProps } from '../report/defineModule';
import { Caption } from '../Caption';
import { FigurePair } from '../FigurePair';
import { COVERAGE_LEVELS, describeInsuranceBasis } from './insuranceCopy';

export function InsuranceSummary({
  vehicle: { vin },
  insurance,
}: ModuleCardProps<'insurance'>): ReactElement | null {
  const quote = useInsuranceQuote(vin);
  const { monthlyPremium } = useOwnershipInputs(vin, ['monthlyPremium']);
  if (!quote) return null;

  const isEstimate = monthlyPremium === undefined;
  const premium = monthlyPremium ?? quote.monthly;
  const maxPremium = Math.max(...insurance.quotes.map(({ monthly }) => monthly));
  return (
    <>
      <FigurePair
        label={isEstimate ? `${COVERAGE_LEVELS[quote.level].label} coverage` : 'Your quote'}
        value={formatDollars(premium)}
        suffix="/month"
        sideLabel="A year"
        sideValue={formatDollars(premium * 12)}
      />
      {insurance.quotes.map(({ level, monthly }) => (
        <BarRow
          key={level}
          label={COVERAGE_LEVELS[level].label}
          value={formatDollars(monthly)}
          fraction={monthly / maxPremium}
          tone={isEstimate && level === quote.level ? 'chartViolet' : 'neutral'}
        />
      ))}
      <Caption>{describeInsuranceBasis(insurance)}</Caption>
    </>
  );
}
