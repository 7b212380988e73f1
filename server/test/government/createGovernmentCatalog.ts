import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import type { z } from 'zod';
import { formatFlatFile } from '../../dev/samples/government/formatFlatFile.ts';
import { vpicModels } from '../../src/database/catalogSchema/vpic.ts';
import type { Vehicle } from '../../src/decoder/vehicleSchema.ts';
import { COMPLAINT_LAYOUT } from '../../src/government/complaints/complaintsSource.ts';
import { EPA_COLUMNS, type EpaRow } from '../../src/government/fuelEconomy/parseEpaRow.ts';
import type { FlatRecord } from '../../src/government/import/readFlatFile.ts';
import { INVESTIGATION_LAYOUT } from '../../src/government/investigations/investigationsSource.ts';
import { RECALL_LAYOUT } from '../../src/government/recalls/recallsSource.ts';
import {
  RATING_COLUMNS,
  type RatingRow,
} from '../../src/government/safetyRatings/safetyRatingsSource.ts';
import { importPaths } from '../../src/imports/importPaths.ts';
import { runImport } from '../../src/imports/runImport.ts';
import { openReportDependencies } from '../../src/openReportDependencies.ts';
import { createReportService } from '../../src/reports/reportService.ts';
import { buildVehicle } from '../support/buildVehicle.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { writeTemporaryFile } from '../support/importFiles.ts';

type Overrides<Row> = Partial<Record<keyof Row, string | number>>[];

const ACCORD = { make: 'HONDA', model: 'ACCORD', year: 2019 };
const RECALL = { ...ACCORD, campaignNumber: '21V901000', productType: 'V', reportDate: '20210301' };
const COMPLAINT = { ...ACCORD, productType: 'V', component: 'ENGINE', receivedDate: '20240115' };
const INVESTIGATION = { ...ACCORD, actionNumber: 'PE21901', openedDate: '20210105' };
const RATING = {
  MAKE: 'HONDA',
  MODEL: 'ACCORD',
  MODEL_YR: 2019,
  BODY_STYLE: '4 DR',
  DRIVE_TRAIN: 'FWD',
};
const EPA_ROW = {
  ...ACCORD,
  model: 'Accord',
  displ: 1.5,
  trany: 'Automatic (S10)',
  drive: 'Front-Wheel Drive',
  fuelType1: 'Regular Gasoline',
  city08: 25,
  highway08: 35,
  comb08: 30,
};

export function formatRecalls(rows: Overrides<FlatRecord<typeof RECALL_LAYOUT>>) {
  return formatFlatFile(
    RECALL_LAYOUT,
    rows.map(row => ({ ...RECALL, ...row })),
  );
}

export function formatComplaints(rows: Overrides<FlatRecord<typeof COMPLAINT_LAYOUT>>) {
  return formatFlatFile(
    COMPLAINT_LAYOUT,
    rows.map((row, odiNumber) => ({ ...COMPLAINT, odiNumber, ...row })),
  );
}

/** Returns an empty catalog. Rows and vehicles are a 2019 Honda Accord sedan unless overridden. */
export async function createGovernmentCatalog(make = 'Honda', models = ['Accord']) {
  const dataDirectory = createTemporaryDirectory();
  const dependencies = openReportDependencies(dataDirectory);
  const { catalog, appDatabase } = dependencies;
  onTestFinished(() => [catalog, appDatabase].forEach(database => database.$client.close()));
  await runImport(catalog, {
    source: { key: 'vpic', label: 'NHTSA vPIC', isSample: false },
    writeRows: () => ({
      rowCount: catalog
        .insert(vpicModels)
        .values(models.map(model => ({ make, model })))
        .run().changes,
    }),
  });
  let decodedVehicle = buildVehicle();
  const reports = createReportService({
    ...dependencies,
    decoder: { decodeVin: () => decodedVehicle },
  });

  function importText(fileName: string, contents: string) {
    return importPaths(catalog, [writeTemporaryFile(fileName, contents)]);
  }

  function findVehicle(overrides: Partial<Vehicle> = {}) {
    decodedVehicle = buildVehicle({ year: 2019, make, bodyType: 'sedan', ...overrides });
    return reports.requireVehicle(decodedVehicle.vin);
  }

  function readSection(name: string, overrides?: Partial<Vehicle>) {
    return reports.readSection(name, {
      vehicle: findVehicle(overrides),
      location: null,
      mileage: null,
    });
  }

  return {
    catalog,
    dataDirectory,
    importText,
    readSection,
    findVehicle,
    importRecalls: (rows: Parameters<typeof formatRecalls>[0], period = 'POST_2010') =>
      importText(`FLAT_RCL_${period}.txt`, formatRecalls(rows)),
    importComplaints: (rows: Parameters<typeof formatComplaints>[0]) =>
      importText('FLAT_CMPL.txt', formatComplaints(rows)),
    importInvestigations: (rows: Overrides<FlatRecord<typeof INVESTIGATION_LAYOUT>>) =>
      importText(
        'FLAT_INV.txt',
        formatFlatFile(
          INVESTIGATION_LAYOUT,
          rows.map(row => ({ ...INVESTIGATION, ...row })),
        ),
      ),
    importRatings: (rows: Overrides<RatingRow>) =>
      importText(
        'Safercar_data.csv',
        Papa.unparse(
          rows.map(row => ({ ...RATING, ...row })),
          { columns: [...RATING_COLUMNS] },
        ),
      ),
    importEpaRows: (rows: Overrides<EpaRow>) =>
      importText(
        'vehicles.csv',
        Papa.unparse(
          rows.map((row, index) => ({ ...EPA_ROW, id: index + 1, ...row })),
          { columns: [...EPA_COLUMNS] },
        ),
      ),

    /** Returns the section's data, validated by `schema`, or null if it is unavailable. */
    readData<Schema extends z.ZodType>(name: string, schema: Schema, overrides?: Partial<Vehicle>) {
      const result = readSection(name, overrides);
      return result.status === 'available' ? schema.parse(result.data) : null;
    },
  };
}
