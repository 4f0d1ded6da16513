import {
  seedOrganisation,
  type Organisation,
} from '../../dev/backend/standardOrganisation';
import {
  startBackend,
  type Backend,
  type BackendOptions,
} from '../../dev/backend/startBackend';
import { startEmulatedBackend } from '../../dev/backend/startEmulatedBackend';
import { loadSampleData } from '../../dev/sample/loadSampleData';
import type { SampleContext } from '../../dev/sample/SampleContext';
import { recordIndexUsage } from './indexes/indexUsage';

export type FunctionsHostKind = 'inProcess' | 'emulator';

/** The backend that the tests of one spec file share, with the data that they asked for. */
export class SpecBackend {
  private organisation?: Promise<Organisation>;
  private sample?: Promise<SampleContext>;

  private constructor(readonly backend: Backend) {}

  static async start(
    hostKind: FunctionsHostKind,
    options: BackendOptions,
  ): Promise<SpecBackend> {
    return new SpecBackend(
      hostKind === 'emulator'
        ? await startEmulatedBackend({ jobRunner: 'emulator' })
        : await startBackend(options),
    );
  }

  getOrganisation(): Promise<Organisation> {
    this.organisation ??= seedOrganisation(this.backend);
    return this.organisation;
  }

  getSample(): Promise<SampleContext> {
    this.sample ??= loadSampleData(this.backend);
    return this.sample;
  }

  async close(): Promise<void> {
    await recordIndexUsage(this.backend.project).finally(this.backend.close);
  }
}
