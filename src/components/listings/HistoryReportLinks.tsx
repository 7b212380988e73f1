import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { HistoryReport } from '../../services/api/generated/schema';
import { describeProvenance } from '../../utils/market/dealerListings';
import { Column } from '../Column';
import { IconLabel } from '../IconLabel';
import { ListRow } from '../ListRow';

export const HISTORY_REPORT_CAUTION = 'A found report is not a clean history. Read it.';

interface HistoryReportLinksProps {
  reports: HistoryReport[];
}

/** The history reports that dealers link to. */
export function HistoryReportLinks({ reports }: HistoryReportLinksProps): ReactElement {
  const openUrl = useOpenUrl();
  if (reports.length === 0) {
    return (
      <IconLabel
        icon={FileX}
        tone="neutral"
        title="No report found"
        subtitle="Ask the seller for one."
      />
    );
  }
  return (
    <Column gap={0}>
      {reports.map(({ provider, url, ...provenance }) => (
        <ListRow
          key={url}
          isExternal
          icon={FileText}
          title={`Report from ${provider}`}
          subtitle={describeProvenance(provenance)}
          onPress={() => openUrl(url)}
        />
      ))}
    </Column>
  );
}
