import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { formatInteger } from '../../utils/format';
import { formatComplaintPeriod } from '../../utils/safety/complaints';
import { Column } from '../Column';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { ComplaintYearsChart } from './ComplaintYearsChart';
import { NoComplaints } from './emptyStates';

function ComplaintsCard({ vehicle, complaints }: ModuleCardProps<'complaints'>): ReactElement {
  const { totalCount, groups, modelYears } = complaints;
  if (totalCount === 0) return <NoComplaints complaints={complaints} />;

  const [largestGroup] = groups;
  return (
    <>
      <Figure
        value={formatInteger(totalCount)}
        suffix={`filed ${formatComplaintPeriod(complaints)}`}
      />
      {modelYears.length > 1 && (
        <Column gap={6}>
          <Text preset="overline" color="foregroundMuted">
            By model year
          </Text>
          <ComplaintYearsChart modelYears={modelYears} vehicleYear={vehicle.year} height={56} />
        </Column>
      )}
      {largestGroup && (
        <Text color="foregroundMuted">
          Most reported: <Text preset="bodyBold">{largestGroup.component}</Text>
        </Text>
      )}
    </>
  );
}

export const complaintsModule = defineModule({
  title: 'Owner complaints',
  icon: MessageSquareWarning,
  sections: ['complaints'],
  Card: ComplaintsCard,
  detailRoute: 'Safety',
});
