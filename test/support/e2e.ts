import { test as base, expect } from '@playwright/test';
import type { Organisation } from '../../dev/backend/standardOrganisation';
import type { Backend, BackendOptions } from '../../dev/backend/startBackend';
import { AppDriver } from '../../dev/driver/AppDriver';
import type { SampleContext } from '../../dev/sample/SampleContext';
import { SpecBackend, type FunctionsHostKind } from './SpecBackend';

const START_TIMEOUT_MS = 300_000;

export interface E2eOptions {
  functionsHostKind: FunctionsHostKind;
  /** Set it with `test.use` at the top of the file. */
  backendOptions: BackendOptions;
  /** Matches the console errors that don't fail a test. */
  expectedConsoleError: RegExp | null;
}

/** Using `users`, `units` or `sites` writes the standard organisation, and using `sample` loads the sample data. */
interface TestFixtures extends Organisation {
  specBackend: SpecBackend;
  backend: Backend;
  sample: SampleContext;
  app: AppDriver;
}

interface WorkerFixtures {
  currentSpec: { file?: string; specBackend?: SpecBackend };
}

export const test = base.extend<E2eOptions & TestFixtures, WorkerFixtures>({
  functionsHostKind: ['inProcess', { option: true }],
  backendOptions: [{}, { option: true }],
  expectedConsoleError: [null, { option: true }],

  currentSpec: [
    async ({}, provide) => {
      const currentSpec: WorkerFixtures['currentSpec'] = {};
      await provide(currentSpec);
      await currentSpec.specBackend?.close();
    },
    { scope: 'worker' },
  ],

  specBackend: [
    async (
      { currentSpec, functionsHostKind, backendOptions },
      provide,
      { file },
    ) => {
      if (!currentSpec.specBackend || currentSpec.file !== file) {
        await currentSpec.specBackend?.close();
        currentSpec.specBackend = await SpecBackend.start(
          functionsHostKind,
          backendOptions,
        );
        currentSpec.file = file;
      }
      await provide(currentSpec.specBackend);
    },
    { timeout: START_TIMEOUT_MS },
  ],

  backend: ({ specBackend }, provide) => provide(specBackend.backend),
  users: async ({ specBackend }, provide) =>
    provide((await specBackend.getOrganisation()).users),
  units: async ({ specBackend }, provide) =>
    provide((await specBackend.getOrganisation()).units),
  sites: async ({ specBackend }, provide) =>
    provide((await specBackend.getOrganisation()).sites),
  sample: [
    async ({ specBackend }, provide) => provide(await specBackend.getSample()),
    { timeout: START_TIMEOUT_MS },
  ],

  app: async ({ browser, backend, expectedConsoleError }, provide) => {
    const app = await AppDriver.start(browser, backend);
    await provide(app);
    const unexpectedErrors = app.errors.filter(
      error => !expectedConsoleError?.test(error),
    );
    await app.closePages();
    expect(unexpectedErrors, 'unexpected console errors').toEqual([]);
  },
});

export { expect };
