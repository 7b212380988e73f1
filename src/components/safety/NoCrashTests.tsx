import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { IconLabel } from '../IconLabel';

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
