import type { ReactElement } from 'react';
import { useChecklistProgress } from '../../hooks/useChecklist';
import { DonutChart } from '../charts/DonutChart';
import type { ModuleCardProps } from '../report/defineModule';

export function ChecklistRing({ vehicle }: ModuleCardProps): ReactElement {
  const { passCount, uncheckedCount, problems } = useChecklistProgress(vehicle);
  return (
    <DonutChart
      slices={[
        { label: 'Passed', count: passCount, tone: 'success' },
        { label: 'Problems', count: problems.length, tone: 'error' },
      ]}
      remainder={{ label: 'To check', count: uncheckedCount }}
    />
  );
}
