/**
 * Serves the real callables and runs the jobs. Crash points: `originalStored`, `letterClaimed`,
 * `letterSent`, `noticeSent`, and a callable's name for the moment before its response.
 */
import '../../../dev/backend/silenceDebugLogs';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createJobTrigger } from '../../../dev/backend/createJobTrigger';
import { FirestoreProject } from '../../../dev/backend/FirestoreProject';
import { startFunctionsHost } from '../../../dev/backend/startFunctionsHost';
import { EMULATOR_PROJECT_ID } from '../../../dev/servers/emulatorHosts';
import type { SettingsEnvironment } from '../../../dev/servers/startStandInServers';
import { ENDPOINTS } from '../../../functions/src/endpoints';
import { getOriginalKey } from '../../../functions/src/files/storageKeys';
import { createServices } from '../../../functions/src/runtime/createServices';
import type { CallableEndpoint } from '../../../functions/src/runtime/Endpoint';
import type { Services } from '../../../functions/src/runtime/Services';
import { parseSettings } from '../../../functions/src/runtime/settings';
import { runChildServer, type ChildContext } from './childProtocol';

export interface FunctionsChildOptions {
  projectId: string;
  environment: SettingsEnvironment;
}

type Context = ChildContext<FunctionsChildOptions>;

function addServiceCrashPoints(
  services: Services,
  { passCrashPoint }: Context,
): Services {
  const { mailer, objectStore } = services;
  return {
    ...services,
    mailer: {
      ...mailer,
      async send(email) {
        const kind = email.isAutomatic ? 'notice' : 'letter';
        passCrashPoint(`${kind}Claimed`);
        const outcome = await mailer.send(email);
        if (outcome.state === 'sent') {
          passCrashPoint(`${kind}Sent`);
        }
        return outcome;
      },
    },
    objectStore: {
      ...objectStore,
      async putObject(key, content, mime) {
        await objectStore.putObject(key, content, mime);
        if (key.startsWith(getOriginalKey(''))) {
          passCrashPoint('originalStored');
        }
      },
    },
  };
}

function addResponseCrashPoint(
  endpoint: CallableEndpoint,
  { passCrashPoint }: Context,
): CallableEndpoint {
  return {
    ...endpoint,
    async handle(...parameters) {
      const result = await endpoint.handle(...parameters);
      passCrashPoint(endpoint.contract.name);
      return result;
    },
  };
}

runChildServer<FunctionsChildOptions>(async context => {
  const { projectId, environment } = context.options;
  const firestore = new FirestoreProject(projectId).createClient();
  const auth = getAuth(initializeApp({ projectId: EMULATOR_PROJECT_ID }));
  const services = addServiceCrashPoints(
    createServices(firestore, auth, parseSettings(environment)),
    context,
  );
  const callables = ENDPOINTS.filter(
    endpoint => endpoint.type === 'callable',
  ).map(endpoint => addResponseCrashPoint(endpoint, context));
  await startFunctionsHost(services, callables, context.port);
  createJobTrigger(firestore, services, ENDPOINTS).start();
});
