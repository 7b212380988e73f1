import { and, eq, sql } from 'drizzle-orm';
import { complaintCounts, complaintPeriod } from '../../database/catalogSchema/government.ts';
import type { Database } from '../../database/openDatabase.ts';
import type { ComplaintRow } from '../createSourceIndexes.ts';
import {
  defineGovernmentSection,
  type GovernmentReader,
  type GovernmentRequest,
} from '../defineGovernmentSection.ts';
import { matchMakeAndYear } from '../modelYear.ts';
import { preferOwnModel } from '../names/createModelIndex.ts';
import { COMPONENT_LABELS } from '../text/components.ts';
import { addComplaintCounts, createComplaintCounts } from './complaintCounts.ts';
import {
  type ComplaintGroup,
  type Complaints,
  complaintsSchema,
  type ComplaintYear,
} from './complaintsSchema.ts';
import { complaintsSource } from './complaintsSource.ts';

const YEAR_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

function findDistinctRows({ identity, resolver }: GovernmentRequest, year: number): ComplaintRow[] {
  const rows = preferOwnModel(
    resolver.indexes.complaints.findRows({ ...identity, year }),
    identity,
  );
  return [...new Map(rows.map(row => [row.make + row.modelSet, row])).values()];
}

/** A neighboring year without complaints is left out, because the model may not have been sold. */
function listModelYears(request: GovernmentRequest): ComplaintYear[] {
  return YEAR_OFFSETS.flatMap(offset => {
    const year = request.vehicle.year + offset;
    const totalCount = findDistinctRows(request, year).reduce(
      (sum, row) => sum + row.totalCount,
      0,
    );
    return totalCount > 0 || offset === 0 ? [{ year, totalCount }] : [];
  });
}

function compareGroups(first: ComplaintGroup, second: ComplaintGroup): number {
  return (
    Number(first.key === 'other') - Number(second.key === 'other') || second.count - first.count
  );
}

function createReader(catalog: Database): GovernmentReader<Complaints> {
  const selectPeriod = catalog.select().from(complaintPeriod).prepare();
  const selectCounts = catalog
    .select({ counts: complaintCounts.counts })
    .from(complaintCounts)
    .where(
      and(
        matchMakeAndYear(complaintCounts),
        eq(complaintCounts.modelSet, sql.placeholder('modelSet')),
      ),
    )
    .prepare();

  return request => {
    const period = selectPeriod.get();
    const rows = findDistinctRows(request, request.vehicle.year);
    const modelYears = listModelYears(request);
    // Zero needs proof that owners can file under this name, which a neighboring year gives.
    const isReportable =
      rows.length > 0 ||
      (modelYears.length > 1 && request.isAbsenceCertain(request.resolver.indexes.complaints));
    if (!period || !isReportable) return null;

    const sum = createComplaintCounts();
    for (const { counts } of rows.flatMap(row => selectCounts.get(row) ?? [])) {
      addComplaintCounts(sum, counts);
    }
    const { count: totalCount, ...harmCounts } = sum.total;
    return {
      totalCount,
      ...harmCounts,
      groups: sum.byComponent
        .map(group => ({ component: COMPONENT_LABELS[group.key], ...group }))
        .sort(compareGroups),
      ...period,
      modelYears,
    };
  };
}

export const complaintsSection = defineGovernmentSection({
  source: complaintsSource,
  dataSchema: complaintsSchema,
  unmatchedReason: "We couldn't match this vehicle in NHTSA's complaint records.",
  createReader,
});
