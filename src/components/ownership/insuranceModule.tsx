import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactElement } from 'react';
import { useInsuranceQuote } from '../../hooks/useInsuranceQuote';
import { formatDollars } from '../../utils/format';
import { BarRow } from '../charts/BarRow';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { COVERAGE_LEVELS } from './insuranceCopy';
import { InsuranceFigures } from './InsuranceFigures';

function InsuranceCard({ vehicle, insurance }: ModuleCardProps<'insurance'>): ReactElement {
  const selectedLevel = useInsuranceQuote(vehicle.vin)?.level;
  const maxPremium = Math.max(...insurance.quotes.map(({ monthly }) => monthly));
  return (
    <>
      <InsuranceFigures vehicle={vehicle} insurance={insurance} />
      {insurance.quotes.map(({ level, monthly }) => (
        <BarRow
          key={level}
          label={COVERAGE_LEVELS[level].label}
          value={formatDollars(monthly)}
          fraction={monthly / maxPremium}
          tone={level === selectedLevel ? 'chartViolet' : 'neutral'}
        />
      ))}
    </>
  );
}

export const insuranceModule = defineModule({
  title: 'Insurance',
  icon: Umbrella,
  sections: ['insurance'],
  Card: InsuranceCard,
  detailRoute: 'Ownership',
});
