import type { ReactElement } from 'react';
import { useFutureValue } from '../../hooks/useFutureValue';
import { useSectionData } from '../../hooks/useSections';
import { formatDollars, joinDetails } from '../../utils/format';
import { formatPercent } from '../../utils/ownership/formatOwnership';
import { Caption } from '../Caption';
import { CostSources } from './CostSources';

interface CostBasisNoteProps {
  vin: string;
}

/** Names the price, loan, region and sources behind the cost of ownership. */
export function CostBasisNote({ vin }: CostBasisNoteProps): ReactElement {
  const futureValue = useFutureValue(vin);
  const stateName = useSectionData(vin, 'costRates')?.stateName;
  const financing = futureValue?.loan
    ? `at ${formatPercent(futureValue.loan.input.aprPct)} APR`
    : 'with no loan';
  return (
    <>
      <Caption>
        {joinDetails([
          futureValue && `${formatDollars(futureValue.price)} ${financing}`,
          `${stateName ?? 'National'} rates`,
        ])}
      </Caption>
      <CostSources vin={vin} usesMarketValue={futureValue?.usesMarketValue} />
    </>
  );
}
