import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/format';
import { DecodeSourceNote } from '../decode/DecodeSourceNote';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { Text } from '../Text';
import { NO_FEATURES_MESSAGE, SafetyFeatureList } from './SafetyFeatureList';

const MAX_LISTED_COUNT = 4;

function SafetyEquipmentCard({ vehicle }: ModuleCardProps): ReactElement {
  const { safetyFeatures } = vehicle;
  if (safetyFeatures.length === 0) {
    return <SectionPlaceholder state={{ status: 'unavailable', reason: NO_FEATURES_MESSAGE }} />;
  }

  const standardFeatures = safetyFeatures.filter(feature => feature.availability === 'standard');
  const optionalCount = safetyFeatures.length - standardFeatures.length;
  return (
    <>
      {standardFeatures.length > 0 && (
        <>
          <Figure
            value={String(standardFeatures.length)}
            suffix={
              standardFeatures.length > MAX_LISTED_COUNT
                ? 'standard features, such as'
                : 'listed as standard'
            }
          />
          <SafetyFeatureList features={standardFeatures.slice(0, MAX_LISTED_COUNT)} />
        </>
      )}
      {optionalCount > 0 && (
        <Text color="foregroundMuted">
          It may also have {formatCount(optionalCount, 'optional feature')}. Check in person.
        </Text>
      )}
      <DecodeSourceNote vin={vehicle.vin} />
    </>
  );
}

export const safetyEquipmentModule = defineModule({
  title: 'Safety equipment',
  icon: Radar,
  sections: [],
  Card: SafetyEquipmentCard,
  detailRoute: 'Safety',
});
