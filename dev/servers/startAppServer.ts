import express, { type RequestHandler } from 'express';
import type { Backend } from '../backend/startBackend';
import type { DevConfig } from '../browser/connectEmulators';
import { getAuthEmulatorUrl, getFirestoreEmulatorUrl } from './emulatorHosts';
import {
  LOOPBACK_HOST,
  startHttpServer,
  type HttpServer,
} from './startHttpServer';

function getDevConfig(backend: Backend): DevConfig {
  const firestoreUrl = getFirestoreEmulatorUrl();
  return {
    projectId: backend.project.id,
    authUrl: getAuthEmulatorUrl().origin,
    firestoreHost: firestoreUrl.hostname,
    firestorePort: Number(firestoreUrl.port),
    functionsHost: LOOPBACK_HOST,
    functionsPort: backend.functionsPort,
  };
}

/** Serves the built app in `directory`. A screen's URL gets index.html. */
export function serveBuiltApp(directory: string): RequestHandler {
  return express
    .Router()
    .use(express.static(directory))
    .get('/*path', (_request, response) =>
      response.sendFile('index.html', { root: directory }),
    );
}

/** Serves the app with a /dev-config.json that points at `backend`, until `backend` closes. */
export async function startAppServer(
  backend: Backend,
  serveApp: RequestHandler,
  port?: number,
): Promise<HttpServer> {
  const config = getDevConfig(backend);
  const app = express()
    .get('/dev-config.json', (_request, response) => response.json(config))
    .use(serveApp);
  const server = await startHttpServer(app, port);
  backend.addCleanup(server.stop);
  return server;
}
