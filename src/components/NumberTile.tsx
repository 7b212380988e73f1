import { type ReactElement, useState } from 'react';
import { InputTile } from './InputTile';
import { NumberSheet, type NumberSheetProps } from './NumberSheet';

interface NumberTileProps extends Omit<NumberSheetProps, 'onClose'> {
  /** Shown, and marked as assumed, while `value` is null. */
  assumedValue?: number | null;
}

/** An `InputTile` that opens a `NumberSheet`. */
export function NumberTile({ assumedValue = null, ...sheetProps }: NumberTileProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { label, rule, value } = sheetProps;
  const shownValue = value ?? assumedValue;

  return (
    <>
      <InputTile
        label={label}
        value={shownValue === null ? null : rule.formatValue(shownValue)}
        isAssumed={value === null && assumedValue !== null}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NumberSheet {...sheetProps} onClose={() => setIsEditing(false)} />}
    </>
  );
}
