import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Database } from '../../../src/database/openDatabase.ts';
import { importPaths } from '../../../src/imports/importPaths.ts';
import { formatSampleComplaints } from './sampleComplaints.ts';
import { formatSampleInvestigations } from './sampleInvestigations.ts';
import type { SampleName } from './sampleModels.ts';
import { formatSampleRecalls } from './sampleRecalls.ts';

const CSV_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

/**
 * Imports the sample files of each source that has no real data. The flat files are generated,
 * because their thousands of mostly blank, unlabeled fields cannot be maintained by hand.
 */
export async function seedGovernmentData(
  catalog: Database,
  extraRecallModel?: SampleName,
): Promise<void> {
  const flatFiles = {
    'FLAT_RCL_PRE_2010.txt': formatSampleRecalls('PRE_2010'),
    'FLAT_RCL_POST_2010.txt': formatSampleRecalls('POST_2010', extraRecallModel),
    'FLAT_CMPL.txt': formatSampleComplaints(),
    'FLAT_INV.txt': formatSampleInvestigations(),
  };
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'lotlight-samples-'));
  try {
    for (const [fileName, contents] of Object.entries(flatFiles)) {
      writeFileSync(join(temporaryDirectory, fileName), contents);
    }
    await importPaths(catalog, [CSV_DIRECTORY, temporaryDirectory], { isSample: true });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
