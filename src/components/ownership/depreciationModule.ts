import TrendingDown from 'lucide-react-native/icons/trending-down';
import { defineModule } from '../report/defineModule';
import { FutureValueSummary } from './FutureValueSummary';

export const depreciationModule = defineModule({
  title: 'Future value',
  icon: TrendingDown,
  sections: ['costRates'],
  Card: FutureValueSummary,
  hasOwnSource: true,
  detailRoute: 'Ownership',
});
