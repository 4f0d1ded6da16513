import { randomBytes } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { ENDPOINTS } from '../../functions/src/endpoints';
import { createServices } from '../../functions/src/runtime/createServices';
import type { Endpoint } from '../../functions/src/runtime/Endpoint';
import type { Services } from '../../functions/src/runtime/Services';
import {
  parseSettings,
  type Settings,
} from '../../functions/src/runtime/settings';
import { EMULATOR_PROJECT_ID } from '../servers/emulatorHosts';
import {
  BUCKET_NAME,
  startFileServer,
  type FileServer,
} from '../servers/fileServer/startFileServer';
import { configureLoopbackEnvironment } from '../servers/loopbackEnvironment';
import { SmtpCatcher } from '../servers/SmtpCatcher';
import { LOOPBACK_HOST, type HttpServer } from '../servers/startHttpServer';
import { Clock } from './Clock';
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

export type SettingsEnvironment = Partial<Record<keyof Settings, string>>;

export interface BackendOptions {
  /** Defaults to all of the product's endpoints. */
  endpoints?: Endpoint[];
  /** Overrides the settings that point at the SMTP catcher and the file server. */
  settings?: SettingsEnvironment;
  /** If false, a job stays queued until `waitForJobs` runs it. Defaults to true. */
  triggersJobs?: boolean;
  /** Defaults to a new random id. */
  projectId?: string;
  /** Defaults to free ports. */
  ports?: { smtp: number; files: number };
}

export interface Backend extends FunctionsClient, DocumentAccess {
  project: FirestoreProject;
  /** A server client whose operations aren't counted. */
  firestore: Firestore;
  /** What the handlers receive. */
  services: Services;
  /** The variables from which `services.settings` was parsed. */
  environment: SettingsEnvironment;
  clock: Clock;
  smtp: SmtpCatcher;
  fileServer: FileServer;
  functionsHost: HttpServer;
  runSchedule(name: string): Promise<void>;
  /** Resolves when no job is queued or being run. */
  waitForJobs(): Promise<void>;
  /** Counts the documents read and written through `services.firestore` while `action` runs. */
  countOperations<Result>(
    action: () => Promise<Result>,
  ): Promise<OperationCounts<Result>>;
  /** Stops the servers, and deletes the project's documents and files. */
  close(): Promise<void>;
}

function buildEnvironment(
  smtp: SmtpCatcher,
  fileServer: FileServer,
): SettingsEnvironment {
  return {
    SERVER_SECRET: randomBytes(32).toString('hex'),
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(smtp.port),
    MAIL_FROM: 'registry@chancery.example',
    STORAGE_ENDPOINT: fileServer.url,
    STORAGE_BUCKET: BUCKET_NAME,
    STORAGE_ACCESS_KEY_ID: fileServer.credentials.accessKeyId,
    STORAGE_SECRET_ACCESS_KEY: fileServer.credentials.secretAccessKey,
  };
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
  const { endpoints = ENDPOINTS, triggersJobs = true, ports } = options;
  await configureLoopbackEnvironment();
  const project = new FirestoreProject(options.projectId);
  await project.loadRules();

  const clock = new Clock();
  const smtp = new SmtpCatcher(ports?.smtp);
  await smtp.start();
  const fileServer = await startFileServer({
    port: ports?.files,
    getNow: clock.getNow,
  });
  const environment = {
    ...buildEnvironment(smtp, fileServer),
    ...options.settings,
  };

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

  return {
    ...createFunctionsClient(
      services.auth,
      `${functionsHost.url}/${project.id}/us-central1`,
    ),
    ...createDocumentAccess(firestore),
    project,
    firestore,
    services,
    environment,
    clock,
    smtp,
    fileServer,
    functionsHost,
    runSchedule: name => getSchedule(endpoints, name).run(services),
    waitForJobs: jobTrigger.waitForJobs,
    countOperations: action => counter.countDuring(action),
    async close() {
      await Promise.all([functionsHost.stop(), jobTrigger.stop()]);
      await Promise.all([
        smtp.stop(),
        fileServer.close(),
        deleteApp(authApp),
        project.close(),
      ]);
    },
  };
}
