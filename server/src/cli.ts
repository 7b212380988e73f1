import { Command } from 'commander';
import { createImportCommand } from './cli/importCommand.ts';
import { ImportError } from './imports/ImportError.ts';

const program = new Command('lotlight')
  .description('Manages the data in DATA_DIRECTORY.')
  .addCommand(createImportCommand());

try {
  await program.parseAsync();
} catch (error) {
  // Any other error is a defect, so it keeps its stack trace.
  if (!(error instanceof ImportError)) {
    throw error;
  }
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
