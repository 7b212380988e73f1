import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { Complaints } from '../../services/api/generated/schema';
import { formatComplaintPeriod } from '../../utils/safety/complaints';
import { IconLabel } from '../IconLabel';

interface NoComplaintsProps {
  complaints: Complaints;
}

export function NoComplaints({ complaints }: NoComplaintsProps): ReactElement {
  return (
    <IconLabel
      icon={CircleCheck}
      tone="success"
      title="No complaints on file"
      subtitle={`From ${formatComplaintPeriod(complaints)}.`}
    />
  );
}
