import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useSignOut } from '../../hooks/useSignOut';
import { Button, type ButtonProps } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const signOut = useSignOut();
  return (
    <>
      <Button
        variant={variant}
        icon={LogOut}
        label="Sign out"
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate({ canDiscardEdits: false })}
      />
      {signOut.data === 'hasUnsentEdits' && (
        <ConfirmSheet
          title="Some changes aren't saved"
          message="Your latest changes are only on this phone. Stay signed in and we'll save them once we can connect."
          confirmButton={{
            label: 'Discard and sign out',
            onPress: () => signOut.mutate({ canDiscardEdits: true }),
          }}
          cancelLabel="Stay signed in"
          onCancel={signOut.reset}
        />
      )}
    </>
  );
}
