import type { ReactElement } from 'react';
import { MarketList } from '../components/market/MarketList';
import { ZipChip } from '../components/ZipChip';
import { VehicleScreen } from '../components/report/VehicleScreen';
import type { StackScreenProps } from '../navigation/routes';

export function MarketScreen({ route }: StackScreenProps<'Market'>): ReactElement {
  const { vin, moduleKey } = route.params;
  return (
    <VehicleScreen vin={vin} title="Market" actions={<ZipChip />}>
      {vehicle => <MarketList vehicle={vehicle} opensAtComparables={moduleKey === 'comparables'} />}
    </VehicleScreen>
  );
}
