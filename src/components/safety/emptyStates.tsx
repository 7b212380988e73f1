import CircleCheck from 'lucide-react-native/icons/circle-check';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import type { Complaints } from '../../services/api/generated/schema';
import { formatCount } from '../../utils/format';
import { formatComplaintPeriod } from '../../utils/safety/complaints';
import { IconLabel } from '../IconLabel';

export function NoRecalls(): ReactElement {
  return (
    <IconLabel
      icon={CircleCheck}
      tone="success"
      title="No recalls on file"
      subtitle="NHTSA lists none for this model year."
    />
  );
}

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

interface NoInvestigationsProps {
  onFileCount: number;
}

export function NoInvestigations({ onFileCount }: NoInvestigationsProps): ReactElement {
  return (
    <IconLabel
      icon={CircleCheck}
      tone="success"
      title="None found for this model year"
      subtitle={`We searched ${formatCount(onFileCount, 'defect investigation')}.`}
    />
  );
}

export function NoCrashTests(): ReactElement {
  return (
    <IconLabel
      icon={StarOff}
      tone="neutral"
      title="Not rated"
      subtitle="NHTSA lists no crash test results for this vehicle."
    />
  );
}
