import type { Database } from '../../database/openDatabase.ts';
import { getOrCreate } from '../collections.ts';
import { type ComponentKey, componentKeySchema } from '../componentKeySchema.ts';
import type { ModelYear } from '../modelYear.ts';
import {
  addComplaintCounts,
  type ComplaintCounts,
  type Counts,
  createComplaintCounts,
} from './complaintCounts.ts';

type MakeYear = Omit<ModelYear, 'model'>;

interface StagedRow extends ModelYear, Omit<Counts, 'count'> {
  odiNumber: string;
  componentKey: ComponentKey;
}

interface StagedComplaint extends Counts {
  /** A JSON array. */
  modelSet: string;
  /** Comma-separated. */
  componentKeys: string;
}

interface AggregatedRow extends ModelYear {
  modelSet: string;
  counts: ComplaintCounts;
}

export interface ComplaintStaging {
  addRow(row: StagedRow): void;
  /** Yields the counts of distinct complaints, then drops the staged rows. */
  aggregateRows(): Generator<AggregatedRow>;
}

/**
 * A complaint has a row per component and can be in several files. Deduplicating millions of rows
 * in a temporary table keeps them out of memory. Must be called in a transaction, whose rollback
 * drops the table.
 */
export function createComplaintStaging({ $client: connection }: Database): ComplaintStaging {
  connection.exec(`
    CREATE TEMP TABLE staged_complaints (
      make TEXT, year INTEGER, odi_number INTEGER, model TEXT, component_key TEXT,
      crash_count INTEGER, fire_count INTEGER, injury_count INTEGER, death_count INTEGER
    )`);
  const insertRow = connection.prepare<StagedRow>(`
    INSERT INTO staged_complaints VALUES (
      @make, @year, @odiNumber, @model, @componentKey,
      @crashCount, @fireCount, @injuryCount, @deathCount
    )`);
  const selectMakeYears = connection.prepare<[], MakeYear>(
    'SELECT DISTINCT make, year FROM staged_complaints',
  );
  const selectComplaints = connection.prepare<MakeYear, StagedComplaint>(`
    SELECT json_group_array(DISTINCT model ORDER BY model) AS modelSet,
      group_concat(DISTINCT component_key) AS componentKeys, 1 AS count,
      max(crash_count) AS crashCount, max(fire_count) AS fireCount,
      max(injury_count) AS injuryCount, max(death_count) AS deathCount
    FROM staged_complaints WHERE make = @make AND year = @year GROUP BY odi_number`);

  function countByModelSet(makeYear: MakeYear): Map<string, ComplaintCounts> {
    const sums = new Map<string, ComplaintCounts>();
    for (const { modelSet, componentKeys, ...total } of selectComplaints.iterate(makeYear)) {
      const byComponent = componentKeys
        .split(',')
        .map(key => ({ key: componentKeySchema.parse(key), ...total }));
      addComplaintCounts(getOrCreate(sums, modelSet, createComplaintCounts), {
        total,
        byComponent,
      });
    }
    return sums;
  }

  return {
    addRow: row => insertRow.run(row),

    *aggregateRows() {
      connection.exec(
        'CREATE INDEX staged_complaints_order ON staged_complaints (make, year, odi_number)',
      );
      for (const makeYear of selectMakeYears.all()) {
        for (const [modelSet, counts] of countByModelSet(makeYear)) {
          const models: string[] = JSON.parse(modelSet);
          yield* models.map(model => ({ ...makeYear, model, modelSet, counts }));
        }
      }
      connection.exec('DROP TABLE staged_complaints');
    },
  };
}
