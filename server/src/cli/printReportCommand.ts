import { Command, InvalidArgumentError } from 'commander';
import { openImportFile } from '../imports/importFile.ts';
import type { FeedRow } from '../market/feeds/feedColumns.ts';
import { inspectFeedFile } from '../market/feeds/inspectFeedFile.ts';
import { parseVin } from '../market/feeds/parseFeedListing.ts';
import { readFeedRows } from '../market/feeds/readFeedRows.ts';
import { openReportDependencies } from '../openReportDependencies.ts';
import { createReportService, type ReportService } from '../reports/reportService.ts';
import { SECTIONS } from '../reports/sections.ts';
import { parseReportRow, type ReportRow } from './parseReportRow.ts';
import { requireExistingDataDirectory } from './requireDataDirectory.ts';
import { resolveArgumentPath } from './resolveArgumentPath.ts';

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

/** A row with an `error` is printed without sections, and makes the command exit with 1. */
function printReport(
  reports: ReportService,
  sectionNames: string[],
  row: FeedRow,
  inputs: ReportRow,
): void {
  const vin = parseVin(row) ?? row.getValue('vin') ?? '';
  const vehicle = reports.findVehicle(vin);
  if ('error' in inputs) {
    console.log(JSON.stringify({ vin, vehicle, sections: {}, error: inputs.error }));
    console.error(`error: ${vin}: ${inputs.error}`);
    process.exitCode = 1;
    return;
  }
  const entries = vehicle
    ? sectionNames.map(name => [name, reports.readSection(name, { vehicle, ...inputs })])
    : [];
  console.log(JSON.stringify({ vin, vehicle, sections: Object.fromEntries(entries) }));
}

export function createPrintReportCommand(): Command {
  return new Command('print-report')
    .description('print one JSON line, { vin, vehicle, sections }, for each row of a CSV file')
    .argument(
      '<file.csv>',
      'a file with the column vin, and optionally mileage and zip',
      resolveArgumentPath,
    )
    .option('--sections <names>', 'comma-separated section names, or "all"', parseSectionNames)
    .action(async (path: string, { sections = [] }: { sections?: string[] }) => {
      const reports = createReportService(openReportDependencies(requireExistingDataDirectory()));
      reports.requireDecodeSource();
      const file = openImportFile(path);
      await readFeedRows(
        { ...file, ...(await inspectFeedFile(file)) },
        {
          requiredFields: ['vin'],
          allowShortLastRow: true,
          onRow: row => printReport(reports, sections, row, parseReportRow(row)),
          onMalformedRow: row =>
            printReport(reports, sections, row, { error: 'more fields than the header' }),
        },
      );
    });
}
