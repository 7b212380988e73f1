import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { Caption } from '../Caption';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { HISTORY_REPORT_CAUTION, HistoryReportLinks } from './HistoryReportLinks';
import { HISTORY_DISCLAIMER } from './TitleCheckLinks';

function HistoryReportsCard({ listings }: ModuleCardProps<'listings'>): ReactElement {
  return (
    <>
      <HistoryReportLinks reports={listings.historyReports} />
      <Caption>
        {listings.historyReports.length > 0 && `${HISTORY_REPORT_CAUTION} `}
        {HISTORY_DISCLAIMER}
      </Caption>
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
