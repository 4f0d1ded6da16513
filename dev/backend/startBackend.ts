import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { ENDPOINTS } from '../../functions/src/endpoints';
import { createServices } from '../../functions/src/runtime/createServices';
import type { Endpoint } from '../../functions/src/runtime/Endpoint';
import type { Services } from '../../functions/src/runtime/Services';
import { parseSettings } from '../../functions/src/runtime/settings';
import { EMULATOR_PROJECT_ID } from '../servers/emulatorHosts';
import { configureLoopbackEnvironment } from '../servers/loopbackEnvironment';
import type { HttpServer } from '../servers/startHttpServer';
import {
  startStandInServers,
  type SettingsEnvironment,
  type StandInServers,
} from '../servers/startStandInServers';
import {
  createDocumentAccess,
  type DocumentAccess,
} from './createDocumentAccess';
import {
  createFunctionsClient,
  type FunctionsClient,
} from './createFunctionsClient';
import { createJobTrigger } from './createJobTrigger';
import { FirestoreProject } from './FirestoreProject';
import { OperationCounter, type OperationCounts } from './OperationCounter';
import { startFunctionsHost } from './startFunctionsHost';

export interface BackendOptions {
  /** Defaults to all of the product's endpoints. */
  endpoints?: Endpoint[];
  /** Overrides the settings that point at the SMTP catcher and the file server. */
  settings?: SettingsEnvironment;
  /** If false, a job stays queued until `waitForJobs` runs it. Defaults to true. */
  triggersJobs?: boolean;
  /** Defaults to a new random id. */
  projectId?: string;
  /** Defaults to new servers. `close` stops them in either case. */
  servers?: StandInServers;
}

export interface Backend
  extends FunctionsClient, DocumentAccess, StandInServers {
  project: FirestoreProject;
  /** A server client whose operations aren't counted. */
  firestore: Firestore;
  /** What the handlers receive. */
  services: Services;
  functionsHost: HttpServer;
  /** Where `call` and the app reach the callable functions. */
  functionsPort: number;
  runSchedule(name: string): Promise<void>;
  /** Resolves when no job is queued or being run. */
  waitForJobs(): Promise<void>;
  /** Counts the documents read and written through `services.firestore` while `action` runs. */
  countOperations<Result>(
    action: () => Promise<Result>,
  ): Promise<OperationCounts<Result>>;
  /** Makes `close` run `cleanup`. */
  addCleanup(cleanup: () => Promise<unknown>): void;
  /** Stops the servers, and deletes the project's documents and files. */
  close(): Promise<void>;
}

function getSchedule(endpoints: Endpoint[], name: string) {
  const schedule = endpoints
    .filter(endpoint => endpoint.type === 'schedule')
    .find(endpoint => endpoint.name === name);
  if (!schedule) {
    throw new Error(`No schedule has name=${name}`);
  }
  return schedule;
}

/** Starts the real functions in this process, on a Firestore project, SMTP server and file server of their own. */
export async function startBackend(
  options: BackendOptions = {},
): Promise<Backend> {
  const { endpoints = ENDPOINTS, triggersJobs = true } = options;
  await configureLoopbackEnvironment();
  const project = new FirestoreProject(options.projectId);
  await project.loadRules();

  const servers = options.servers ?? (await startStandInServers());
  const { clock, smtp, fileServer } = servers;
  const environment = { ...servers.environment, ...options.settings };

  const counter = new OperationCounter();
  const authApp = initializeApp({ projectId: EMULATOR_PROJECT_ID }, project.id);
  const services: Services = {
    ...createServices(
      project.createClient(counter.getFirestoreSettings()),
      getAuth(authApp),
      parseSettings(environment),
    ),
    getNow: clock.getNow,
  };
  const functionsHost = await startFunctionsHost(services, endpoints);
  const firestore = project.createClient();
  const jobTrigger = createJobTrigger(firestore, services, endpoints);
  if (triggersJobs) {
    jobTrigger.start();
  }
  const cleanups: (() => Promise<unknown>)[] = [
    () => smtp.stop(),
    () => fileServer.close(),
    () => deleteApp(authApp),
  ];

  return {
    ...createFunctionsClient(services.auth, functionsHost.port, project.id),
    ...createDocumentAccess(firestore),
    project,
    firestore,
    services,
    environment,
    clock,
    smtp,
    fileServer,
    functionsHost,
    functionsPort: functionsHost.port,
    runSchedule: name => getSchedule(endpoints, name).run(services),
    waitForJobs: jobTrigger.waitForJobs,
    countOperations: action => counter.countDuring(action),
    addCleanup: cleanup => cleanups.push(cleanup),
    async close() {
      await Promise.all([functionsHost.stop(), jobTrigger.stop()]);
      await Promise.all(cleanups.map(cleanup => cleanup()));
      await project.close();
    },
  };
}
