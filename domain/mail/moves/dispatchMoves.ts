import { getDateInTimeZone } from '../../common/calendar';
import { DomainError } from '../../common/DomainError';
import { changeMail, type ChangeOrigin } from '../MailChange';
import type { Dispatch, MailItem } from '../MailItem';
import type { MoveOf } from '../Move';
import { listFieldChanges } from './correctMail';
import type { MailChanges, MailPair, MoveContext } from './MoveContext';
import { changeWithOriginal } from './pairing';

/** `unknown` means that the message may or may not have been delivered. */
export type SendOutcome =
  | { state: 'sent' }
  | { state: 'failed' | 'unknown'; providerMessage: string | null };

export function createReadyDispatch(now: number): Dispatch {
  return {
    state: 'ready',
    stateChangedAt: now,
    providerMessage: null,
    letterAttachmentId: null,
    sentDate: null,
    trackingNumber: null,
    bouncedAt: null,
  };
}

export function updateDispatch(
  item: MailItem,
  now: number,
  patch: Partial<Dispatch>,
): Dispatch {
  return {
    ...(item.dispatch ?? createReadyDispatch(now)),
    ...patch,
    stateChangedAt: now,
  };
}

function markDispatched(
  context: ChangeOrigin & MailPair,
  comment: string | null,
  details: Partial<Dispatch> = {},
): MailChanges {
  const { item, now } = context;
  const sentDate = getDateInTimeZone(now, item.timeZone);
  const dispatch = updateDispatch(item, now, {
    state: 'sent',
    providerMessage: null,
    sentDate,
    ...details,
  });
  return changeWithOriginal(
    context,
    { status: 'dispatched', dispatch, pairedMailId: null },
    { action: 'dispatch', comment },
  );
}

export function recordSendOutcome(
  context: ChangeOrigin & MailPair,
  outcome: SendOutcome,
): MailChanges {
  if (outcome.state === 'sent') {
    return markDispatched(context, null);
  }
  const dispatch = updateDispatch(context.item, context.now, outcome);
  const action = outcome.state === 'failed' ? 'sendFailed' : 'sendUnknown';
  return [
    changeMail(
      context,
      context.item,
      { dispatch },
      { action, comment: outcome.providerMessage },
    ),
  ];
}

export function markSent(
  context: MoveContext,
  move: MoveOf<'markSent'>,
): MailChanges {
  return markDispatched(context, move.comment);
}

export function confirmDispatch(
  context: MoveContext,
  move: MoveOf<'confirmDispatch'>,
): MailChanges {
  if (move.sentDate > getDateInTimeZone(context.now, context.item.timeZone)) {
    throw new DomainError('mail.dateInFuture', { field: 'sentDate' });
  }
  return markDispatched(context, move.comment, {
    sentDate: move.sentDate,
    trackingNumber: move.trackingNumber,
  });
}

export function attachLetterPdf(context: MoveContext): MailChanges {
  const [pdf] = context.newAttachments;
  if (pdf?.mime !== 'application/pdf') {
    throw new DomainError('mail.letterPdfRequired');
  }
  const dispatch = updateDispatch(context.item, context.now, {
    letterAttachmentId: pdf.id,
  });
  return [
    changeMail(
      context,
      context.item,
      { dispatch },
      { action: 'attachLetterPdf' },
    ),
  ];
}

/** Keeps the approval. The e-mail address is part of what was approved, so it can't change. */
export function changeChannel(
  context: MoveContext,
  move: MoveOf<'changeChannel'>,
): MailChanges {
  const { item, now } = context;
  if (move.channel === 'email' && !item.correspondentEmail) {
    throw new DomainError('mail.emailRequired');
  }
  const details = {
    channel: move.channel,
    correspondentAddress:
      move.correspondentAddress ?? item.correspondentAddress,
    correspondentFax: move.correspondentFax ?? item.correspondentFax,
  };
  const changes = listFieldChanges(item, details);
  if (changes.length === 0) {
    throw new DomainError('mail.nothingChanged');
  }
  return [
    changeMail(
      context,
      item,
      { ...details, dispatch: createReadyDispatch(now) },
      { action: 'changeChannel', comment: move.comment, changes },
    ),
  ];
}
