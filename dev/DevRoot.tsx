import { type ReactElement, useEffect, useState } from 'react';
import { App } from '../App';
import type { DevServices } from './createFakeServices';
import { devSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';

interface DevRootProps {
  services: DevServices;
}

/** The app with the dev panel beside it. */
export function DevRoot({ services }: DevRootProps): ReactElement | null {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  useEffect(() => {
    void Promise.resolve(devSettings.persist.rehydrate()).then(() => setAreSettingsLoaded(true));
  }, []);
  if (!areSettingsLoaded) return null;

  return (
    <>
      <App services={services} />
      <DevPanel services={services} />
    </>
  );
}
