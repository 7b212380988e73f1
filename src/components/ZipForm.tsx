import { type ReactElement, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { useUpdateZip } from '../hooks/useProfile';
import { extractDigits } from '../utils/extractDigits';
import { Button } from './Button';
import { ErrorBanner } from './ErrorState';
import { TextField } from './TextField';

const ZIP_LENGTH = 5;

interface ZipFormProps {
  submitLabel: string;
  initialZip?: string;
  onSaved?: () => void;
  inputRef?: Ref<TextInput>;
}

/** Saves the profile's ZIP code. */
export function ZipForm({
  submitLabel,
  initialZip = '',
  onSaved,
  inputRef,
}: ZipFormProps): ReactElement {
  const [zip, setZip] = useState(initialZip);
  const [isIncomplete, setIsIncomplete] = useState(false);
  const updateZip = useUpdateZip();

  function changeZip(text: string): void {
    setZip(extractDigits(text, ZIP_LENGTH));
    setIsIncomplete(false);
    if (updateZip.isError) updateZip.reset();
  }

  function submitZip(): void {
    if (zip.length < ZIP_LENGTH) setIsIncomplete(true);
    else updateZip.mutate(zip, { onSuccess: onSaved });
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="ZIP code"
        placeholder="00000"
        isMonospaced
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="postal-code"
        value={zip}
        error={isIncomplete ? 'Enter all 5 digits.' : null}
        onChangeText={changeZip}
        onSubmitEditing={submitZip}
        accessory={
          <Button
            isCompact
            label={submitLabel}
            isLoading={updateZip.isPending}
            onPress={submitZip}
          />
        }
      />
      <ErrorBanner error={updateZip.error} />
    </>
  );
}
