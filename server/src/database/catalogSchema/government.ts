import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ComplaintCounts } from '../../government/complaints/complaintCounts.ts';
import type { EpaVehicle } from '../../government/fuelEconomy/parseEpaRow.ts';
import type { Investigation } from '../../government/investigations/investigationsSchema.ts';
import type { Recall } from '../../government/recalls/recallsSchema.ts';
import type { TestedVehicle } from '../../government/safetyRatings/safetyRatingsSource.ts';

// `make` holds only capitals and digits, and `model` is as the source wrote it. Names are resolved
// when they are read, so a new alias needs no import. JSON columns are ready for display.
const modelYearColumns = {
  make: text('make').notNull(),
  year: integer('year').notNull(),
  model: text('model').notNull(),
};

export const epaVehicles = sqliteTable(
  'epa_vehicles',
  { ...modelYearColumns, vehicle: text('vehicle', { mode: 'json' }).$type<EpaVehicle>().notNull() },
  table => [index('epa_vehicles_make_year').on(table.make, table.year)],
);

export const testedVehicles = sqliteTable(
  'tested_vehicles',
  {
    ...modelYearColumns,
    vehicle: text('vehicle', { mode: 'json' }).$type<TestedVehicle>().notNull(),
  },
  table => [index('tested_vehicles_make_year').on(table.make, table.year)],
);

export const recallCampaigns = sqliteTable('recall_campaigns', {
  campaignNumber: text('campaign_number').primaryKey(),
  recall: text('recall', { mode: 'json' }).$type<Recall>().notNull(),
});

export const recallModels = sqliteTable(
  'recall_models',
  {
    ...modelYearColumns,
    campaignNumber: text('campaign_number').notNull(),
    /** Which of NHTSA's two files the row is from. */
    period: text('period', { enum: ['PRE_2010', 'POST_2010'] }).notNull(),
  },
  table => [
    primaryKey({
      columns: [table.make, table.year, table.model, table.campaignNumber, table.period],
    }),
    index('recall_models_campaign').on(table.campaignNumber),
    index('recall_models_period').on(table.period),
  ],
);

export const investigations = sqliteTable('investigations', {
  actionNumber: text('action_number').primaryKey(),
  investigation: text('investigation', { mode: 'json' })
    .$type<Omit<Investigation, 'campaignNumber'>>()
    .notNull(),
});

export const investigationModels = sqliteTable(
  'investigation_models',
  {
    ...modelYearColumns,
    actionNumber: text('action_number').notNull(),
    /** Empty when no recall followed. */
    campaignNumber: text('campaign_number').notNull(),
  },
  table => [
    primaryKey({
      columns: [table.make, table.year, table.model, table.actionNumber, table.campaignNumber],
    }),
  ],
);

export const complaintCounts = sqliteTable(
  'complaint_counts',
  {
    ...modelYearColumns,
    /**
     * All the model names that the counted complaints were filed under. Each of those names has a
     * row with the same counts, so a sum takes one row per `model_set`.
     */
    modelSet: text('model_set').notNull(),
    totalCount: integer('total_count').notNull(),
    counts: text('counts', { mode: 'json' }).$type<ComplaintCounts>().notNull(),
  },
  table => [primaryKey({ columns: [table.make, table.year, table.modelSet, table.model] })],
);

/** One row: the first and last date of receipt among the imported complaints. */
export const complaintPeriod = sqliteTable('complaint_period', {
  periodStart: text('period_start').notNull(),
  periodEnd: text('period_end').notNull(),
});
