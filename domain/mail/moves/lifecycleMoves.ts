import { getDateInTimeZone } from '../../common/calendar';
import { DomainError } from '../../common/DomainError';
import { resolveCurrentUnitId } from '../../organisation/Directory';
import { changeMail, type ChangeOrigin } from '../MailChange';
import type { MailItem } from '../MailItem';
import type { MoveOf } from '../Move';
import {
  addParticipants,
  addRouter,
  getAssigneeFields,
  getEligibleRecipient,
  resolveOwnership,
} from '../ownership';
import type { MailChanges, MailPair, MoveContext } from './MoveContext';
import { changeAndUnpair } from './pairing';
import { getToUserFields } from './routingMoves';

export function closeMail(
  context: ChangeOrigin & MailPair,
  comment: string | null,
): MailChanges {
  return changeAndUnpair(
    context,
    { status: 'closed', closedAt: context.now, isWithRegistry: false },
    { action: 'close', comment },
  );
}

export function archiveMail(
  context: ChangeOrigin & MailPair,
  comment: string | null,
): MailChanges {
  return [
    changeMail(
      context,
      context.item,
      { status: 'archived' },
      { action: 'archive', comment },
    ),
  ];
}

export async function reopenMail(
  context: MoveContext,
  move: MoveOf<'reopen'>,
): Promise<MailChanges> {
  const { caller, directory, item, now } = context;
  if (move.dueDate < getDateInTimeZone(now, item.timeZone)) {
    throw new DomainError('mail.dueInPast', { field: 'dueDate' });
  }
  const ownership = await resolveOwnership(
    directory,
    await resolveCurrentUnitId(directory, item.ownerUnitId),
    item.confidentiality,
  );
  const assignee = await getEligibleRecipient(directory, move.userId, {
    ...item,
    ...ownership,
  });
  const patch: Partial<MailItem> = {
    status: 'in_progress',
    closedAt: null,
    dueDate: move.dueDate,
    ...ownership,
    ...getAssigneeFields(assignee),
    routedBy: addRouter(item, caller),
    participantIds: addParticipants(item, [caller.id, assignee.id]),
    returnTargets: [
      { kind: 'unit', unitId: ownership.ownerUnitId, userId: caller.id },
    ],
  };
  return [
    changeMail(context, item, patch, {
      action: 'reopen',
      comment: move.comment,
      ...getToUserFields(assignee),
    }),
  ];
}
