import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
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
