import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 120_000;

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: 30_000 } },
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: { name: 'domain', include: ['test/domain/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/**/*.test.{ts,tsx}'],
          exclude: ['test/domain/**', 'test/native/**'],
          globalSetup: 'test/support/setUpEmulators.ts',
          setupFiles: 'dev/backend/silenceDebugLogs.ts',
        },
      },
    ],
  },
});
