import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { getInvestigationOutcome, INVESTIGATION_OUTCOMES } from '../../utils/safety/investigations';
import { DonutChart } from '../charts/DonutChart';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { NoInvestigations } from './emptyStates';

function InvestigationsCard({
  investigations: { investigations, onFileCount },
}: ModuleCardProps<'investigations'>): ReactElement {
  const [firstInvestigation] = investigations;
  if (!firstInvestigation) return <NoInvestigations onFileCount={onFileCount} />;

  const outcomes = investigations.map(getInvestigationOutcome);
  return (
    <>
      <DonutChart
        slices={Object.entries(INVESTIGATION_OUTCOMES).map(([key, { label, tone }]) => ({
          label,
          tone,
          count: outcomes.filter(outcome => outcome === key).length,
        }))}
      />
      <Text color="foregroundMuted">
        {firstInvestigation.status === 'open' ? 'Open now: ' : 'Latest: '}
        <Text preset="bodyBold">{firstInvestigation.subject}</Text>
      </Text>
    </>
  );
}

export const investigationsModule = defineModule({
  title: 'Investigations',
  icon: FileSearch,
  sections: ['investigations'],
  Card: InvestigationsCard,
  detailRoute: 'Safety',
});
