import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useChecklist } from '../../hooks/useChecklist';
import { Column } from '../Column';
import { Pill } from '../Pill';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';
import { ChecklistSummary } from './ChecklistSummary';
import { EvidenceSource } from './EvidenceSource';

function InspectionChecklistCard({ vehicle }: ModuleCardProps): ReactElement {
  const { priorityEntries } = useChecklist(vehicle);
  return (
    <>
      <ChecklistSummary vehicle={vehicle} />
      {priorityEntries.length > 0 && (
        <Column gap={8}>
          <Text preset="overline" color="foregroundMuted">
            Start with
          </Text>
          <Row wrap gap={6}>
            {priorityEntries.map(({ key, title }) => (
              <Pill key={key} label={title} />
            ))}
          </Row>
        </Column>
      )}
      <EvidenceSource vin={vehicle.vin} />
    </>
  );
}

export const inspectionChecklistModule = defineModule({
  title: 'What to check',
  icon: ClipboardCheck,
  sections: [],
  Card: InspectionChecklistCard,
  detailRoute: 'Checklist',
});
