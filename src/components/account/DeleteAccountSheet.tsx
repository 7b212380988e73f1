import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorBanner } from '../ErrorState';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactElement {
  const deletion = useDeleteAccount();

  // A sent request cannot be withdrawn, so closing would falsely suggest that the data is kept.
  function closeUnlessPending(): void {
    if (!deletion.isPending) onClose();
  }

  return (
    <ConfirmSheet
      title="Delete your data?"
      message="Your profile, searches, saved vehicles, notes and layout are erased right away. This can't be undone."
      confirmButton={{
        label: 'Delete everything',
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      cancelLabel="Keep my data"
      onCancel={closeUnlessPending}
    >
      <Banner
        icon={CreditCard}
        tone="warning"
        title="This won't cancel a subscription"
        message="If you have one, cancel it in the App Store or Google Play to stop being charged."
      >
        <ManageSubscriptionButton />
      </Banner>
      <ErrorBanner error={deletion.error} />
    </ConfirmSheet>
  );
}
