import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { type LayoutUpdater, ModuleList } from '../components/layout/ModuleList';
import { MODULE_KEYS, type ModuleKey } from '../components/report/moduleRegistry';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useModuleLayout } from '../hooks/useModuleLayout';
import type { StackScreenProps } from '../navigation/routes';
import {
  areLayoutsEqual,
  type Layout,
  listVisibleKeys,
  resolveLayout,
} from '../utils/moduleLayout';

export function ModuleLayoutScreen({ navigation }: StackScreenProps<'ModuleLayout'>): ReactElement {
  const [savedLayout, saveLayout] = useModuleLayout();
  const [draft, setDraft] = useState<Layout<ModuleKey> | null>(null);
  const [status, setStatus] = useState<'editing' | 'confirming' | 'closing'>('editing');
  const layout = draft ?? savedLayout;
  const hasChanges = !areLayoutsEqual(layout, savedLayout);

  usePreventRemove(hasChanges && status !== 'closing', () => setStatus('confirming'));
  // In an effect, because `usePreventRemove` allows the removal only after the next render.
  useEffect(() => {
    if (status === 'closing') navigation.goBack();
  }, [status, navigation]);

  const updateDraft = useCallback(
    (updateLayout: LayoutUpdater) => setDraft(current => updateLayout(current ?? savedLayout)),
    [savedLayout],
  );

  function saveAndClose(): void {
    if (hasChanges) saveLayout(layout);
    setStatus('closing');
  }

  return (
    <Screen footer={<Button label="Save layout" onPress={saveAndClose} />}>
      <ScreenHeader
        title="Edit layout"
        subtitle={`${listVisibleKeys(layout).length} of ${layout.order.length} shown`}
        actions={
          <Button
            variant="plain"
            label="Reset"
            onPress={() => setDraft(resolveLayout(MODULE_KEYS))}
          />
        }
      />
      <ModuleList layout={layout} onChange={updateDraft} />
      {status === 'confirming' && (
        <ConfirmSheet
          title="Save your changes?"
          message="Your reports keep their old layout unless you save."
          confirmButton={{ label: 'Discard changes', onPress: () => setStatus('closing') }}
          cancelLabel="Keep editing"
          onCancel={() => setStatus('editing')}
        >
          <Button label="Save changes" onPress={saveAndClose} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
