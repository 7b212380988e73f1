import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, Pressable, StyleSheet } from 'react-native';
import { colors, fonts, radii, textPresets } from '../../constants/theme';
import { formatOptional } from '../../utils/format';
import { type NumberRule, parseNumberInput } from '../../utils/parseNumberInput';
import { cardSurface } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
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
  const isAssumed = isDefaultAssumed && value === null;
  const note = error ?? (isAssumed ? 'assumed' : hint);
  const hintColor = isAssumed ? 'warning' : 'foregroundMuted';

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
      style={[styles.tile, isFocused && styles.focused, error !== null && styles.invalid]}
    >
      <Text aria-hidden preset="overline" color="foregroundMuted">
        {label}
      </Text>
      <Row gap={4}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={note}
          selectTextOnFocus
          inputMode={rule.allowsDecimals ? 'decimal' : 'numeric'}
          enterKeyHint="done"
          placeholder={formatOptional(defaultValue, rule.formatValue) ?? 'Add'}
          value={draft?.text ?? formattedValue ?? ''}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={endEditing}
          style={styles.input}
        />
        {formattedValue === null ? (
          <Plus size={15} color={colors.accent} />
        ) : (
          <Pencil size={15} color={colors.neutral} />
        )}
      </Row>
      {note !== undefined && (
        <Text aria-live="polite" preset="small" color={error ? 'error' : hintColor}>
          {note}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    minHeight: 0,
    paddingVertical: 2,
    fontFamily: fonts.monoBold,
    fontSize: textPresets.numeric.fontSize,
  },
});
