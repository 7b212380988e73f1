import type { ReactElement } from 'react';
import { useChecklist } from '../../hooks/useChecklist';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import { RECALL_LOOKUP_ITEM } from '../../utils/checklist/paperworkItems';
import { Card } from '../Card';
import { Column } from '../Column';
import type { ModuleCardProps } from '../report/defineModule';
import { RecallAdvisories } from '../safety/RecallAdvisories';
import { RecallCheckButton } from '../safety/RecallCheckButton';
import { ScreenList } from '../ScreenScroll';
import { SectionHeading } from '../SectionHeading';
import { ChecklistSummary } from './ChecklistSummary';
import { ChecklistRow } from './ChecklistRow';
import { EvidenceSource } from './EvidenceSource';
import { PrivateNotesTile } from './PrivateNotesTile';

export function ChecklistList({ vehicle }: ModuleCardProps): ReactElement {
  const { vin } = vehicle;
  const { priorityEntries, phases } = useChecklist(vehicle);
  const groups = [{ title: 'Check these first', entries: priorityEntries }, ...phases];

  return (
    <ScreenList
      testID="checklist"
      data={groups.filter(({ entries }) => entries.length > 0)}
      keyExtractor={({ title }) => title}
      initialNumToRender={2}
      onRefresh={useRefreshReport(vin)}
      ListHeaderComponent={
        <Column>
          <RecallAdvisories vin={vin} />
          <Card>
            <ChecklistSummary vehicle={vehicle} />
            <EvidenceSource vin={vin} />
          </Card>
        </Column>
      }
      renderItem={({ item: { title, entries } }) => (
        <Column>
          <SectionHeading title={title} />
          {entries.map(entry => (
            <ChecklistRow key={entry.key} vin={vin} entry={entry}>
              {entry.key === RECALL_LOOKUP_ITEM.key && <RecallCheckButton vin={vin} />}
            </ChecklistRow>
          ))}
        </Column>
      )}
      ListFooterComponent={<PrivateNotesTile vin={vin} />}
    />
  );
}
