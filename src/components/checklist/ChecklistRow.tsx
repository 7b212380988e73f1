import type { ReactElement, ReactNode } from 'react';
import { useChecklistMark } from '../../hooks/useChecklistMark';
import { API_LIMITS } from '../../services/api/generated/limits';
import type { ChecklistEntry } from '../../utils/checklist/buildChecklist';
import { Card } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextTile } from '../TextTile';
import { MarkButton } from './MarkButton';

const BUTTON_STATUSES = ['problem', 'pass'] as const;

interface ChecklistRowProps {
  vin: string;
  entry: ChecklistEntry;
  /** An action that helps with the check. */
  children?: ReactNode;
}

/** A change of status keeps the note, so an accidental tap loses no text. */
export function ChecklistRow({ vin, entry, children }: ChecklistRowProps): ReactElement {
  const [mark, updateMark] = useChecklistMark(vin, entry.key);
  return (
    <Card>
      <Column gap={3}>
        <Text preset="cardTitle">{entry.title}</Text>
        <Text color="foregroundMuted">{entry.instruction}</Text>
        {entry.evidence !== null && (
          <Text preset="smallBold" color="warning">
            This model year: {entry.evidence}
          </Text>
        )}
      </Column>
      {children}
      <Row gap={8}>
        {BUTTON_STATUSES.map(status => (
          <MarkButton
            key={status}
            status={status}
            itemTitle={entry.title}
            isSelected={mark.status === status}
            onToggle={() => updateMark({ status: mark.status === status ? 'unchecked' : status })}
          />
        ))}
      </Row>
      {mark.status === 'problem' && (
        <TextTile
          multiline
          label="Problem note"
          placeholder="What did you see, hear or feel?"
          maxLength={API_LIMITS.ChecklistMark.note.maxLength}
          value={mark.note}
          onChange={note => updateMark({ note })}
        />
      )}
    </Card>
  );
}
