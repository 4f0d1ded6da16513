import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
/** Longer than any client's, so that the server never closes a socket that a client is about to reuse. */
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

export interface HttpServer {
  url: string;
  port: number;
  /** Also destroys open connections. */
  stop(): Promise<void>;
  /** Listens again on the same port. */
  restart(): Promise<void>;
  /** Lets the process exit while the server is listening. */
  unref(): void;
}

/** Listens on loopback. A `requestedPort` of 0 takes a free port. */
export async function startHttpServer(
  listener: RequestListener,
  requestedPort = 0,
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );
  await once(server.listen(requestedPort, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;

  async function stop(): Promise<void> {
    if (server.listening) {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    }
  }

  async function restart(): Promise<void> {
    await stop();
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    port,
    stop,
    restart,
    unref: () => server.unref(),
  };
}
