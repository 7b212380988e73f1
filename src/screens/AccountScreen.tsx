import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { DeleteAccountSheet } from '../components/account/DeleteAccountSheet';
import { PlanCard } from '../components/account/PlanCard';
import { ProfileCard } from '../components/account/ProfileCard';
import { SignOutButton } from '../components/account/SignOutButton';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionHeading } from '../components/SectionHeading';
import { TabHeading } from '../components/TabHeading';
import { ZipSheet } from '../components/ZipSheet';
import { useOpenLegalPage } from '../hooks/useOpenLegalPage';
import { useProfile } from '../hooks/useProfile';
import { useSavedReports } from '../hooks/useSavedReports';
import type { TabScreenProps } from '../navigation/routes';
import type { SavedReport } from '../services/api/generated/schema';
import { joinDetails } from '../utils/format';
import { formatLocation } from '../utils/profile';

const NAMED_REPORT_COUNT = 2;

function describeSavedReports(savedReports: SavedReport[]): string {
  const labels = savedReports.slice(0, NAMED_REPORT_COUNT).map(report => report.label);
  const otherCount = savedReports.length - labels.length;
  return joinDetails([...labels, otherCount > 0 && `${otherCount} more`]) || 'None yet';
}

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  const { data: profile, refetch: refetchProfile } = useProfile();
  const { data: savedReports, refetch: refetchSavedReports } = useSavedReports();
  const openLegalPage = useOpenLegalPage();
  const [openSheet, setOpenSheet] = useState<'zip' | 'deletion' | null>(null);

  return (
    <Screen>
      <ScreenScroll onRefresh={() => Promise.all([refetchProfile(), refetchSavedReports()])}>
        <TabHeading overline="Your plan and data" title="Account" />
        {profile && <ProfileCard profile={profile} />}
        {profile && <PlanCard profile={profile} />}
        <ListCard>
          <ListRow
            icon={MapPin}
            title="Your area"
            subtitle={profile && formatLocation(profile)}
            onPress={() => setOpenSheet('zip')}
          />
          <ListRow
            icon={Bookmark}
            tone="chartViolet"
            title="Saved vehicles"
            subtitle={savedReports && describeSavedReports(savedReports)}
            onPress={() => navigation.navigate('Saved')}
          />
        </ListCard>

        <SectionHeading title="Your data" />
        <ListCard>
          <ListRow
            isExternal
            icon={ShieldCheck}
            tone="success"
            title="Privacy"
            subtitle="No ads, no analytics"
            onPress={() => openLegalPage('privacy')}
          />
          <ListRow
            isExternal
            icon={FileText}
            tone="neutral"
            title="Terms"
            subtitle="Reports, plans and fair use"
            onPress={() => openLegalPage('terms')}
          />
          <ListRow
            icon={Trash}
            tone="error"
            title="Delete my data"
            subtitle="Erase your account for good"
            onPress={() => setOpenSheet('deletion')}
          />
        </ListCard>
        <SignOutButton variant="secondary" />
      </ScreenScroll>
      {openSheet === 'zip' && <ZipSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
