import { type ReactElement, useState } from 'react';
import type { Recall } from '../../services/api/generated/schema';
import { formatCount, joinDetails } from '../../utils/format';
import { countByComponent, sortByUrgency } from '../../utils/safety/recalls';
import { Card } from '../Card';
import { ChoiceChip } from '../ChoiceChip';
import { HorizontalScroll } from '../HorizontalScroll';
import { Note } from '../Note';
import { SectionHeading } from '../SectionHeading';
import { TruncatedList } from '../TruncatedList';
import { NoRecalls } from './emptyStates';
import { RecallCard } from './RecallCard';
import { RecallCheckButton } from './RecallCheckButton';

const INITIAL_RECALL_COUNT = 3;

interface RecallsDetailProps {
  vin: string;
  recalls: Recall[];
}

export function RecallsDetail({ vin, recalls }: RecallsDetailProps): ReactElement {
  const [componentFilter, setComponentFilter] = useState<string | null>(null);
  const componentCounts = countByComponent(recalls);
  const filteredRecalls = sortByUrgency(recalls).filter(
    ({ component }) => componentFilter === null || component === componentFilter,
  );

  return (
    <>
      <SectionHeading
        overline="For this model year"
        tone={recalls.length > 0 ? 'warning' : 'success'}
        title={recalls.length > 0 ? formatCount(recalls.length, 'recall') : 'Recalls'}
      />
      {recalls.length === 0 && (
        <Card>
          <NoRecalls />
        </Card>
      )}
      <Note>NHTSA's own check shows whether this exact vehicle still needs a recall repair.</Note>
      <RecallCheckButton vin={vin} />
      {recalls.length > INITIAL_RECALL_COUNT && componentCounts.length > 1 && (
        <HorizontalScroll>
          <ChoiceChip
            label="All"
            isSelected={componentFilter === null}
            onPress={() => setComponentFilter(null)}
          />
          {componentCounts.map(([component, count]) => (
            <ChoiceChip
              key={component}
              label={joinDetails([component, count])}
              isSelected={component === componentFilter}
              onPress={() => setComponentFilter(component)}
            />
          ))}
        </HorizontalScroll>
      )}
      <TruncatedList initialCount={INITIAL_RECALL_COUNT} noun="recalls">
        {filteredRecalls.map((recall, index) => (
          <RecallCard
            key={recall.campaignNumber}
            recall={recall}
            isCompact={index >= INITIAL_RECALL_COUNT}
          />
        ))}
      </TruncatedList>
    </>
  );
}
