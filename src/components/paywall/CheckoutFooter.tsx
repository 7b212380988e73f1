import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Checkout } from '../../hooks/useBilling';
import type { TierOffer } from '../../services/billing/Billing';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column } from '../Column';
import { LegalLinks } from '../LegalLinks';
import { Text } from '../Text';
import { describeCheckout } from './describeCheckout';
import { formatRenewalPrice } from './tierCopy';

interface CheckoutFooterProps {
  checkout: Checkout;
  /** Undefined until the store has returned prices. */
  selectedTier: TierOffer | undefined;
  isLoadingTiers: boolean;
  onReloadTiers: () => void;
}

export function CheckoutFooter({
  checkout,
  selectedTier,
  isLoadingTiers,
  onReloadTiers,
}: CheckoutFooterProps): ReactElement {
  const notice = describeCheckout(checkout);
  useAnnouncement(notice?.title);
  return (
    <>
      {notice && <Banner {...notice} />}
      {selectedTier ? (
        <Button
          label={`Subscribe for ${formatRenewalPrice(selectedTier)}`}
          disabled={checkout.isPending}
          isLoading={checkout.isPending && checkout.variables !== 'restore'}
          onPress={() => checkout.mutate(selectedTier.tierId)}
        />
      ) : (
        <Button
          label={isLoadingTiers ? 'Getting prices' : 'Try again'}
          isLoading={isLoadingTiers}
          onPress={onReloadTiers}
        />
      )}
      <Column gap={0}>
        <Text preset="small" color="foregroundMuted" align="center">
          Renews until you cancel in the store.
        </Text>
        <LegalLinks />
      </Column>
    </>
  );
}
