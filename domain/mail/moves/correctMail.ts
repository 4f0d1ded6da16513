import { DomainError } from '../../common/DomainError';
import { MAX_ATTACHMENT_COUNT } from '../../files/StagedUpload';
import { assertValidDates } from '../deadlines';
import { changeMail, type MailChange } from '../MailChange';
import { isOpen, type MailDetails, type MailItem } from '../MailItem';
import type { MoveOf } from '../Move';
import { getEligibleRecipient, resolveOwnership } from '../ownership';
import type { FieldChange } from '../RoutingEvent';
import { hasRequiredCorrespondent } from '../schemas';
import type { MailChanges, MoveContext } from './MoveContext';

export function listFieldChanges(
  item: MailItem,
  details: Partial<MailDetails>,
): FieldChange[] {
  const fields = Object.keys(details) as (keyof MailDetails)[];
  return fields
    .map(field => ({
      field,
      before: item[field],
      after: details[field] ?? null,
    }))
    .filter(({ before, after }) => before !== after);
}

export function assertAttachmentCount(attachmentCount: number): void {
  if (attachmentCount > MAX_ATTACHMENT_COUNT) {
    throw new DomainError('mail.tooManyAttachments', {
      maxCount: MAX_ATTACHMENT_COUNT,
    });
  }
}

/** Another confidentiality changes who can read, so the assignee and the responsible unit are checked again. */
async function getConfidentialityFields(
  { directory, item }: MoveContext,
  corrected: MailItem,
): Promise<Partial<MailItem>> {
  if (corrected.confidentiality === item.confidentiality) {
    return {};
  }
  if (item.pairedMailId) {
    throw new DomainError('mail.confidentialityLocked');
  }
  if (item.assigneeId && isOpen(item)) {
    await getEligibleRecipient(directory, item.assigneeId, corrected);
  }
  return resolveOwnership(
    directory,
    item.ownerUnitId,
    corrected.confidentiality,
  );
}

function syncReplyDueDate(
  context: MoveContext,
  { dueDate }: MailItem,
): MailChange[] {
  const changes = listFieldChanges(context.item, { dueDate });
  if (!context.paired || changes.length === 0) {
    return [];
  }
  return [
    changeMail(
      context,
      context.paired,
      { originalDueDate: dueDate },
      { action: 'correct', changes },
    ),
  ];
}

export async function correctMail(
  context: MoveContext,
  move: MoveOf<'correct'>,
): Promise<MailChanges> {
  const { item, newAttachments, now } = context;
  const details = {
    ...move.details,
    dueDate: move.details.dueDate ?? item.dueDate,
  };
  const corrected = { ...item, ...details };
  const attachmentCount = item.attachmentCount + newAttachments.length;
  if (!hasRequiredCorrespondent(corrected)) {
    throw new DomainError('mail.correspondentRequired', {
      field: 'correspondentName',
    });
  }
  assertValidDates(details, item.timeZone, now);
  assertAttachmentCount(attachmentCount);

  const addedFiles = newAttachments.map(({ fileName }): FieldChange => ({
    field: 'attachment',
    before: null,
    after: fileName,
  }));
  const changes = [...listFieldChanges(item, details), ...addedFiles];
  if (changes.length === 0) {
    throw new DomainError('mail.nothingChanged');
  }
  const patch = {
    ...details,
    attachmentCount,
    ...(await getConfidentialityFields(context, corrected)),
  };
  return [
    changeMail(context, item, patch, {
      action: 'correct',
      comment: move.comment,
      changes,
    }),
    ...syncReplyDueDate(context, corrected),
  ];
}
