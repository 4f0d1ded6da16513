import { removeDuplicates } from '../../common/arrays';
import { DomainError } from '../../common/DomainError';
import { resolveCurrentUnitId } from '../../organisation/Directory';
import type { User } from '../../organisation/User';
import { canReceiveMail } from '../access';
import { changeMail, type EventDraft, type MailChange } from '../MailChange';
import type { MailItem, MailOwnership, ReturnTarget } from '../MailItem';
import type { MoveOf } from '../Move';
import {
  addParticipants,
  addRouter,
  getAssigneeFields,
  getEligibleRecipient,
  resolveActiveOwnership,
  resolveOwnership,
} from '../ownership';
import { getActorFlags, managesAnyUnit } from '../permissions';
import type { MailChanges, MoveContext } from './MoveContext';
import { changeAndUnpair } from './pairing';

const MAX_RETURN_TARGET_COUNT = 50;

export function getToUserFields(
  user: User,
): Pick<EventDraft, 'toUserId' | 'toUserName'> {
  return { toUserId: user.id, toUserName: user.displayName };
}

export function getToUnitFields(
  ownership: MailOwnership,
): Pick<EventDraft, 'toUnitId' | 'toUnitName'> {
  return {
    toUnitId: ownership.ownerUnitId,
    toUnitName: ownership.ownerUnitName,
  };
}

function getReturnKind({
  caller,
  item,
  now,
}: MoveContext): ReturnTarget['kind'] {
  const actor = getActorFlags(caller, item, now);
  if (
    !actor.assignee &&
    item.responsibleUnitId &&
    managesAnyUnit(caller, [item.responsibleUnitId])
  ) {
    return 'unit';
  }
  return actor.assignee || actor.manager || actor.admin ? 'user' : 'registry';
}

function getRouterFields(context: MoveContext, recipientIds: string[]) {
  const { caller, item } = context;
  const returnTarget = {
    kind: getReturnKind(context),
    unitId: item.ownerUnitId,
    userId: caller.id,
  };
  return {
    returnTargets: [...item.returnTargets, returnTarget].slice(
      -MAX_RETURN_TARGET_COUNT,
    ),
    routedBy: addRouter(item, caller),
    participantIds: addParticipants(item, [caller.id, ...recipientIds]),
  };
}

export async function routeToPerson(
  context: MoveContext,
  move: MoveOf<'assign' | 'forwardToPerson'>,
): Promise<MailChanges> {
  const recipient = await getEligibleRecipient(
    context.directory,
    move.userId,
    context.item,
  );
  if (recipient.id === context.item.assigneeId) {
    throw new DomainError('mail.alreadyAssigned', {
      name: recipient.displayName,
    });
  }
  return changeAndUnpair(
    context,
    {
      status: 'assigned',
      ...getAssigneeFields(recipient),
      ...getRouterFields(context, [recipient.id]),
    },
    {
      action: move.action,
      comment: move.comment,
      ...getToUserFields(recipient),
    },
  );
}

export async function forwardToUnit(
  context: MoveContext,
  move: MoveOf<'forwardToUnit'>,
): Promise<MailChanges> {
  const ownership = await resolveActiveOwnership(
    context.directory,
    move.unitId,
    context.item.confidentiality,
  );
  return changeAndUnpair(
    context,
    {
      status: 'registered',
      ...ownership,
      ...getAssigneeFields(null),
      ...getRouterFields(context, []),
    },
    {
      action: 'forwardToUnit',
      comment: move.comment,
      ...getToUnitFields(ownership),
    },
  );
}

/** Returns the item to its last router. If that person or unit is gone, it stays in the nearest queue that isn't. */
export async function sendBack(
  context: MoveContext,
  move: MoveOf<'sendBack'>,
): Promise<MailChanges> {
  const { directory, item } = context;
  const target = item.returnTargets.at(-1);
  const [targetUnit, targetUser] = await Promise.all([
    resolveCurrentUnitId(directory, target?.unitId ?? item.ownerUnitId).then(
      directory.getUnit,
    ),
    target?.kind === 'user' ? directory.getUser(target.userId) : null,
  ]);
  const ownership = await resolveOwnership(
    directory,
    targetUnit.active ? targetUnit.id : item.ownerUnitId,
    item.confidentiality,
  );
  const assignee =
    targetUser && canReceiveMail(targetUser, { ...item, ...ownership })
      ? targetUser
      : null;
  const isWithRegistry =
    !assignee && (!target || target.kind === 'registry' || !targetUnit.active);
  const unitFields = isWithRegistry ? {} : getToUnitFields(ownership);
  return changeAndUnpair(
    context,
    {
      status: assignee ? 'assigned' : 'registered',
      ...ownership,
      ...getAssigneeFields(assignee),
      isWithRegistry,
      returnTargets: item.returnTargets.slice(0, -1),
    },
    {
      action: 'sendBack',
      comment: move.comment,
      ...(assignee ? getToUserFields(assignee) : unitFields),
    },
  );
}

export async function copyToPerson(
  context: MoveContext,
  move: MoveOf<'copy'>,
): Promise<MailChanges> {
  const { directory, item } = context;
  const recipient = await getEligibleRecipient(directory, move.userId, item);
  return [
    changeMail(
      context,
      item,
      {
        participantIds: addParticipants(item, [recipient.id]),
        pendingCopyUserIds: removeDuplicates([
          ...item.pendingCopyUserIds,
          recipient.id,
        ]),
      },
      { action: 'copy', comment: move.comment, ...getToUserFields(recipient) },
    ),
  ];
}

/** Keeps `version` and records no event, so it can't conflict with another user's move. */
export function removePendingCopy(
  item: MailItem,
  userId: string,
): MailChange[] {
  if (!item.pendingCopyUserIds.includes(userId)) {
    return [];
  }
  const pendingCopyUserIds = item.pendingCopyUserIds.filter(
    id => id !== userId,
  );
  return [{ before: item, after: { ...item, pendingCopyUserIds }, events: [] }];
}
