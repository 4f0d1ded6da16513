import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/servers/startHttpServer';

/** A TCP proxy that drops each connection once the server has sent more than `limits.maxResponseBytes` on it. */
export async function startCuttingProxy(serverPort: number) {
  const limits = { maxResponseBytes: Infinity };
  const proxy = createServer({ noDelay: true }, client => {
    const server = connect({
      port: serverPort,
      host: LOOPBACK_HOST,
      noDelay: true,
    });
    const dropConnection = () =>
      [client, server].forEach(socket => socket.destroy());
    server.on('data', () => {
      if (server.bytesRead > limits.maxResponseBytes) {
        dropConnection();
      }
    });
    client
      .on('error', dropConnection)
      .pipe(server)
      .on('error', dropConnection)
      .pipe(client);
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');
  return {
    port: (proxy.address() as AddressInfo).port,
    limits,
    stop: () => proxy.close(),
  };
}
