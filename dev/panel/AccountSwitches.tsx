import { useQuery } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../src/components/Chip';
import { createApiClient } from '../../src/services/api/createApiClient';
import type { Profile } from '../../src/services/api/generated/schema';
import type { Services } from '../../src/services/Services';
import { devApi } from '../devApi';
import { type DevSettings, devSettings } from '../devSettings';
import { BillingSwitches } from './BillingSwitches';
import { ChoiceGroup, PanelGroup } from './PanelGroup';
import { useDevStatus } from './useDevStatus';

async function fetchProfile({ apiUrl, secureStorage }: Services): Promise<Profile | null> {
  const session = await secureStorage.readSession();
  return session && createApiClient(apiUrl, session).get('/profile');
}

interface AccountSwitchesProps {
  services: Services;
}

/** Changes how the dev server treats the signed-in user. */
export function AccountSwitches({ services }: AccountSwitchesProps): ReactElement | null {
  const profile = useQuery({ queryKey: ['profile'], queryFn: () => fetchProfile(services) }).data;
  const sectionNames = useDevStatus()?.sectionNames ?? [];
  const fault = useStore(devSettings, settings => settings.sectionFault);
  if (!profile) return null;
  const { email, freeSearchLimit } = profile;

  async function setQuota(freeSearchesUsed: number): Promise<void> {
    await devApi.post('/quota', { email, freeSearchesUsed });
    await reloadAppAsync();
  }

  async function setFault(sectionFault: DevSettings['sectionFault']): Promise<void> {
    await devApi.put('/faults', { email, ...sectionFault });
    devSettings.setState({ sectionFault });
  }

  return (
    <>
      <PanelGroup title="Free searches">
        <Chip label="Reset quota" onPress={() => setQuota(0)} />
        <Chip label="Use all" onPress={() => setQuota(freeSearchLimit)} />
      </PanelGroup>
      <BillingSwitches profile={profile} />
      <ChoiceGroup
        title="Section fault, for the next search"
        options={['none', 'failing', 'slow']}
        value={fault.mode}
        onChange={mode => setFault({ ...fault, mode })}
      />
      {fault.mode !== 'none' && (
        <ChoiceGroup
          title="Affected section"
          options={sectionNames}
          value={fault.section}
          onChange={section => setFault({ ...fault, section })}
        />
      )}
    </>
  );
}
