import { toErrorDetails } from '../../../../domain/common/DomainError';
import type { SourceCheck } from '../../../../domain/intake/contracts';
import {
  MAIL_SOURCES,
  type MailSource,
} from '../../../../domain/intake/MailSource';
import { getDocumentRef } from '../../runtime/collections';
import { logFailure } from '../../runtime/logFailure';
import type { WorkContext } from '../../runtime/Services';
import { decryptPassword, SOURCE_STATES } from '../sources/SourceState';
import { importMailbox } from './importMailbox';
import { openImapMailbox } from './openImapMailbox';

async function* importSource(context: WorkContext, source: MailSource) {
  const state = await context.reader.get(SOURCE_STATES, source.id);
  const mailbox = await openImapMailbox(
    source,
    decryptPassword(context.settings, source.id, state),
  );
  try {
    yield* importMailbox(context, source, mailbox, state.cursor);
  } finally {
    await mailbox.close();
  }
}

async function recordCheck(
  { firestore, getNow }: WorkContext,
  { sourceId, error }: SourceCheck,
): Promise<void> {
  const now = getNow();
  const fields: Partial<MailSource> = {
    lastCheckedAt: now,
    lastError: error,
    ...(error ? {} : { lastSuccessAt: now }),
  };
  await getDocumentRef(firestore, MAIL_SOURCES, sourceId)
    .update(fields)
    .catch(cause =>
      logFailure(`Check not recorded: sourceId=${sourceId}`, cause),
    );
}

/** Imports new mail until none is left or `deadline` passes, and records the outcome on the source. Never throws. */
export async function pollSource(
  context: WorkContext,
  source: MailSource,
  deadline: number,
): Promise<SourceCheck> {
  const check: SourceCheck = {
    sourceId: source.id,
    sourceName: source.name,
    newMessageCount: 0,
    hasMore: false,
    error: null,
  };
  if (context.getNow() >= deadline) {
    return { ...check, hasMore: true };
  }
  try {
    for await (const progress of importSource(context, source)) {
      check.newMessageCount += progress.newMessageCount;
      if (context.getNow() >= deadline) {
        check.hasMore = progress.hasMore;
        break;
      }
    }
  } catch (error) {
    logFailure(`Mailbox check failed: sourceId=${source.id}`, error);
    check.error = toErrorDetails(error);
  }
  await recordCheck(context, check);
  return check;
}
