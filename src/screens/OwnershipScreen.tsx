import { type ReactElement, useState } from 'react';
import { OwnershipTabBar } from '../components/ownership/OwnershipTabBar';
import { getInitialTab, type OwnershipTab } from '../components/ownership/ownershipTabs';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { ZipChip } from '../components/ZipChip';
import type { StackScreenProps } from '../navigation/routes';

export function OwnershipScreen({ route }: StackScreenProps<'Ownership'>): ReactElement {
  const { vin, moduleKey } = route.params;
  const [chosenTab, setChosenTab] = useState<OwnershipTab | null>(null);
  const tab = chosenTab ?? getInitialTab(moduleKey);

  return (
    <VehicleScreen vin={vin} title="Ownership" actions={<ZipChip />}>
      {vehicle => (
        <>
          <OwnershipTabBar selectedTab={tab} onSelect={setChosenTab} />
          <tab.Content vehicle={vehicle} moduleKey={chosenTab ? undefined : moduleKey} />
        </>
      )}
    </VehicleScreen>
  );
}
