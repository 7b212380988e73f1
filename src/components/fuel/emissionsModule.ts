import Leaf from 'lucide-react-native/icons/leaf';
import { defineModule } from '../report/defineModule';
import { EmissionsSummary } from './EmissionsSummary';

export const emissionsModule = defineModule({
  title: 'Emissions',
  icon: Leaf,
  sections: ['fuelEconomy'],
  Card: EmissionsSummary,
  detailRoute: 'Decode',
});
