import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTalkingPoints } from '../../hooks/useOffer';
import type { DetailRoute } from '../../navigation/routes';
import type { TalkingPointKind } from '../../utils/offer/talkingPoint';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import type { ModuleCardProps } from '../report/defineModule';
import type { ModuleKey } from '../report/moduleRegistry';
import { SectionHeading } from '../SectionHeading';

interface PointDisplay {
  icon: LucideIcon;
  tone: Tone;
  /** The screen that holds the evidence. */
  route: DetailRoute;
  moduleKey?: ModuleKey;
}

const POINT_DISPLAYS: Record<TalkingPointKind, PointDisplay> = {
  odometer: { icon: Gauge, tone: 'error', route: 'Listings', moduleKey: 'mileageCheck' },
  problem: { icon: Flag, tone: 'error', route: 'Checklist' },
  advertisedPrice: { icon: Tag, tone: 'success', route: 'Listings', moduleKey: 'listingHistory' },
  comparables: { icon: MapPin, tone: 'success', route: 'Market', moduleKey: 'comparables' },
  daysListed: {
    icon: CalendarClock,
    tone: 'success',
    route: 'Listings',
    moduleKey: 'listingHistory',
  },
  priceCuts: {
    icon: TrendingDown,
    tone: 'success',
    route: 'Listings',
    moduleKey: 'listingHistory',
  },
  mileage: { icon: Gauge, tone: 'warning', route: 'Listings', moduleKey: 'mileageCheck' },
  service: { icon: Wrench, tone: 'warning', route: 'Ownership', moduleKey: 'maintenance' },
  warranty: { icon: BadgeCheck, tone: 'warning', route: 'Ownership', moduleKey: 'warranty' },
  recalls: { icon: TriangleAlert, tone: 'warning', route: 'Safety', moduleKey: 'recalls' },
};

export function TalkingPoints({ vehicle }: ModuleCardProps): ReactElement {
  const navigation = useNavigation();
  const points = useTalkingPoints(vehicle);

  function openScreen(route: DetailRoute, moduleKey?: ModuleKey): void {
    navigation.navigate(route, { vin: vehicle.vin, moduleKey }, { pop: true });
  }

  return (
    <>
      <SectionHeading title="Talking points" />
      {points.length === 0 && <Note>We have no evidence to bargain with yet.</Note>}
      {points.some(({ kind }) => kind === 'problem') && (
        <Note>Get a repair quote for each problem, and take it off your offer.</Note>
      )}
      <ListCard>
        {points.map(({ kind, title, evidence }) => {
          const { icon, tone, route, moduleKey } = POINT_DISPLAYS[kind];
          return (
            <ListRow
              key={title}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={evidence}
              onPress={() => openScreen(route, moduleKey)}
            />
          );
        })}
        <ListRow
          icon={ClipboardCheck}
          title="Inspect the vehicle"
          subtitle="Each problem you mark becomes a talking point."
          onPress={() => openScreen('Checklist')}
        />
      </ListCard>
    </>
  );
}
