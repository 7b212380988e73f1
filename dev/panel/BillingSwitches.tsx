import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Profile } from '../../src/services/api/generated/schema';
import { setTier } from '../billing.fake';
import { devSettings } from '../devSettings';
import { ChoiceGroup } from './PanelGroup';

interface BillingSwitchesProps {
  profile: Profile;
}

export function BillingSwitches({ profile }: BillingSwitchesProps): ReactElement {
  const settings = useStore(devSettings);
  return (
    <>
      <ChoiceGroup
        title="Tier"
        options={['free', 'tier1', 'tier2']}
        value={profile.tier}
        onChange={tier => setTier(profile.id, tier).then(() => reloadAppAsync())}
      />
      <ChoiceGroup
        title="Purchase outcome"
        options={['purchased', 'failed', 'canceled', 'pending']}
        value={settings.purchaseOutcome}
        onChange={purchaseOutcome => devSettings.setState({ purchaseOutcome })}
      />
      <ChoiceGroup
        title="Store"
        options={['appStore', 'googlePlay']}
        value={settings.sandboxStore}
        onChange={sandboxStore => devSettings.setState({ sandboxStore })}
      />
      <ChoiceGroup
        title="Store status"
        options={['available', 'unavailable', 'hanging']}
        value={settings.storeStatus}
        onChange={storeStatus => devSettings.setState({ storeStatus })}
      />
    </>
  );
}
