import {
  changeMail,
  type ChangeOrigin,
  type EventDraft,
  type MailChange,
} from '../MailChange';
import { isPairedReply, type MailItem, type MailStatus } from '../MailItem';
import { addParticipants } from '../ownership';
import type { MailChanges, MailPair } from './MoveContext';

function getRelatedFields(related: MailItem) {
  return { relatedMailId: related.id, relatedReference: related.reference };
}

function getOriginalStatus(reply: MailItem): MailStatus {
  return reply.status === 'dispatched' && reply.letter?.isInterim
    ? 'in_progress'
    : reply.status;
}

/** Brings an original into the state of its paired `reply`. */
export function syncOriginal(
  origin: ChangeOrigin,
  original: MailItem,
  reply: MailItem,
  draft: EventDraft,
): MailChange {
  const patch: Partial<MailItem> = {
    status: getOriginalStatus(reply),
    approverKey: reply.approverKey,
    assigneeId: reply.assigneeId,
    assigneeName: reply.assigneeName,
    isWithRegistry: false,
    participantIds: addParticipants(original, reply.participantIds),
    pairedMailId: reply.pairedMailId ? reply.id : null,
  };
  return changeMail(origin, original, patch, {
    ...draft,
    ...getRelatedFields(reply),
  });
}

/** Changes an item and, if it is a paired reply, its original with it. */
export function changeWithOriginal(
  context: ChangeOrigin & MailPair,
  patch: Partial<MailItem>,
  draft: EventDraft,
): MailChanges {
  const change = changeMail(context, context.item, patch, draft);
  return context.paired
    ? [change, syncOriginal(context, context.paired, change.after, draft)]
    : [change];
}

/** Changes an item and ends its pairing. An unsent reply is closed, so that it isn't left without its original. */
export function changeAndUnpair(
  context: ChangeOrigin & MailPair,
  patch: Partial<MailItem>,
  draft: EventDraft,
): MailChanges {
  const { item, paired, now } = context;
  const change = changeMail(
    context,
    item,
    { ...patch, pairedMailId: null },
    draft,
  );
  if (!paired) {
    return [change];
  }
  const pairedChange = isPairedReply(paired)
    ? changeMail(
        context,
        paired,
        { pairedMailId: null, status: 'closed', closedAt: now },
        { action: 'abandonReply', ...getRelatedFields(item) },
      )
    : changeMail(
        context,
        paired,
        { pairedMailId: null },
        { action: 'unlinkReply', ...getRelatedFields(item) },
      );
  return [change, pairedChange];
}
