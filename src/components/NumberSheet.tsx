import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { type NumberRule, parseNumberInput } from '../utils/parseNumberInput';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export interface NumberSheetProps {
  label: string;
  rule: NumberRule;
  value: number | null;
  /** Receives null when the user empties the field. */
  onChange: (value: number | null) => void;
  onClose: () => void;
  hint?: string;
}

/** Edits one number. Dismissing the sheet also saves a valid entry, so typed text is not lost. */
export function NumberSheet({
  label,
  rule,
  value,
  onChange,
  onClose,
  hint,
}: NumberSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(value === null ? '' : String(value));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const entry = parseNumberInput(text, rule);

  function saveAndClose(): void {
    if (entry.error === null && entry.value !== value) onChange(entry.value);
    onClose();
  }

  function submitEntry(): void {
    setHasSubmitted(true);
    if (entry.error === null) saveAndClose();
  }

  return (
    <Sheet title={label} onClose={saveAndClose} onShow={() => inputRef.current?.focus()}>
      <TextField
        ref={inputRef}
        label={label}
        isLabelHidden
        isMonospaced
        selectTextOnFocus
        inputMode={rule.allowsDecimals ? 'decimal' : 'numeric'}
        value={text}
        hint={hint}
        error={hasSubmitted ? entry.error : null}
        onChangeText={setText}
        onSubmitEditing={submitEntry}
      />
      <Button label="Done" onPress={submitEntry} />
    </Sheet>
  );
}
