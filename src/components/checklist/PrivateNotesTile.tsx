import type { ReactElement } from 'react';
import { useReportInput } from '../../hooks/useReportInput';
import { API_LIMITS } from '../../services/api/generated/limits';
import { TextTile } from '../TextTile';

interface PrivateNotesTileProps {
  vin: string;
}

export function PrivateNotesTile({ vin }: PrivateNotesTileProps): ReactElement {
  const [notes, setNotes] = useReportInput(vin, 'notes');
  return (
    <TextTile
      multiline
      label="Private notes"
      placeholder="Only you see these. They stay out of the shared report."
      maxLength={API_LIMITS.ReportInputs.notes.maxLength}
      value={notes ?? ''}
      onChange={text => setNotes(text || null)}
    />
  );
}
