import {
  ImapFlow,
  type FetchMessageObject,
  type FetchQueryObject,
  type ImapFlowError,
  type ImapFlowOptions,
} from 'imapflow';
import pLimit from 'p-limit';
import type { MailSourceSettings } from '../../../../domain/intake/MailSource';
import { isLoopbackHost } from '../../runtime/settings';
import { isFetchAbort, isPermanentRefusal } from './imapErrors';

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

/** Opens the mailbox with EXAMINE, so that no flag changes and nothing can be deleted. */
async function openSession(settings: MailSourceSettings, password: string) {
  const client = new ImapFlow(buildImapOptions(settings, password));
  // An unhandled error event would end the process. The pending or next command fails too.
  client.on('error', () => undefined);
  try {
    await client.connect();
    const mailbox = await client.mailboxOpen(settings.mailboxPath, {
      readOnly: true,
    });
    return { client, mailbox };
  } catch (error) {
    client.close();
    throw error;
  }
}

/** Commands run one at a time, so that one of them can replace a session that the server ended. */
export async function connectImap(
  settings: MailSourceSettings,
  password: string,
) {
  let session = await openSession(settings, password);
  const { mailbox } = session;
  const runExclusively = pLimit(1);

  async function reconnect(): Promise<void> {
    session = await openSession(settings, password);
    if (session.mailbox.uidValidity !== mailbox.uidValidity) {
      throw new Error('UIDVALIDITY changed between sessions');
    }
  }

  async function searchUids(range: string): Promise<number[]> {
    const uids = await session.client.search({ uid: range }, { uid: true });
    if (!uids) {
      throw new Error(`UID SEARCH failed: range=${range}`);
    }
    return uids;
  }

  function fetchUids(
    uids: number[],
    query: FetchQueryObject,
  ): Promise<FetchMessageObject[]> {
    return session.client
      .fetchAll(uids, query, { uid: true })
      .catch(async (error: ImapFlowError) => {
        if (isFetchAbort(error)) {
          await reconnect();
        } else if (!isPermanentRefusal(error)) {
          throw error;
        }
        return [];
      });
  }

  return {
    mailbox,
    searchUids: (range: string) => runExclusively(searchUids, range),
    /** Returns no responses if the server refuses any of the messages. */
    fetchUids: (uids: number[], query: FetchQueryObject) =>
      runExclusively(fetchUids, uids, query),
    close: () =>
      runExclusively(() =>
        session.client.logout().catch(() => session.client.close()),
      ),
  };
}

export type ImapConnection = Awaited<ReturnType<typeof connectImap>>;
