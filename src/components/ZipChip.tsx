import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useProfile } from '../hooks/useProfile';
import { Chip } from './Chip';
import { ZipSheet } from './ZipSheet';

/** Shows the profile's ZIP code and opens the sheet that changes it. */
export function ZipChip(): ReactElement {
  const zip = useProfile(profile => profile.zip).data ?? 'ZIP';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={MapPin}
        tone="accent"
        label={zip}
        aria-label={`Change ZIP code: ${zip}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ZipSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
