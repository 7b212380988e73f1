import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Images from 'lucide-react-native/icons/images';
import ListTree from 'lucide-react-native/icons/list-tree';
import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { DetailRoute } from '../../navigation/routes';
import { Chip } from '../Chip';
import { HorizontalScroll } from '../HorizontalScroll';

const DETAIL_SCREENS: { route: DetailRoute; icon: LucideIcon }[] = [
  { route: 'Market', icon: ChartScatter },
  { route: 'Safety', icon: ShieldCheck },
  { route: 'Ownership', icon: Wallet },
  { route: 'Decode', icon: ListTree },
  { route: 'Listings', icon: Images },
  { route: 'Offer', icon: Handshake },
  { route: 'Checklist', icon: ClipboardCheck },
  { route: 'Sticker', icon: Printer },
];

interface DetailChipsProps {
  vin: string;
}

/** Opens each detail screen directly. */
export function DetailChips({ vin }: DetailChipsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HorizontalScroll>
      {DETAIL_SCREENS.map(({ route, icon }) => (
        <Chip
          key={route}
          label={route}
          aria-label={`Open ${route}`}
          icon={icon}
          onPress={() => navigation.navigate(route, { vin })}
        />
      ))}
    </HorizontalScroll>
  );
}
