import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import type { Checkout } from '../../hooks/useBilling';
import { ApiError } from '../../services/api/ApiError';
import { describeError, type ErrorDescription } from '../../services/api/describeError';
import type { PurchaseOutcome, RestoreOutcome } from '../../services/billing/Billing';
import type { Banner } from '../Banner';

type CheckoutNotice = ComponentProps<typeof Banner>;

const NOTICES: Record<PurchaseOutcome | RestoreOutcome, CheckoutNotice | null> = {
  subscribed: null,
  restoreCanceled: null,
  canceled: {
    icon: Info,
    tone: 'accent',
    title: 'Purchase canceled',
    message: "You weren't charged.",
  },
  pending: {
    icon: Clock,
    tone: 'warning',
    title: 'Waiting for approval',
    message: 'Your plan starts as soon as the store confirms the payment.',
  },
  unconfirmed: {
    icon: Clock,
    tone: 'warning',
    title: "We're confirming your purchase",
    message: "You won't be charged twice. Tap Restore purchases to check again.",
  },
  nothingToRestore: {
    icon: Info,
    tone: 'accent',
    title: 'Nothing to restore',
    message: "This phone's store account has no active Lotlight plan.",
  },
};

function describeFailure({ error, variables }: Checkout): ErrorDescription {
  if (error instanceof ApiError) return describeError(error);
  return variables === 'restore'
    ? { title: "We couldn't restore purchases", message: 'Check your connection and try again.' }
    : {
        title: "The purchase didn't go through",
        message: 'Check your payment method in the store, then try again.',
      };
}

/** Explains a purchase or restore that did not end in a subscription. */
export function describeCheckout(checkout: Checkout): CheckoutNotice | null {
  if (checkout.isError) return { icon: CircleAlert, tone: 'error', ...describeFailure(checkout) };
  return checkout.data ? NOTICES[checkout.data] : null;
}
