import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmButton,
  cancelLabel,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="foregroundMuted">{message}</Text>
      {children}
      <Button variant="destructive" {...confirmButton} />
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
