import type { Approval } from '../approvals/Approval';
import { isPresent } from '../common/arrays';
import { getDateInTimeZone } from '../common/calendar';
import { DomainError } from '../common/DomainError';
import {
  getReferenceSeries,
  type IssuedReference,
  type ReferenceSeries,
} from '../common/reference';
import { canReceiveMail } from './access';
import { createUnsavedItem } from './createUnsavedItem';
import { getDefaultDueDate } from './deadlines';
import { changeMail, type EventDraft } from './MailChange';
import type { EmailThread, MailItem } from './MailItem';
import {
  getPendingApprovalFields,
  getToApproverFields,
  startMailApproval,
} from './moves/approvalMoves';
import { createReadyDispatch } from './moves/dispatchMoves';
import type {
  CommandContext,
  MailChanges,
  MailPair,
} from './moves/MoveContext';
import { changeWithOriginal, syncOriginal } from './moves/pairing';
import { getAssigneeFields, resolveActiveOwnership } from './ownership';
import { canSendWithoutApproval, canWriteForUnit } from './permissions';
import type { LetterContent } from './schemas';

export interface LetterSubmission {
  content: LetterContent;
  mode: 'approval' | 'send';
  attachmentCount: number;
}

export interface NewLetterTarget {
  mailId: string;
  ownerUnitId: string;
  original: MailItem | null;
}

interface PreparedLetter {
  series: ReferenceSeries;
  buildChanges(issued: IssuedReference): MailChanges;
}

type LetterScope = Pick<MailItem, 'ownerUnitId' | 'siteId' | 'confidentiality'>;

/** Returns null when the caller sends without approval. */
async function resolveApproval(
  context: CommandContext,
  scope: LetterScope,
  mode: LetterSubmission['mode'],
): Promise<Approval | null> {
  if (mode === 'approval') {
    return startMailApproval(context, scope);
  }
  if (
    !canSendWithoutApproval(
      context.caller,
      await context.directory.getUnit(scope.ownerUnitId),
    )
  ) {
    throw new DomainError('mail.sendNotAllowed');
  }
  return null;
}

async function buildContentFields(
  { caller, directory, now }: CommandContext,
  scope: LetterScope,
  submission: LetterSubmission,
) {
  const [site, unit] = await Promise.all([
    directory.getSite(scope.siteId),
    directory.getUnit(scope.ownerUnitId),
  ]);
  const { language, isInterim, ...details } = submission.content;
  return {
    ...details,
    confidentiality: scope.confidentiality,
    attachmentCount: submission.attachmentCount,
    letterDate: getDateInTimeZone(now, site.timeZone),
    letter: {
      language,
      isInterim,
      letterhead: site.letterhead,
      signatoryName: caller.displayName,
      signatoryUnitName: unit.name,
    },
  };
}

function getSubmittedFields(
  letter: MailItem,
  approval: Approval | null,
  now: number,
): Partial<MailItem> {
  return approval
    ? getPendingApprovalFields(letter, approval)
    : { status: 'awaiting_approval', dispatch: createReadyDispatch(now) };
}

function getSubmittedEvent(approval: Approval | null): EventDraft {
  return approval
    ? { action: 'submitLetter', ...getToApproverFields(approval) }
    : { action: 'sendWithoutApproval' };
}

/** The thread of a message that answers `original`. */
export function getReplyThread(original: MailItem | null): EmailThread {
  const thread = original?.emailThread;
  return {
    messageId: null,
    references: thread
      ? [...thread.references, thread.messageId].filter(isPresent)
      : [],
  };
}

/** Runs every check of a reply or standalone letter, so that `buildChanges` can't fail once a number is drawn. */
export async function prepareNewLetter(
  context: CommandContext,
  target: NewLetterTarget,
  submission: LetterSubmission,
): Promise<PreparedLetter> {
  const { caller, directory, now } = context;
  const { original } = target;
  const confidentiality =
    original?.confidentiality ?? submission.content.confidentiality;
  const [unit, settings] = await Promise.all([
    directory.getUnit(target.ownerUnitId),
    directory.getSettings(),
  ]);
  const scope = { ownerUnitId: unit.id, siteId: unit.siteId, confidentiality };
  if (
    !canReceiveMail(caller, scope) ||
    (!original && !canWriteForUnit(caller, unit))
  ) {
    throw new DomainError('common.forbidden');
  }
  const [site, ownership, approval, contentFields] = await Promise.all([
    directory.getSite(unit.siteId),
    resolveActiveOwnership(directory, unit.id, confidentiality),
    resolveApproval(context, scope, submission.mode),
    buildContentFields(context, scope, submission),
  ]);

  function buildChanges(issued: IssuedReference): MailChanges {
    const letter = createUnsavedItem(context, {
      id: target.mailId,
      direction: 'out',
      ...issued,
      ...ownership,
      ...contentFields,
      ...getAssigneeFields(caller),
      participantIds: [caller.id],
      receivedAt: now,
      originalDueDate: original?.dueDate ?? null,
      dueDate: original
        ? null
        : getDefaultDueDate(
            { receivedAt: now, priority: contentFields.priority },
            site,
            settings,
          ),
      linkedMailId: original?.id ?? null,
      linkedReference: original?.reference ?? null,
      pairedMailId: original?.id ?? null,
      emailThread: getReplyThread(original),
    });
    const submitted = getSubmittedEvent(approval);
    const change = changeMail(
      context,
      letter,
      getSubmittedFields(letter, approval, now),
      { action: 'register' },
      submitted,
    );
    return original
      ? [change, syncOriginal(context, original, change.after, submitted)]
      : [change];
  }
  return { series: getReferenceSeries('out', site, now), buildChanges };
}

/** Resubmits a rejected or recalled letter under its existing reference. */
export async function reviseLetter(
  context: CommandContext & MailPair,
  submission: LetterSubmission,
): Promise<MailChanges> {
  const { item, now } = context;
  const [approval, contentFields] = await Promise.all([
    resolveApproval(context, item, submission.mode),
    buildContentFields(context, item, submission),
  ]);
  return changeWithOriginal(
    context,
    { ...contentFields, ...getSubmittedFields(item, approval, now) },
    getSubmittedEvent(approval),
  );
}
