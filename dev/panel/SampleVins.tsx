import type { ReactElement } from 'react';
import { Chip } from '../../src/components/Chip';
import { showToast } from '../../src/components/toast';
import { navigationRef, submitVinOnHome } from '../../src/navigation/submitVinOnHome';
import { PanelGroup } from './PanelGroup';
import { useDevStatus } from './useDevStatus';

interface SampleVinsProps {
  onChosen: () => void;
}

export function SampleVins({ onChosen }: SampleVinsProps): ReactElement {
  function searchSample(vin: string): void {
    onChosen();
    if (navigationRef.isReady()) submitVinOnHome(vin);
    else showToast({ message: 'Sign in first, with any email address.', isError: true });
  }

  return (
    <PanelGroup title="Search a sample VIN">
      {useDevStatus()?.sampleVehicles.map(({ vin, name }) => (
        <Chip key={vin} label={name} onPress={() => searchSample(vin)} />
      ))}
    </PanelGroup>
  );
}
