import { createCacheDirectory } from '../createCacheDirectory';
import { prepareFunctionsSource } from '../functions/prepareFunctionsSource';
import type { DEV_PORTS } from '../ports';
import { EMULATOR_PROJECT_ID } from '../servers/emulatorHosts';
import { findFreePort, startEmulators } from '../servers/startEmulators';
import { startStandInServers } from '../servers/startStandInServers';
import { createFunctionsClient } from './createFunctionsClient';
import { startBackend, type Backend } from './startBackend';

interface EmulatedBackendOptions {
  /** The Functions emulator runs one function at a time, so a job that it runs delays every call. */
  jobRunner: 'emulator' | 'inProcess';
  /** Defaults to free ports. */
  ports?: typeof DEV_PORTS;
  logPath?: string;
}

export interface EmulatedBackend extends Backend {
  /** The same data and servers, with calls served from this process. Only its handlers follow `clock`. */
  inProcess: Backend;
}

/** Starts the Auth, Firestore and Functions emulators, and a backend whose calls go to the Functions emulator. */
export async function startEmulatedBackend({
  jobRunner,
  ports,
  logPath,
}: EmulatedBackendOptions): Promise<EmulatedBackend> {
  const servers = await startStandInServers(ports?.files);
  const sourceDirectory = createCacheDirectory('functions');
  await prepareFunctionsSource(sourceDirectory, servers.environment);
  const functionsPort = ports?.functions ?? (await findFreePort());
  const emulators = await startEmulators({
    authPort: ports?.auth,
    firestorePort: ports?.firestore,
    functions: {
      sourceDirectory,
      port: functionsPort,
      runsTriggers: jobRunner === 'emulator',
    },
    logPath,
  });
  const inProcess = await startBackend({
    projectId: EMULATOR_PROJECT_ID,
    servers,
    triggersJobs: jobRunner === 'inProcess',
  });
  return {
    ...inProcess,
    ...createFunctionsClient(
      inProcess.services.auth,
      functionsPort,
      EMULATOR_PROJECT_ID,
    ),
    functionsPort,
    inProcess,
    close: () => inProcess.close().finally(emulators.stop),
  };
}
