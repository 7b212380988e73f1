import type { ReactElement } from 'react';
import type { Complaints } from '../../services/api/generated/schema';
import { formatCount, formatInteger } from '../../utils/format';
import { describeHarm, formatComplaintPeriod } from '../../utils/safety/complaints';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { BarRow } from '../charts/BarRow';
import { Column } from '../Column';
import { Note } from '../Note';
import { SectionHeading } from '../SectionHeading';
import { StatStrip } from '../StatStrip';
import { Text } from '../Text';
import { TruncatedList } from '../TruncatedList';
import { ComplaintYearsChart } from './ComplaintYearsChart';
import { NoComplaints } from './emptyStates';

const INITIAL_GROUP_COUNT = 6;

interface ComplaintsDetailProps {
  complaints: Complaints;
  vehicleYear: number;
}

export function ComplaintsDetail({ complaints, vehicleYear }: ComplaintsDetailProps): ReactElement {
  const { totalCount, deathCount, groups, modelYears } = complaints;
  const maxCount = Math.max(...groups.map(group => group.count));
  return (
    <>
      <SectionHeading
        overline={formatComplaintPeriod(complaints)}
        title={totalCount > 0 ? formatCount(totalCount, 'owner complaint') : 'Owner complaints'}
      />
      {totalCount === 0 ? (
        <Card>
          <NoComplaints complaints={complaints} />
        </Card>
      ) : (
        <Card>
          <StatStrip
            stats={[
              { label: 'Crashes', value: formatInteger(complaints.crashCount) },
              { label: 'Fires', value: formatInteger(complaints.fireCount) },
              { label: 'Injuries', value: formatInteger(complaints.injuryCount) },
            ]}
          />
          {deathCount > 0 && (
            <Text preset="smallBold" color="error">
              These complaints also report {formatCount(deathCount, 'death')}.
            </Text>
          )}
          <TruncatedList initialCount={INITIAL_GROUP_COUNT} noun="components">
            {groups.map(group => {
              const harm = describeHarm(group);
              return (
                <Column key={group.key} gap={4}>
                  <BarRow
                    label={group.component}
                    value={formatInteger(group.count)}
                    fraction={group.count / maxCount}
                  />
                  {harm !== '' && <Caption>{harm}</Caption>}
                </Column>
              );
            })}
          </TruncatedList>
        </Card>
      )}
      {modelYears.length > 1 && (
        <Card>
          <Text role="heading" preset="cardTitle">
            {vehicleYear} against other model years
          </Text>
          <ComplaintYearsChart modelYears={modelYears} vehicleYear={vehicleYear} />
        </Card>
      )}
      <Note preset="small">
        Complaints are owners' own reports, and one can name several components. Popular and older
        models collect more, so a count isn't a reliability score.
      </Note>
    </>
  );
}
