import type { Block } from '../documents/page';
import { listRatings } from '../documents/vehicleFacts';
import { formatCount, formatInteger, joinDetails } from '../format';
import { describeHarm, formatComplaintPeriod } from '../safety/complaints';
import { getInvestigationOutcome, INVESTIGATION_OUTCOMES } from '../safety/investigations';
import { createSection } from './createSection';
import { createFigureRow, createParagraph } from './reportBlocks';
import type { ReportFacts } from './reportFacts';
import { createTable } from './reportTable';

const MAX_COMPLAINT_GROUP_COUNT = 4;
const MAX_INVESTIGATION_COUNT = 3;

export function createRatingsBlock({ sections }: ReportFacts): Block {
  return createSection(sections, 'safetyRatings', ratings => [
    createFigureRow(listRatings(ratings)),
    createParagraph(
      ratings.isPre2011 ? "Ratings from before 2011 can't be compared with later ones." : null,
      'caption',
    ),
  ]);
}

export function createComplaintsBlock({ sections }: ReportFacts): Block {
  return createSection(sections, 'complaints', complaints => {
    const rows = complaints.groups.slice(0, MAX_COMPLAINT_GROUP_COUNT).map(group => ({
      label: joinDetails([group.component, describeHarm(group)]),
      value: formatInteger(group.count),
    }));
    return [
      createParagraph(
        `${formatCount(complaints.totalCount, 'unverified complaint')} about this model year, ${formatComplaintPeriod(complaints)}.`,
      ),
      createTable(rows, complaints.groups.length, 'component'),
    ];
  });
}

export function createInvestigationsBlock({ sections }: ReportFacts): Block {
  return createSection(sections, 'investigations', ({ investigations }) => {
    if (investigations.length === 0) return [createParagraph('None on file for this model year.')];

    const rows = investigations.slice(0, MAX_INVESTIGATION_COUNT).map(investigation => ({
      label: investigation.subject,
      detail: INVESTIGATION_OUTCOMES[getInvestigationOutcome(investigation)].label,
      value: investigation.actionNumber,
    }));
    return [createTable(rows, investigations.length, 'investigation')];
  });
}
