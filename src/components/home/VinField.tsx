import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type Ref, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, type TextInput as Input } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { VIN_LENGTH } from '../../utils/vin/checkDigit';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { Touchable } from '../Touchable';

// Android's password keyboard has a digit row and does not compose words, which would duplicate
// characters when the text is rewritten in upper case.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** The largest text scale at which 17 characters fit the field on the smallest phone. */
const MAX_VIN_SCALE = 1.3;

interface VinFieldProps {
  value: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onScan: () => void;
  ref?: Ref<Input>;
}

export function VinField({
  value,
  isSearching,
  onChangeText,
  onSubmit,
  onScan,
  ref,
}: VinFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isNarrow = useIsNarrow();
  const isEmpty = value === '';
  const isComplete = value.length >= VIN_LENGTH;
  const ActionIcon = isComplete ? ArrowRight : ScanLine;

  return (
    <Row
      gap={8}
      style={[styles.field, isNarrow && styles.narrowField, isFocused && styles.focused]}
    >
      {isEmpty && !isNarrow && <Search size={19} color={colors.neutral} />}
      <TextInput
        ref={ref}
        aria-label="VIN"
        placeholder="Type or paste a VIN"
        isMonospaced={!isEmpty}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAX_VIN_SCALE}
        style={isNarrow && [styles.narrowInput, !isEmpty && styles.narrowVin]}
      />
      {!isEmpty && !isComplete && (
        <Text preset="footnote" color="foregroundMuted">
          {value.length}/{VIN_LENGTH}
        </Text>
      )}
      {isComplete && (
        <Touchable aria-label="Clear" onPress={() => onChangeText('')} style={styles.clearButton}>
          <CircleX size={18} color={colors.neutral} />
        </Touchable>
      )}
      <Touchable
        aria-label={isComplete ? 'Search' : 'Scan'}
        disabled={isSearching}
        onPress={isComplete ? onSubmit : onScan}
        style={styles.actionButton}
      >
        {isSearching ? (
          <ActivityIndicator color={colors.onAccent} />
        ) : (
          <ActionIcon size={21} color={colors.onAccent} strokeWidth={2.4} />
        )}
      </Touchable>
    </Row>
  );
}

const roundButton = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.pill,
} as const;

const styles = StyleSheet.create({
  field: {
    padding: 6,
    paddingLeft: 18,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.card,
  },
  narrowField: { paddingLeft: 14 },
  narrowInput: { fontSize: 14 },
  narrowVin: { letterSpacing: -0.9 },
  focused: { borderColor: colors.accent },
  clearButton: { ...roundButton, marginHorizontal: -8 },
  actionButton: { ...roundButton, backgroundColor: colors.accent },
});
