import Fuel from 'lucide-react-native/icons/fuel';
import { Card } from '../Card';
import { defineModule } from '../report/defineModule';
import { FuelCostSummary } from './FuelCostSummary';

export const fuelCostModule = defineModule({
  title: 'Fuel cost',
  icon: Fuel,
  sections: ['costRates'],
  Card: FuelCostSummary,
  detailRoute: 'Ownership',
});
