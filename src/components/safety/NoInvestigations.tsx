import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/format';
import { IconLabel } from '../IconLabel';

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
