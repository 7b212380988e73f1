import type { ReactElement } from 'react';
import type { Investigations } from '../../services/api/generated/schema';
import { formatCount } from '../../utils/format';
import { Card } from '../Card';
import { Note } from '../Note';
import { SectionHeading } from '../SectionHeading';
import { TruncatedList } from '../TruncatedList';
import { NoInvestigations } from './emptyStates';
import { InvestigationCard } from './InvestigationCard';

const INITIAL_INVESTIGATION_COUNT = 3;

export function InvestigationsDetail({
  investigations,
  onFileCount,
}: Investigations): ReactElement {
  if (investigations.length === 0) {
    return (
      <>
        <SectionHeading title="Investigations" />
        <Card>
          <NoInvestigations onFileCount={onFileCount} />
        </Card>
      </>
    );
  }

  return (
    <>
      <SectionHeading title={formatCount(investigations.length, 'investigation')} />
      <Note>NHTSA opens one when it suspects a defect. Some end in a recall.</Note>
      <TruncatedList initialCount={INITIAL_INVESTIGATION_COUNT} noun="investigations">
        {investigations.map(investigation => (
          <InvestigationCard key={investigation.actionNumber} investigation={investigation} />
        ))}
      </TruncatedList>
    </>
  );
}
