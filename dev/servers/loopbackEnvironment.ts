import { LOOPBACK_HOST, startHttpServer } from './startHttpServer';

let configured: Promise<void> | undefined;

async function redirectToLocalServer(): Promise<void> {
  const server = await startHttpServer((_request, response) =>
    response.writeHead(404).end(),
  );
  server.unref();
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${server.port}`,
    VSCODE_WEBHOOK_PORT: String(server.port),
  });
}

/**
 * Google's libraries look for a cloud metadata server, and the Firebase CLI
 * posts to an editor's port. This points both, in this process and its
 * children, at a loopback server that answers 404.
 */
export function configureLoopbackEnvironment(): Promise<void> {
  configured ??= redirectToLocalServer();
  return configured;
}
