import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import createImapServer from 'hoodiecrow-imap';
import { LOOPBACK_HOST } from '../servers/startHttpServer';
import type { MailServer } from './MailServer';

/** An in-memory IMAP server with INBOX and `mailboxPaths`, on a free port. */
export async function startStandInMailbox(
  mailboxPaths: string[] = [],
  { usesSelfSignedTls = false } = {},
): Promise<MailServer> {
  const username = 'registry';
  const password = randomBytes(9).toString('base64url');
  const folders = Object.fromEntries(mailboxPaths.map(path => [path, {}]));
  const imap = createImapServer({
    secureConnection: usesSelfSignedTls,
    users: { [username]: { password } },
    storage: { INBOX: {}, '': { separator: '/', folders } },
  });
  const sockets = new Set<Socket>();
  imap.server.on('connection', socket => {
    sockets.add(
      socket.setNoDelay().once('close', () => sockets.delete(socket)),
    );
  });
  await once(imap.server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    port: (imap.server.address() as AddressInfo).port,
    username,
    password,
    async deliver(mailboxPath, message, arrivedAt = Date.now()) {
      imap.appendMessage(
        mailboxPath,
        [],
        new Date(arrivedAt),
        message.toString('latin1'),
      );
    },
    async stop() {
      const closed = once(imap.server.close(), 'close');
      sockets.forEach(socket => socket.destroy());
      await closed;
    },
  };
}
