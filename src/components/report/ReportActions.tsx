import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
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
      <ErrorBoundary fallback={null}>{vehicle && <ShareButton vehicle={vehicle} />}</ErrorBoundary>
      <SaveButton vin={vin} />
    </Row>
  );
}
