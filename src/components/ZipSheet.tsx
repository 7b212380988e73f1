import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useProfile } from '../hooks/useProfile';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ZipForm } from './ZipForm';

interface ZipSheetProps {
  onClose: () => void;
}

export function ZipSheet({ onClose }: ZipSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const zip = useProfile(profile => profile.zip ?? '').data;
  return (
    <Sheet title="Your area" onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <Text color="foregroundMuted">
        Values, listings, taxes and insurance in all your reports follow this ZIP code.
      </Text>
      <ZipForm submitLabel="Save" initialZip={zip} onSaved={onClose} inputRef={inputRef} />
    </Sheet>
  );
}
