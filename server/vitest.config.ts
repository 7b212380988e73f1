import { defineConfig } from 'vitest/config';

/** The files that call `vi.mock`. The others share one module cache, and so load the server once. */
const ISOLATED_TESTS = ['test/reports/{sections,sectionResponses}.test.ts'];

export default defineConfig({
  test: {
    unstubEnvs: true,
    // A timeout only ends a hung test, so it allows for a slow or busy machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_TESTS } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['test/**/*.test.ts'],
          exclude: ISOLATED_TESTS,
          isolate: false,
        },
      },
    ],
  },
});
