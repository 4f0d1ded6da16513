import type { FetchMessageObject, FetchQueryObject } from 'imapflow';
import { instantSchema } from '../../../../domain/common/schemas';
import type { MailSourceSettings } from '../../../../domain/intake/MailSource';
import { connectImap, type ImapConnection } from './connectImap';
import { throwMailboxError } from './imapErrors';
import type { FetchedMessage, Mailbox, MessageSummary } from './Mailbox';

/**
 * Maps each UID that still exists to its response, or to null if the server
 * refuses it. A FETCH can omit messages without failing, as when the connection
 * has just closed, so only a search decides that a message is gone.
 */
async function fetchByUid(
  connection: ImapConnection,
  uids: number[],
  query: FetchQueryObject,
): Promise<Map<number, FetchMessageObject | null>> {
  const responses = await connection.fetchUids(uids, query);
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
    omittedUids.length > 0
      ? await connection.searchUids(omittedUids.join())
      : [];
  for (const uid of existingUids) {
    const retried =
      uids.length > 1 ? await fetchByUid(connection, [uid], query) : null;
    responsesByUid.set(uid, retried?.get(uid) ?? null);
  }
  return responsesByUid;
}

async function listSummaries(
  connection: ImapConnection,
  uids: number[],
): Promise<MessageSummary[]> {
  const responses = await fetchByUid(connection, uids, {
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
  connection: ImapConnection,
  summaries: MessageSummary[],
  maxBytes?: number,
): Promise<FetchedMessage[]> {
  const responses = await fetchByUid(
    connection,
    summaries.map(summary => summary.uid),
    { source: maxBytes ? { start: 0, maxLength: maxBytes } : true },
  );
  return summaries
    .filter(({ uid }) => responses.has(uid))
    .map(summary => ({
      ...summary,
      source: responses.get(summary.uid)?.source || null,
    }));
}

export async function openImapMailbox(
  settings: MailSourceSettings,
  password: string,
): Promise<Mailbox> {
  const connection = await connectImap(settings, password).catch(
    throwMailboxError,
  );
  const { mailbox } = connection;
  return {
    uidValidity: String(mailbox.uidValidity),
    uidNext: mailbox.uidNext,
    messageCount: mailbox.exists,
    async listUidsAfter(lastUid) {
      const uids = await connection
        .searchUids(`${lastUid + 1}:*`)
        .catch(throwMailboxError);
      // The range n:* always includes the last message, even if its UID is below n.
      return uids.filter(uid => uid > lastUid);
    },
    listSummaries: uids =>
      listSummaries(connection, uids).catch(throwMailboxError),
    fetchMessages: (summaries, maxBytes) =>
      fetchMessages(connection, summaries, maxBytes).catch(throwMailboxError),
    close: connection.close,
  };
}
