import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFuelCost } from '../../hooks/useFuelCost';
import { useSections } from '../../hooks/useSections';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { FuelCostSummary } from './FuelCostSummary';

function FuelCostCard({ vehicle }: ModuleCardProps): ReactElement {
  const { vin } = vehicle;
  const navigation = useNavigation();
  const isUnknown = useFuelCost(vin)?.yearly === null;
  const isLoading = useSections(vin, ['fuelEconomy']).status === 'loading';
  return (
    <>
      <FuelCostSummary vehicle={vehicle} />
      {isUnknown && !isLoading && (
        <ChipGroup>
          <Chip
            icon={Plus}
            tone="accent"
            label="Add your figures"
            onPress={() => navigation.navigate('Ownership', { vin, moduleKey: 'fuelCost' })}
          />
        </ChipGroup>
      )}
    </>
  );
}

export const fuelCostModule = defineModule({
  title: 'Fuel cost',
  icon: Fuel,
  sections: ['costRates'],
  Card: FuelCostCard,
  hasOwnSource: true,
  detailRoute: 'Ownership',
});
