import type { ReactElement } from 'react';
import { useChecklistProgress } from '../../hooks/useChecklist';
import { formatCount, joinDetails } from '../../utils/format';
import { Column } from '../Column';
import { Figure } from '../Figure';
import type { ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { ChecklistBar } from './ChecklistBar';

/** Keeps its height as the counts change, so that a mark does not move the buttons below it. */
export function ChecklistSummary({ vehicle }: ModuleCardProps): ReactElement {
  const progress = useChecklistProgress(vehicle);
  const { itemCount, passCount, uncheckedCount, problems } = progress;
  const isComplete = uncheckedCount === 0;
  return (
    <Column gap={8}>
      <Figure
        value={String(isComplete ? itemCount : uncheckedCount)}
        suffix={isComplete ? 'checks done' : 'left to check'}
      />
      <ChecklistBar progress={progress} />
      {uncheckedCount === itemCount ? (
        <Text color="foregroundMuted">Mark each as you inspect.</Text>
      ) : (
        <Text preset="bodyBold">
          {joinDetails([`${passCount} passed`, formatCount(problems.length, 'problem')])}
        </Text>
      )}
    </Column>
  );
}
