import { type ReactElement, useState } from 'react';
import { InputTile } from './InputTile';
import { Row } from './Row';
import { TextSheet, type TextSheetProps } from './TextSheet';

/** A full-width `InputTile` that opens a `TextSheet`. */
export function TextTile(sheetProps: Omit<TextSheetProps, 'onClose'>): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { label, value } = sheetProps;
  return (
    <Row>
      <InputTile
        label={label}
        value={value || null}
        valuePreset={value ? 'body' : 'numeric'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TextSheet {...sheetProps} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
