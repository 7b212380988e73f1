import { useOpenUrl } from './useOpenUrl';
import { useProfile } from './useProfile';

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/**
 * Returns a function that opens the subscription page of the store that bills the user, which need
 * not be this device's store. Returns null on the free tier and for a support grant.
 */
export function useManageSubscription(): (() => void) | null {
  const openUrl = useOpenUrl();
  const source = useProfile(profile => profile.entitlement?.source).data;
  if (!source || source === 'support') return null;
  return () => openUrl(MANAGEMENT_URLS[source]);
}
