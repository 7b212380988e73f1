import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    unstubEnvs: true,
    // A timeout only ends a hung test, so it allows for a slow or busy machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
