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
    </>
  );
}
