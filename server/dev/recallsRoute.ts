import { dirname } from 'node:path';
import { z } from 'zod';
import { type Database, openDatabase } from '../src/database/openDatabase.ts';
import { definePublicRoute, type Route } from '../src/http/defineRoute.ts';
import { SAMPLE_MODELS, type SampleName } from './samples/government/sampleModels.ts';
import { seedGovernmentData } from './samples/government/seedGovernmentData.ts';

const SAMPLE_NAMES = Object.keys(SAMPLE_MODELS) as SampleName[];

export function defineRecallsRoute(catalog: Database): Route {
  return definePublicRoute({
    method: 'put',
    path: '/dev/recalls',
    operationId: 'importSampleRecalls',
    summary: 'Imports the sample files again, with one more campaign for `extraRecallModel`.',
    request: { body: z.object({ extraRecallModel: z.enum(SAMPLE_NAMES).optional() }) },
    response: z.void(),
    handle: async ({ body }) => {
      // On the server's own connection, requests would read the import before its commit.
      const connection = openDatabase(dirname(catalog.$client.name), 'catalog');
      try {
        await seedGovernmentData(connection, body.extraRecallModel);
      } finally {
        connection.$client.close();
      }
    },
  });
}
