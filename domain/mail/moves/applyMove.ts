import { changeMail } from '../MailChange';
import type { Move } from '../Move';
import type { MoveRule } from '../moveTable';
import { decideMail, requestSignOff, withdrawApproval } from './approvalMoves';
import { correctMail } from './correctMail';
import {
  attachLetterPdf,
  changeChannel,
  confirmDispatch,
  markSent,
} from './dispatchMoves';
import { archiveMail, closeMail, reopenMail } from './lifecycleMoves';
import type { MailChanges, MoveContext } from './MoveContext';
import {
  copyToPerson,
  forwardToUnit,
  routeToPerson,
  sendBack,
} from './routingMoves';

/** Computes the changes of `move`. `rule` is the result of `authorizeMove` for it. */
export async function applyMove(
  context: MoveContext,
  move: Move,
  rule: MoveRule,
): Promise<MailChanges> {
  switch (move.action) {
    case 'start':
    case 'annotate': {
      const status = rule.to?.[0] ?? context.item.status;
      return [
        changeMail(
          context,
          context.item,
          { status },
          { action: move.action, comment: move.comment },
        ),
      ];
    }
    case 'assign':
    case 'forwardToPerson':
      return routeToPerson(context, move);
    case 'forwardToUnit':
      return forwardToUnit(context, move);
    case 'sendBack':
      return sendBack(context, move);
    case 'copy':
      return copyToPerson(context, move);
    case 'requestApproval':
      return requestSignOff(context, move);
    case 'approve':
    case 'reject':
      return decideMail(context, move);
    case 'recall':
    case 'cancelDispatch':
      return withdrawApproval(context, move);
    case 'attachLetterPdf':
      return attachLetterPdf(context);
    case 'confirmDispatch':
      return confirmDispatch(context, move);
    case 'markSent':
      return markSent(context, move);
    case 'changeChannel':
      return changeChannel(context, move);
    case 'correct':
      return correctMail(context, move);
    case 'close':
      return closeMail(context, move.comment);
    case 'archive':
      return archiveMail(context, move.comment);
    case 'reopen':
      return reopenMail(context, move);
  }
}
