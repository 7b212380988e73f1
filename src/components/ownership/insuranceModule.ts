import Umbrella from 'lucide-react-native/icons/umbrella';
import { defineModule } from '../report/defineModule';
import { InsuranceSummary } from './InsuranceSummary';

export const insuranceModule = defineModule({
  title: 'Insurance',
  icon: Umbrella,
  sections: ['insurance'],
  Card: InsuranceSummary,
  detailRoute: 'Ownership',
});
