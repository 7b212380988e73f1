import { type ReactElement, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, Pressable, StyleSheet } from 'react-native';
import { colors, fonts, textPresets } from '../../constants/theme';
import { formatOptional } from '../../utils/format';
import { type NumberRule, parseNumberInput } from '../../utils/parseNumberInput';
import { Caption } from '../Caption';
import { InputTileLabel, inputTileSurface } from '../InputTile';
import { Row } from '../Row';
import { TextInput } from '../TextInput';

export interface InlineNumberFieldProps {
  label: string;
  rule: NumberRule;
  value: number | null;
  /** Receives each valid keystroke, and null when the field is emptied. */
  onChange: (value: number | null) => void;
  /** Applies while `value` is null. */
  defaultValue?: number | null;
  hint?: string;
  /** Marks `defaultValue` as an assumption while it applies. */
  isDefaultAssumed?: boolean;
  onValidityChange?: (isValid: boolean) => void;
}

interface Draft {
  text: string;
  error: string | null;
  /** `value` before the first keystroke. */
  initialValue: number | null;
}

/** Looks like an `InputTile`, but is edited in place. It shares the width of a `Row`. */
export function InlineNumberField({
  label,
  rule,
  value,
  onChange,
  defaultValue = null,
  hint,
  isDefaultAssumed,
  onValidityChange,
}: InlineNumberFieldProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const formattedValue = formatOptional(value ?? defaultValue, rule.formatValue);
  const error = draft?.error ?? null;
  const isAssumed = isDefaultAssumed && value === null && error === null;
  const note = error ?? hint;

  function changeText(text: string): void {
    // Deleting a digit of "$30,000" leaves a misplaced separator, which is not an error.
    const entry = parseNumberInput(rule.allowsDecimals ? text : text.replaceAll(',', ''), rule);
    const initialValue = draft ? draft.initialValue : value;
    setDraft({ text, error: entry.error, initialValue });
    // Otherwise the valid prefix "3" of an invalid "35" would stay saved.
    onChange(entry.error === null ? entry.value : initialValue);
    onValidityChange?.(entry.error === null);
  }

  function endEditing(): void {
    setIsFocused(false);
    if (error === null) setDraft(null);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        inputTileSurface,
        styles.tile,
        isFocused && styles.focused,
        error !== null && styles.invalid,
      ]}
    >
      <InputTileLabel label={label} isEmpty={formattedValue === null} />
      <Row wrap align="baseline" gap={6} rowGap={0}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={isAssumed ? 'assumed' : note}
          selectTextOnFocus
          inputMode={rule.allowsDecimals ? 'decimal' : 'numeric'}
          enterKeyHint="done"
          placeholder={formatOptional(defaultValue, rule.formatValue) ?? 'Add'}
          placeholderTextColor={defaultValue === null ? colors.accent : colors.foregroundMuted}
          value={draft?.text ?? formattedValue ?? ''}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={endEditing}
          style={styles.input}
        />
        {isAssumed && (
          <Caption aria-hidden color="warning">
            assumed
          </Caption>
        )}
      </Row>
      {note !== undefined && (
        <Caption aria-live="polite" color={error ? 'error' : 'foregroundMuted'}>
          {note}
        </Caption>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-start' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    // Wide enough that "assumed" wraps below the input before the value is clipped.
    flexBasis: 80,
    minHeight: textPresets.numeric.lineHeight,
    paddingVertical: 0,
    fontFamily: fonts.monoBold,
    fontSize: textPresets.numeric.fontSize,
    letterSpacing: textPresets.numeric.letterSpacing,
  },
});
