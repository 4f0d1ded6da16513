import {
  ImapFlow,
  type FetchMessageObject,
  type FetchQueryObject,
  type ImapFlowError,
  type ImapFlowOptions,
} from 'imapflow';
import { instantSchema } from '../../../../domain/common/schemas';
import type { MailSourceSettings } from '../../../../domain/intake/MailSource';
import { isLoopbackHost } from '../../runtime/settings';
import { isPermanentRefusal, throwMailboxError } from './imapErrors';
import type { FetchedMessage, Mailbox, MessageStub } from './Mailbox';

const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 60_000;

/** With `starttls`, the upgrade is mandatory, except on loopback, where it is skipped. */
export function buildImapOptions(
  { host, port, security, username }: MailSourceSettings,
  password: string,
): ImapFlowOptions {
  return {
    host,
    port,
    secure: security === 'tls',
    doSTARTTLS: security === 'starttls' && !isLoopbackHost(host),
    auth: { user: username, pass: password },
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    disableAutoIdle: true,
    logger: false,
  };
}

async function searchUids(client: ImapFlow, range: string): Promise<number[]> {
  const uids = await client.search({ uid: range }, { uid: true });
  if (!uids) {
    throw new Error('UID SEARCH failed');
  }
  return uids;
}

/**
 * Maps each UID that still exists to its response, or to null if the server
 * refuses it. A FETCH can omit messages without failing, as when the connection
 * has just closed, so only a search decides that a message is gone.
 */
async function fetchByUid(
  client: ImapFlow,
  uids: number[],
  query: FetchQueryObject,
): Promise<Map<number, FetchMessageObject | null>> {
  const responses = await client
    .fetchAll(uids, query, { uid: true })
    .catch((error: ImapFlowError) =>
      isPermanentRefusal(error) ? [] : Promise.reject(error),
    );
  const responsesByUid = new Map<number, FetchMessageObject | null>(
    responses
      // An unsolicited flag update has neither field.
      .filter(
        ({ source, size }) => (query.source ? source : size) !== undefined,
      )
      .map(response => [response.uid, response]),
  );
  const omittedUids = uids.filter(uid => !responsesByUid.has(uid));
  const existingUids =
    omittedUids.length > 0 ? await searchUids(client, omittedUids.join()) : [];
  for (const uid of existingUids) {
    const retried =
      uids.length > 1 ? await fetchByUid(client, [uid], query) : null;
    responsesByUid.set(uid, retried?.get(uid) ?? null);
  }
  return responsesByUid;
}

async function listStubs(
  client: ImapFlow,
  uids: number[],
): Promise<MessageStub[]> {
  const responses = await fetchByUid(client, uids, {
    size: true,
    internalDate: true,
  });
  return uids
    .filter(uid => responses.has(uid))
    .map(uid => {
      const { size = 0, internalDate } = responses.get(uid) ?? {};
      const arrivedAt = instantSchema.safeParse(internalDate?.valueOf()).data;
      return { uid, sizeBytes: size, arrivedAt: arrivedAt ?? null };
    });
}

async function fetchMessages(
  client: ImapFlow,
  stubs: MessageStub[],
  maxBytes?: number,
): Promise<FetchedMessage[]> {
  const responses = await fetchByUid(
    client,
    stubs.map(stub => stub.uid),
    { source: maxBytes ? { start: 0, maxLength: maxBytes } : true },
  );
  return stubs
    .filter(({ uid }) => responses.has(uid))
    .map(stub => ({
      ...stub,
      source: responses.get(stub.uid)?.source || null,
    }));
}

/** Opens the folder with EXAMINE, so that no flag changes and nothing can be deleted. */
export async function openImapMailbox(
  settings: MailSourceSettings,
  password: string,
): Promise<Mailbox> {
  const client = new ImapFlow(buildImapOptions(settings, password));
  // An unhandled error event would end the process. The pending or next command fails too.
  client.on('error', () => undefined);
  const folder = await client
    .connect()
    .then(() => client.mailboxOpen(settings.mailboxPath, { readOnly: true }))
    .catch((error: ImapFlowError) => {
      client.close();
      return throwMailboxError(error);
    });
  return {
    uidValidity: String(folder.uidValidity),
    uidNext: folder.uidNext,
    messageCount: folder.exists,
    async listUidsAfter(lastUid) {
      const uids = await searchUids(client, `${lastUid + 1}:*`).catch(
        throwMailboxError,
      );
      // The range n:* always includes the last message, even if its UID is below n.
      return uids.filter(uid => uid > lastUid);
    },
    listStubs: uids => listStubs(client, uids).catch(throwMailboxError),
    fetchMessages: (stubs, maxBytes) =>
      fetchMessages(client, stubs, maxBytes).catch(throwMailboxError),
    close: () => client.logout().catch(() => client.close()),
  };
}
