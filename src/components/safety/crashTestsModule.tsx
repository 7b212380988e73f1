import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { Caption } from '../Caption';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { NoCrashTests } from './emptyStates';
import { SeatDiagram } from './SeatDiagram';

function CrashTestsCard({ safetyRatings }: ModuleCardProps<'safetyRatings'>): ReactElement {
  const { variants } = safetyRatings;
  const crashTests = [safetyRatings, ...variants].flatMap(rating => rating.crashTests);
  if (crashTests.length === 0) return <NoCrashTests />;

  return (
    <>
      <Text preset="overline" color="foregroundMuted">
        {variants.length > 0
          ? `Lowest scores of ${variants.length} versions`
          : 'Lowest score per seat'}
      </Text>
      <SeatDiagram crashTests={crashTests} />
      {safetyRatings.isPre2011 && <Caption>Tests before 2011 were easier.</Caption>}
    </>
  );
}

export const crashTestsModule = defineModule({
  title: 'Crash tests',
  icon: CarFront,
  sections: ['safetyRatings'],
  Card: CrashTestsCard,
  detailRoute: 'Safety',
});
