import { defineConfig } from 'vitest/config';
import { loadEnvFile } from './dev/loadEnvFile.js';

loadEnvFile();

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/faults/**'],
    globalSetup: 'test/support/setUpTestRun.ts',
    maxWorkers: 2,
    // A worker imports the application once and keeps its server for all of its test files.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from Asia/Tashkent exposes any use of the process's local time.
    env: { TZ: 'America/Los_Angeles' },
  },
});
