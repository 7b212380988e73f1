import Fuel from 'lucide-react-native/icons/fuel';
import { defineModule } from '../report/defineModule';
import { FuelEconomySummary } from './FuelEconomySummary';

export const fuelEconomyModule = defineModule({
  title: 'Fuel economy',
  icon: Fuel,
  sections: ['fuelEconomy'],
  Card: FuelEconomySummary,
  detailRoute: 'Decode',
});
