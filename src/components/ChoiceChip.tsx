import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Chip } from './Chip';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A `Chip` that acts as a radio button. */
export function ChoiceChip({ isSelected, ...chipProps }: ChoiceChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? Check : undefined}
      tone={isSelected ? 'accent' : undefined}
      {...chipProps}
    />
  );
}
