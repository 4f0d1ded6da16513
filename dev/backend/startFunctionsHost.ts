import express from 'express';
import { getApps, initializeApp } from 'firebase-admin/app';
import { createCallableFunction } from '../../functions/src/runtime/createFunctions';
import type { Endpoint } from '../../functions/src/runtime/Endpoint';
import type { Services } from '../../functions/src/runtime/Services';
import { EMULATOR_PROJECT_ID } from '../servers/emulatorHosts';
import { startHttpServer, type HttpServer } from '../servers/startHttpServer';

type CallableRequest = Parameters<ReturnType<typeof createCallableFunction>>[0];

/** The limit of Cloud Functions. */
const MAX_REQUEST_SIZE = '32mb';

/** firebase-functions verifies ID tokens with the default app. */
function ensureDefaultApp(): void {
  if (!getApps().some(({ name }) => name === '[DEFAULT]')) {
    initializeApp({ projectId: EMULATOR_PROJECT_ID });
  }
}

/** Serves the real callable functions from this process, at the Functions emulator's paths. */
export function startFunctionsHost(
  services: Services,
  endpoints: Endpoint[],
  port?: number,
): Promise<HttpServer> {
  ensureDefaultApp();
  const app = express().use(express.json({ limit: MAX_REQUEST_SIZE }));
  for (const endpoint of endpoints) {
    if (endpoint.type === 'callable') {
      const handleRequest = createCallableFunction(endpoint, {
        getServices: () => services,
        secrets: [],
      });
      app.all(
        `/:projectId/:region/${endpoint.contract.name}`,
        (request, response) =>
          handleRequest(
            request as express.Request as CallableRequest,
            response,
          ),
      );
    }
  }
  return startHttpServer(app, port);
}
