import type { ReactElement } from 'react';
import { ChecklistFooter } from '../components/checklist/ChecklistFooter';
import { ChecklistList } from '../components/checklist/ChecklistList';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { useVehicle } from '../hooks/useReportHeader';
import type { StackScreenProps } from '../navigation/routes';

export function ChecklistScreen({ route }: StackScreenProps<'Checklist'>): ReactElement {
  const { vin } = route.params;
  const vehicle = useVehicle(vin).data;
  return (
    <VehicleScreen
      vin={vin}
      title="What to check"
      footer={vehicle && <ChecklistFooter vehicle={vehicle} />}
    >
      {loadedVehicle => <ChecklistList vehicle={loadedVehicle} />}
    </VehicleScreen>
  );
}
