import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // The default of one second is too short for a machine whose every core is busy.
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: '100%',
    projects: [
      { extends: true, test: { name: 'contract', include: ['contract/src/**/*.test.ts'] } },
      // Each file starts servers of its own, so the files can share one loaded copy of the code.
      {
        extends: true,
        test: { name: 'server', include: ['server/src/**/*.test.ts'], isolate: false, restoreMocks: true },
      },
      // These start processes of their own, and each has its script.
      { extends: true, test: { name: 'faults', include: ['server/system/faults/*.test.ts'], testTimeout: 900_000 } },
      { extends: true, test: { name: 'package', include: ['server/system/package.test.ts'], testTimeout: 900_000 } },
      { extends: true, test: { name: 's3', include: ['server/system/s3.test.ts'] } },
    ],
  },
});
