import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { HistoryReportLinks } from './HistoryReportLinks';
import { HISTORY_DISCLAIMER } from './TitleCheckLinks';

function HistoryReportsCard({ listings }: ModuleCardProps<'listings'>): ReactElement {
  return (
    <>
      <HistoryReportLinks reports={listings.historyReports} />
      <Text preset="small" color="foregroundMuted">
        {HISTORY_DISCLAIMER} Tap to see where you can.
      </Text>
    </>
  );
}

export const historyReportsModule = defineModule({
  title: 'History reports',
  icon: FileSearch,
  sections: ['listings'],
  Card: HistoryReportsCard,
  detailRoute: 'Listings',
});
