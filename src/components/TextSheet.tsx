import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export interface TextSheetProps {
  label: string;
  placeholder: string;
  maxLength: number;
  multiline?: boolean;
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** Edits one optional text. Dismissing the sheet also saves, so typed text is not lost. */
export function TextSheet({
  value,
  onChange,
  onClose,
  ...fieldProps
}: TextSheetProps): ReactElement {
  const { label, maxLength, multiline } = fieldProps;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(value);

  function saveAndClose(): void {
    if (text.trim() !== value) onChange(text.trim());
    onClose();
  }

  return (
    <Sheet title={label} onClose={saveAndClose} onShow={() => inputRef.current?.focus()}>
      <TextField
        {...fieldProps}
        ref={inputRef}
        isLabelHidden
        value={text}
        hint={`${text.length} of ${maxLength} characters`}
        onChangeText={setText}
        onSubmitEditing={multiline ? undefined : saveAndClose}
        style={multiline && styles.multiline}
      />
      <Button label="Done" onPress={saveAndClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  multiline: { height: 132, textAlignVertical: 'top' },
});
