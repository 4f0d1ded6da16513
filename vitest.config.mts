import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 120_000;
const SEPARATE_DIRECTORIES = 'test/{domain,native,peers,faults}/**';

const BACKEND_OPTIONS = {
  globalSetup: 'test/support/setUpEmulators.ts',
  setupFiles: 'dev/backend/silenceDebugLogs.ts',
};

const PROJECTS = [
  { name: 'domain', include: ['test/domain/**/*.test.ts'], isolate: false },
  {
    name: 'integration',
    include: ['test/**/*.test.{ts,tsx}'],
    exclude: [SEPARATE_DIRECTORIES],
    // Each file has its own backend, so files can share a worker and load the server's modules once.
    isolate: false,
    restoreMocks: true,
    ...BACKEND_OPTIONS,
  },
  { name: 'peers', include: ['test/peers/**/*.test.ts'], ...BACKEND_OPTIONS },
  { name: 'faults', include: ['test/faults/**/*.test.ts'], ...BACKEND_OPTIONS },
];

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: 30_000 } },
    silent: 'passed-only',
    projects: PROJECTS.map(test => ({ extends: true, test })),
  },
});
