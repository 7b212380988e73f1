import { Command, InvalidArgumentError } from 'commander';
import { requireZipLocation } from '../geography/locateZip.ts';
import { openImportFile } from '../imports/importFile.ts';
import { type CsvOptions, readCsvRows } from '../imports/readCsvRows.ts';
import { openReportDependencies } from '../openReportDependencies.ts';
import { createReportService, type ReportService } from '../reports/reportService.ts';
import { SECTIONS } from '../reports/sections.ts';
import { parseReportRow, type ReportRow } from './parseReportRow.ts';
import { requireDataDirectory } from './requireDataDirectory.ts';

const CSV_OPTIONS: CsvOptions<'vin'> = {
  requiredColumns: ['vin'],
  transformHeader: name => name.trim().toLowerCase(),
  allowShortRows: true,
};

function parseSectionNames(list: string): string[] {
  const knownNames = SECTIONS.map(section => section.name);
  const names = list === 'all' ? knownNames : list.split(',').map(name => name.trim());
  if (!names.every(name => knownNames.includes(name))) {
    throw new InvalidArgumentError(
      `Expected one or more of: ${['all', ...knownNames].join(', ')}.`,
    );
  }
  return names;
}

function formatReportLine(
  reports: ReportService,
  { vin, mileage, zip }: ReportRow,
  sectionNames: string[],
): string {
  const vehicle = reports.findVehicle(vin);
  if (!vehicle || sectionNames.length === 0) {
    return JSON.stringify({ vin, vehicle, sections: {} });
  }
  const request = { vehicle, mileage, location: zip ? requireZipLocation(zip) : null };
  const sections = Object.fromEntries(
    sectionNames.map(name => [name, reports.readSection(name, request)]),
  );
  return JSON.stringify({ vin, vehicle, sections });
}

export function createPrintReportCommand(): Command {
  return new Command('print-report')
    .description('print one JSON line, { vin, vehicle, sections }, for each row of a CSV file')
    .argument('<file.csv>', 'a file with the column vin, and optionally mileage and zip')
    .option('--sections <names>', 'comma-separated section names, or "all"', parseSectionNames)
    .action(async (path: string, { sections = [] }: { sections?: string[] }) => {
      const reports = createReportService(openReportDependencies(requireDataDirectory()));
      reports.requireDecodeSource();
      await readCsvRows(openImportFile(path), CSV_OPTIONS, row => {
        console.log(formatReportLine(reports, parseReportRow(row), sections));
      });
    });
}
