import { sql } from 'drizzle-orm';
import { epaVehicles } from '../../database/catalogSchema/government.ts';
import type { FileSource } from '../../imports/fileSource.ts';
import { readCsvRows } from '../../imports/readCsvRows.ts';
import { createRowCounter } from '../import/createRowCounter.ts';
import { MODEL_YEAR_PLACEHOLDERS } from '../modelYear.ts';
import { EPA_COLUMNS, parseEpaRow } from './parseEpaRow.ts';

export const fuelEconomySource: FileSource = {
  key: 'fuelEconomy',
  label: 'EPA fuel economy',
  fileNamePattern: /^vehicles\.csv(\.zip)?$/i,

  async importFiles(catalog, files) {
    catalog.delete(epaVehicles).run();
    const insertVehicle = catalog
      .insert(epaVehicles)
      .values({ ...MODEL_YEAR_PLACEHOLDERS, vehicle: sql.placeholder('vehicle') })
      .prepare();
    const { counts, acceptRow } = createRowCounter();
    let latestTimeMs = 0;
    for (const file of files) {
      await readCsvRows(file, { requiredColumns: EPA_COLUMNS }, row => {
        latestTimeMs = Math.max(latestTimeMs, Date.parse(row.modifiedOn) || 0);
        const modelYear = acceptRow(row);
        if (modelYear) insertVehicle.run({ ...modelYear, vehicle: parseEpaRow(row) });
      });
    }
    const dataDate = latestTimeMs ? new Date(latestTimeMs).toISOString().slice(0, 10) : null;
    return { ...counts, dataDate };
  },
};
