import { Command } from 'commander';
import { createImportListingsCommand, createRemoveFeedCommand } from './cli/feedCommands.ts';
import { createImportCommand } from './cli/importCommand.ts';
import { createMaintenanceCommands } from './cli/maintenanceCommands.ts';
import { createPrintReportCommand } from './cli/printReportCommand.ts';
import { createSupportCommands } from './cli/supportCommands.ts';
import { createSyncCommand } from './cli/syncCommand.ts';
import { ProblemError } from './http/problems.ts';
import { ImportError } from './imports/ImportError.ts';
import { OperationError } from './operations/OperationError.ts';

const program = new Command('lotlight')
  .description('Manages the data in DATA_DIRECTORY.')
  .addCommand(createImportCommand())
  .addCommand(createImportListingsCommand())
  .addCommand(createRemoveFeedCommand())
  .addCommand(createSyncCommand())
  .addCommand(createPrintReportCommand());
for (const command of [...createMaintenanceCommands(), ...createSupportCommands()]) {
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  // Any other error is a defect, so it keeps its stack trace.
  if (!(
    error instanceof ImportError ||
    error instanceof ProblemError ||
    error instanceof OperationError
  )) {
    throw error;
  }
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
