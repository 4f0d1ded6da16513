import { afterAll } from 'vitest';
import {
  seedOrganisation,
  type Organisation,
} from '../../dev/backend/standardOrganisation';
import {
  startBackend,
  type Backend,
  type BackendOptions,
} from '../../dev/backend/startBackend';
import { recordIndexUsage } from './indexes/indexUsage';

/** Starts a backend with no documents for this test file. Await it at the top level. */
export async function setUpEmptyBackend(
  options?: BackendOptions,
): Promise<Backend> {
  const backend = await startBackend(options);
  afterAll(() => recordIndexUsage(backend.project).finally(backend.close));
  return backend;
}

/** Starts a backend with the standard organisation for this test file. Await it at the top level. */
export async function setUpBackend(
  options?: BackendOptions,
): Promise<Organisation & { backend: Backend }> {
  const backend = await setUpEmptyBackend(options);
  return { backend, ...(await seedOrganisation(backend)) };
}
