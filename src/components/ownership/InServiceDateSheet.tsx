import { type ReactElement, useRef, useState } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import { useReportInput } from '../../hooks/useReportInput';
import type { Vehicle } from '../../services/api/generated/schema';
import { formatDate, formatOptional } from '../../utils/format';
import { parseInServiceDate } from '../../utils/ownership/inServiceDate';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface InServiceDateSheetProps {
  vehicle: Vehicle;
  onClose: () => void;
}

/** Dismissing the sheet also saves a valid entry, so typed text is not lost. */
export function InServiceDateSheet({ vehicle, onClose }: InServiceDateSheetProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const [date, setDate] = useReportInput(vehicle.vin, 'inServiceDate');
  const [text, setText] = useState(formatOptional(date, formatDate) ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const entry = parseInServiceDate(text, vehicle.year, new Date());

  function saveAndClose(): void {
    if (entry.error === null && entry.value !== date) setDate(entry.value);
    onClose();
  }

  function submitEntry(): void {
    setHasSubmitted(true);
    if (entry.error === null) saveAndClose();
  }

  return (
    <Sheet title="In-service date" onClose={saveAndClose} onShow={() => inputRef.current?.focus()}>
      <TextField
        ref={inputRef}
        label="In-service date"
        isLabelHidden
        isMonospaced
        selectTextOnFocus
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        placeholder="MM/DD/YYYY"
        value={text}
        hint="When it was first sold or leased, as a history report shows. The month and year are enough."
        error={hasSubmitted ? entry.error : null}
        onChangeText={setText}
        onSubmitEditing={submitEntry}
      />
      <Button label="Done" onPress={submitEntry} />
    </Sheet>
  );
}
