import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { Button } from '../Button';

/** Renders nothing unless a store bills the user. */
export function ManageSubscriptionButton(): ReactElement | null {
  const manageSubscription = useManageSubscription();
  if (!manageSubscription) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon={ExternalLink}
      label="Manage subscription"
      onPress={manageSubscription}
    />
  );
}
