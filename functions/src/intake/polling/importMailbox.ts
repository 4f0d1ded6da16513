/**
 * Exactly-once import needs no lock. An entry's id is a hash of its site and the
 * message's bytes, entries are created and never overwritten or deleted, files
 * are stored before their entry, and the cursor moves only after the commit.
 */
import pLimit from 'p-limit';
import pMap, { pMapIterable } from 'p-map';
import { splitIntoChunks } from '../../../../domain/common/arrays';
import { getDateInTimeZone } from '../../../../domain/common/calendar';
import { BYTES_PER_MEGABYTE } from '../../../../domain/files/limits';
import type { MailSource } from '../../../../domain/intake/MailSource';
import { computeSha256 } from '../../files/storedFiles';
import { getDocumentRef } from '../../runtime/collections';
import type { WorkContext } from '../../runtime/Services';
import { SOURCE_STATES, type MailboxCursor } from '../sources/SourceState';
import { commitArrivals, findImportedIds } from './commitArrivals';
import type { FetchedMessage, Mailbox, MessageSummary } from './Mailbox';
import { isOversized, prepareArrival } from './prepareArrival';

const SUMMARIES_PER_REQUEST = 500;
/** 25 entries with the longest bodies stay under the 10 MiB of a Firestore commit. */
const MAX_CHUNK_MESSAGE_COUNT = 25;
const MAX_CHUNK_BYTES = 16 * BYTES_PER_MEGABYTE;
const CONCURRENT_CHUNK_COUNT = 3;
const CONCURRENT_MESSAGE_COUNT = 8;
const ENTRY_ID_LENGTH = 40;

/** A message takes several times its size in memory, so a process imports one large message at a time. */
const limitLargeMessages = pLimit(1);

interface ImportSession {
  context: WorkContext;
  source: MailSource;
  mailbox: Mailbox;
  timeZone: string;
}

function getMailboxKey({ source, mailbox }: ImportSession): string {
  const { host, username, mailboxPath } = source;
  return JSON.stringify([host, username, mailboxPath, mailbox.uidValidity]);
}

function getCursorScope(session: ImportSession): string {
  return `${getMailboxKey(session)}${session.source.startDate ?? ''}`;
}

/** Zero if the mailbox was recreated. Some servers then reuse UIDs without changing UIDVALIDITY. */
async function findLastImportedUid(
  session: ImportSession,
  cursor: MailboxCursor | null,
): Promise<number> {
  if (cursor?.scope !== getCursorScope(session)) {
    return 0;
  }
  const { uid, sizeBytes, arrivedAt } = cursor.lastMessage;
  const [current] = await session.mailbox.listSummaries([uid]);
  const isReused = current
    ? current.sizeBytes !== sizeBytes || current.arrivedAt !== arrivedAt
    : session.mailbox.uidNext <= uid;
  return isReused ? 0 : uid;
}

/** A message over MAX_CHUNK_BYTES is alone in its chunk. */
async function* listChunks(mailbox: Mailbox, uids: number[]) {
  for (const requestUids of splitIntoChunks(uids, SUMMARIES_PER_REQUEST)) {
    let chunk: MessageSummary[] = [];
    let chunkBytes = 0;
    for (const summary of await mailbox.listSummaries(requestUids)) {
      const isFull =
        chunk.length === MAX_CHUNK_MESSAGE_COUNT ||
        chunkBytes + summary.sizeBytes > MAX_CHUNK_BYTES;
      if (isFull && chunk.length > 0) {
        yield chunk;
        chunk = [];
        chunkBytes = 0;
      }
      chunk.push(summary);
      chunkBytes += summary.sizeBytes;
    }
    yield chunk;
  }
}

/** A message that couldn't be fetched whole is identified by its UID. */
function getEntryId(session: ImportSession, message: FetchedMessage): string {
  const identity =
    message.source?.length && !isOversized(message)
      ? computeSha256(message.source)
      : `${getMailboxKey(session)}/${message.uid}/${message.sizeBytes}`;
  const seed = Buffer.from(`${session.source.siteId}/${identity}`);
  return computeSha256(seed).slice(0, ENTRY_ID_LENGTH);
}

async function fetchChunk(
  { source, mailbox, timeZone }: ImportSession,
  chunk: MessageSummary[],
): Promise<FetchedMessage[]> {
  const summaries = chunk.filter(
    ({ arrivedAt }) =>
      source.startDate === null ||
      arrivedAt === null ||
      getDateInTimeZone(arrivedAt, timeZone) >= source.startDate,
  );
  // Of an oversized message, only enough is fetched to read its headers.
  const maxBytes = summaries.some(isOversized) ? BYTES_PER_MEGABYTE : undefined;
  return summaries.length > 0 ? mailbox.fetchMessages(summaries, maxBytes) : [];
}

/** Returns the number of messages that were new. */
async function importChunk(
  session: ImportSession,
  chunk: MessageSummary[],
): Promise<number> {
  const { context, source, timeZone } = session;
  const messages = await fetchChunk(session, chunk);
  const messagesById = new Map(
    messages.map(message => [getEntryId(session, message), message]),
  );
  const importedIds = await findImportedIds(context, [...messagesById.keys()]);
  const now = context.getNow();
  const arrivals = await pMap(
    [...messagesById].filter(([id]) => !importedIds.has(id)),
    ([id, message]) =>
      prepareArrival(
        context,
        {
          id,
          siteId: source.siteId,
          sourceId: source.id,
          sourceName: source.name,
          receivedAt: Math.min(message.arrivedAt ?? now, now),
        },
        message,
        { kind: source.kind, timeZone, ownAddress: context.settings.MAIL_FROM },
      ),
    { concurrency: CONCURRENT_MESSAGE_COUNT },
  );
  return commitArrivals(context, arrivals);
}

/** Imports the messages after `cursor`. After each chunk it saves the cursor and yields, so the caller can stop. */
export async function* importMailbox(
  context: WorkContext,
  source: MailSource,
  mailbox: Mailbox,
  cursor: MailboxCursor | null,
): AsyncGenerator<{ newMessageCount: number; hasMore: boolean }> {
  const { timeZone } = await context.directory.getSite(source.siteId);
  const session = { context, source, mailbox, timeZone };
  const stateRef = getDocumentRef(context.firestore, SOURCE_STATES, source.id);
  const uids = await mailbox.listUidsAfter(
    await findLastImportedUid(session, cursor),
  );
  const startedImports: Promise<number>[] = [];
  const results = pMapIterable(
    listChunks(mailbox, uids),
    async chunk => {
      const chunkImport = chunk.some(
        summary => summary.sizeBytes > MAX_CHUNK_BYTES,
      )
        ? limitLargeMessages(importChunk, session, chunk)
        : importChunk(session, chunk);
      startedImports.push(chunkImport);
      return { lastMessage: chunk.at(-1), newMessageCount: await chunkImport };
    },
    { concurrency: CONCURRENT_CHUNK_COUNT },
  );
  try {
    // Results come in mailbox order, so the cursor never passes an unfinished chunk.
    for await (const { lastMessage, newMessageCount } of results) {
      if (lastMessage) {
        await stateRef.update({
          cursor: { scope: getCursorScope(session), lastMessage },
        });
        yield { newMessageCount, hasMore: lastMessage.uid !== uids.at(-1) };
      }
    }
  } finally {
    // A function gets no processor time once it has returned.
    await Promise.allSettled(startedImports);
  }
}
