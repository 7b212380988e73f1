import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { hasAdvisory } from '../../utils/safety/recalls';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { NoRecalls } from './emptyStates';
import { RecallTimeline } from './RecallTimeline';

const MAX_TIMELINE_LENGTH = 3;

function RecallsCard({ recalls: { recalls } }: ModuleCardProps<'recalls'>): ReactElement {
  if (recalls.length === 0) return <NoRecalls />;

  const earlierCount = recalls.length - MAX_TIMELINE_LENGTH;
  return (
    <Column gap={4}>
      <Figure
        value={String(recalls.length)}
        suffix="for this model year"
        color={recalls.some(hasAdvisory) ? 'error' : 'warning'}
      />
      <RecallTimeline recalls={recalls.slice(0, MAX_TIMELINE_LENGTH)} />
      <Caption>
        {earlierCount > 0 && `And ${earlierCount} earlier. `}This vehicle may be unaffected or
        already repaired.
      </Caption>
    </Column>
  );
}

export const recallsModule = defineModule({
  title: 'Recalls',
  icon: TriangleAlert,
  sections: ['recalls'],
  Card: RecallsCard,
  detailRoute: 'Safety',
});
