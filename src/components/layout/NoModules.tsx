import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../EmptyState';

/** Stands in for the Report's cards when the layout hides all of them. */
export function NoModules(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={EyeOff}
      title="Every card is hidden"
      message="Turn on the ones you want to see in your reports."
      action={{ label: 'Choose cards', onPress: () => navigation.navigate('ModuleLayout') }}
    />
  );
}
