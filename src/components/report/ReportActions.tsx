import type { ReactElement } from 'react';
import { useVehicle } from '../../hooks/useReportHeader';
import { Row } from '../Row';
import { SaveButton } from '../saved/SaveButton';
import { ShareButton } from './ShareButton';

interface ReportActionsProps {
  vin: string;
}

export function ReportActions({ vin }: ReportActionsProps): ReactElement {
  const vehicle = useVehicle(vin).data;
  return (
    <Row gap={6}>
      {vehicle && <ShareButton vehicle={vehicle} />}
      <SaveButton vin={vin} />
    </Row>
  );
}
