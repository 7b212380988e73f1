import Flame from 'lucide-react-native/icons/flame';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { LucideIcon } from 'lucide-react-native';
import type { Advisory } from './recalls';

export const ADVISORY_COPY: Record<Advisory, { icon: LucideIcon; label: string; advice: string }> =
  {
    doNotDrive: {
      icon: OctagonAlert,
      label: 'Do not drive',
      advice:
        "Some vehicles of this model year aren't safe to drive until they're repaired. Check this one before a test drive.",
    },
    parkOutside: {
      icon: Flame,
      label: 'Park outside',
      advice:
        "Some vehicles of this model year can catch fire while parked. Keep this one away from buildings until you've checked it.",
    },
  };
