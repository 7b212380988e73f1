import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { NoCrashTests } from './NoCrashTests';
import { SeatDiagram } from './SeatDiagram';

function CrashTestsCard({ safetyRatings }: ModuleCardProps<'safetyRatings'>): ReactElement {
  const { variants } = safetyRatings;
  const crashTests = [safetyRatings, ...variants].flatMap(rating => rating.crashTests);
  if (crashTests.length === 0) return <NoCrashTests />;

  return (
    <>
      <SeatDiagram crashTests={crashTests} />
      <Text preset="small" color="foregroundMuted">
        {variants.length > 0
          ? "Each seat's lowest score among the tested versions that fit this VIN."
          : "Each seat's lowest score in NHTSA's crash tests."}
        {safetyRatings.isPre2011 && ' Tests before 2011 were easier.'}
      </Text>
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
