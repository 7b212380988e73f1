import type { ReactElement } from 'react';
import { useSections } from '../../hooks/useSections';
import type { CostRates } from '../../services/api/generated/schema';
import { SourceNote } from '../report/SourceNote';

interface CostSourcesProps {
  vin: string;
  /** The rates that the figures use. Without it, one line credits them all. */
  rateNames?: (keyof CostRates['sources'])[];
  /** True when the figures start from the market estimate. */
  usesMarketValue?: boolean;
}

export function CostSources({
  vin,
  rateNames,
  usesMarketValue,
}: CostSourcesProps): ReactElement | null {
  const ratesState = useSections(vin, ['costRates']);
  const marketState = useSections(vin, ['market']);
  if (ratesState.status !== 'available') return null;

  const market = usesMarketValue && marketState.status === 'available' ? marketState : null;
  const marketCredits =
    market?.credits.map(credit => ({ ...credit, source: `Value: ${credit.source}` })) ?? [];
  const rateCredits =
    rateNames?.flatMap(name => ratesState.data.costRates.sources[name]) ?? ratesState.credits;
  return (
    <SourceNote
      credits={[...marketCredits, ...rateCredits]}
      outdatedParameters={market?.outdatedParameters ?? ratesState.outdatedParameters}
    />
  );
}
