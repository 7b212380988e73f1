import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PlanCard } from '../components/account/PlanCard';
import { Button } from '../components/Button';
import { Hero } from '../components/Hero';
import { IconButton } from '../components/IconButton';
import { BenefitList } from '../components/paywall/BenefitList';
import { CheckoutFooter } from '../components/paywall/CheckoutFooter';
import { describeCheckout } from '../components/paywall/describeCheckout';
import { PaywallIntroduction } from '../components/paywall/PaywallIntroduction';
import { TierPicker } from '../components/paywall/TierPicker';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScreenScroll } from '../components/ScreenScroll';
import { showToast } from '../components/toast';
import { spacing } from '../constants/theme';
import { useCheckout, useTiers } from '../hooks/useBilling';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useProfile } from '../hooks/useProfile';
import type { StackScreenProps } from '../navigation/routes';
import { resumeSearchOnHome } from '../navigation/submitVinOnHome';
import type { PaidTier } from '../services/api/generated/schema';

/** In a shorter window, the illustration would push the prices out of view. */
const MIN_HEIGHT_FOR_HERO = 720;

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const profile = useProfile().data;
  const tiersQuery = useTiers();
  const checkout = useCheckout();
  const [chosenTierId, setChosenTierId] = useState<PaidTier>();
  const tiers = tiersQuery.data ?? [];
  const selectedTier = tiers.find(tier => tier.tierId === chosenTierId) ?? tiers[0];
  const isSubscribed = Boolean(profile?.entitlement);
  // To keep the prices in view, a notice replaces the benefits, and a narrow screen lists them last.
  const benefits = describeCheckout(checkout) === null && <BenefitList />;

  function continueAsSubscriber(): void {
    const pendingVin = route.params?.pendingVin;
    if (pendingVin) resumeSearchOnHome(pendingVin);
    else navigation.goBack();
  }

  // Follows the profile rather than `checkout`, because a pending purchase completes on its own.
  const wasSubscribed = useRef(isSubscribed);
  const handleSubscribed = useEffectEvent(() => {
    showToast({ message: 'Unlimited searches are on.' });
    continueAsSubscriber();
  });
  useEffect(() => {
    if (isSubscribed && !wasSubscribed.current) handleSubscribed();
    wasSubscribed.current = isSubscribed;
  }, [isSubscribed]);

  const footer = isSubscribed ? (
    <Button label="Continue" onPress={continueAsSubscriber} />
  ) : (
    <CheckoutFooter
      checkout={checkout}
      selectedTier={selectedTier}
      isLoadingTiers={tiersQuery.isPending}
      onReloadTiers={() => tiersQuery.refetch()}
    />
  );

  return (
    <Screen footer={footer}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <Row justify="space-between">
          <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
          {!isSubscribed && (
            <Button
              variant="plain"
              label="Restore purchases"
              disabled={checkout.isPending}
              isLoading={checkout.isPending && checkout.variables === 'restore'}
              onPress={() => checkout.mutate('restore')}
            />
          )}
        </Row>
        {height / fontScale >= MIN_HEIGHT_FOR_HERO && <Hero shape="coupe" />}
        {profile && <PaywallIntroduction profile={profile} />}
        {!isNarrow && benefits}
        {profile?.entitlement ? (
          <PlanCard profile={profile} />
        ) : (
          <TierPicker
            tiersQuery={tiersQuery}
            selectedTierId={selectedTier?.tierId}
            disabled={checkout.isPending}
            onSelect={setChosenTierId}
          />
        )}
        {isNarrow && benefits}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14, paddingHorizontal: spacing.screen, paddingTop: 6 },
});
