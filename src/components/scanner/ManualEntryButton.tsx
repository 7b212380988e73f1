import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { focusVinFieldOnHome } from '../../navigation/submitVinOnHome';
import { Button, type ButtonProps } from '../Button';

export function ManualEntryButton({
  variant = 'secondary',
}: Pick<ButtonProps, 'variant'>): ReactElement {
  return (
    <Button
      variant={variant}
      icon={Keyboard}
      label="Type it instead"
      onPress={focusVinFieldOnHome}
    />
  );
}
