import { type ReactElement, useState } from 'react';
import { API_LIMITS } from '../../services/api/generated/limits';
import type { PaintInput } from '../../services/api/generated/schema';
import { resolvePaintCode } from '../../utils/market/paint';
import { Button } from '../Button';
import { Column } from '../Column';
import { RadioRow } from '../RadioRow';
import type { ModuleCardProps } from '../report/defineModule';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { PaintSwatch } from './PaintSwatch';

function getCodeHint(typedPaint: PaintInput | null): string {
  if (!typedPaint) return "It's usually on the label in the driver's door jamb.";
  return typedPaint.name ?? "We don't know this code's color, but we'll keep the code.";
}

interface PaintSheetProps extends ModuleCardProps<'paint'> {
  chosenPaint: PaintInput | null;
  onChange: (chosenPaint: PaintInput | null) => void;
  onClose: () => void;
}

/** Takes a typed code or a palette color. Dismissing the sheet also saves a typed code. */
export function PaintSheet({
  vehicle,
  paint,
  chosenPaint,
  onChange,
  onClose,
}: PaintSheetProps): ReactElement {
  const [codeText, setCodeText] = useState('');
  const typedPaint = resolvePaintCode(codeText, paint);

  function choosePaint(color: PaintInput | null): void {
    onChange(color);
    onClose();
  }

  function saveCodeAndClose(): void {
    if (typedPaint) onChange(typedPaint);
    onClose();
  }

  return (
    <Sheet title="Paint" onClose={saveCodeAndClose}>
      <TextField
        label="Paint code"
        isMonospaced
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={API_LIMITS.PaintInput.code.maxLength}
        value={codeText}
        hint={getCodeHint(typedPaint)}
        onChangeText={setCodeText}
        onSubmitEditing={saveCodeAndClose}
        accessory={
          <Button isCompact label="Save" disabled={!typedPaint} onPress={saveCodeAndClose} />
        }
      />
      {chosenPaint && (
        <Button
          isCompact
          variant="secondary"
          label="Clear my choice"
          onPress={() => choosePaint(null)}
        />
      )}
      {paint.palette.length > 0 && (
        <>
          <Text preset="overline" color="foregroundMuted">
            Or pick from{' '}
            {paint.paletteScope === 'model' ? vehicle.displayModel : vehicle.displayMake} colors
          </Text>
          <Column role="radiogroup" gap={2}>
            {paint.palette.map(color => (
              <RadioRow
                key={`${color.code} ${color.name}`}
                label={color.name}
                caption={color.code}
                leading={<PaintSwatch hex={color.hex} size={36} />}
                isSelected={color.name === chosenPaint?.name && color.code === chosenPaint.code}
                onPress={() => choosePaint(color)}
              />
            ))}
          </Column>
        </>
      )}
    </Sheet>
  );
}
