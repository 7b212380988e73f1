import type { ReactElement } from 'react';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { StickerActions } from '../components/sticker/StickerActions';
import { StickerEditor } from '../components/sticker/StickerEditor';
import { useVehicle } from '../hooks/useReportHeader';
import type { StackScreenProps } from '../navigation/routes';

export function StickerScreen({ route }: StackScreenProps<'Sticker'>): ReactElement {
  const { vin } = route.params;
  const loadedVehicle = useVehicle(vin).data;
  return (
    <VehicleScreen
      vin={vin}
      title="Window sticker"
      subtitle="Letter · 1 page"
      footer={loadedVehicle && <StickerActions vehicle={loadedVehicle} />}
    >
      {vehicle => <StickerEditor vehicle={vehicle} />}
    </VehicleScreen>
  );
}
