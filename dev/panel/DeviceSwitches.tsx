import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { devSettings } from '../devSettings';
import { ChoiceGroup } from './PanelGroup';

/** The switches of the fake services. */
export function DeviceSwitches(): ReactElement {
  const settings = useStore(devSettings);
  return (
    <>
      <ChoiceGroup
        title="Network"
        options={['online', 'offline']}
        value={settings.isOffline ? 'offline' : 'online'}
        onChange={option => devSettings.setState({ isOffline: option === 'offline' })}
      />
      <ChoiceGroup
        title="Camera access (browser)"
        options={['granted', 'undetermined', 'denied', 'blocked', 'unavailable']}
        value={settings.cameraAccess}
        onChange={cameraAccess => devSettings.setState({ cameraAccess })}
      />
      <ChoiceGroup
        title="Camera (browser)"
        options={['working', 'failing']}
        value={settings.isCameraFailing ? 'failing' : 'working'}
        onChange={option => devSettings.setState({ isCameraFailing: option === 'failing' })}
      />
      <ChoiceGroup
        title="Apple and Google sign-in"
        options={['succeed', 'cancel', 'fail']}
        value={settings.identityOutcome}
        onChange={identityOutcome => devSettings.setState({ identityOutcome })}
      />
    </>
  );
}
