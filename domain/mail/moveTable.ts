import { getPendingStep, hasAnyDecision } from '../approvals/Approval';
import {
  isPairedReply,
  isRestricted,
  isUnsentLetter,
  OPEN_STATUSES,
  type DispatchState,
  type MailItem,
  type MailStatus,
} from './MailItem';
import type { MailAction } from './Move';

/**
 * A user's relation to an item. All imply read access, except `registrar` (the
 * clerk who registered it) and `dispatcher` (any clerk of its site), which also
 * hold for restricted mail.
 */
export type Actor =
  | 'reader'
  | 'assignee'
  | 'manager'
  | 'admin'
  | 'clerk'
  | 'approver'
  | 'registrar'
  | 'dispatcher';

export interface MoveRule {
  action: MailAction;
  from: readonly MailStatus[];
  actors: readonly Actor[];
  /** The statuses that the move can produce. Omitted when it keeps the status. */
  to?: readonly MailStatus[];
  when?: (item: MailItem) => boolean;
}

const HELD = ['assigned', 'in_progress'] as const;
const ROUTABLE = ['registered', ...HELD] as const;
const AWAITING = ['awaiting_approval'] as const;
const NOT_ARCHIVED = [...OPEN_STATUSES, 'closed'] as const;

const SUPERVISORS = ['manager', 'admin'] as const;
const HANDLERS = ['assignee', ...SUPERVISORS] as const;
const ROUTERS = ['clerk', ...SUPERVISORS] as const;
const HANDLERS_AND_CLERKS = ['clerk', ...HANDLERS] as const;

const UNSENT_STATES: DispatchState[] = ['ready', 'failed', 'unknown'];

const isRoutable = (item: MailItem) => !isPairedReply(item);
const isReceived = (item: MailItem) => item.direction !== 'out';
const acceptsReply = (item: MailItem) => isReceived(item) && !item.pairedMailId;
const awaitsDecision = (item: MailItem) =>
  getPendingStep(item.approval) !== null;
const awaitsDispatch = (item: MailItem) =>
  item.dispatch !== null && UNSENT_STATES.includes(item.dispatch.state);
const awaitsEmail = (item: MailItem) =>
  awaitsDispatch(item) && item.channel === 'email';
const awaitsPaperDispatch = (item: MailItem) =>
  awaitsDispatch(item) && item.channel !== 'email';
const hasLetterPdf = (item: MailItem) =>
  Boolean(item.dispatch?.letterAttachmentId);

/** State × action × actor → new state. The buttons and the server both read it; the first matching rule applies. */
export const MOVE_TABLE: readonly MoveRule[] = [
  {
    action: 'start',
    from: ['assigned'],
    actors: ['assignee'],
    to: ['in_progress'],
  },
  {
    action: 'annotate',
    from: ['assigned'],
    actors: ['assignee'],
    to: ['in_progress'],
  },
  { action: 'annotate', from: NOT_ARCHIVED, actors: ['reader'] },

  {
    action: 'assign',
    from: ROUTABLE,
    actors: SUPERVISORS,
    to: ['assigned'],
    when: isRoutable,
  },
  {
    action: 'forwardToPerson',
    from: ['registered'],
    actors: ROUTERS,
    to: ['assigned'],
  },
  {
    action: 'forwardToPerson',
    from: HELD,
    actors: HANDLERS,
    to: ['assigned'],
    when: isRoutable,
  },
  {
    action: 'forwardToUnit',
    from: ['registered'],
    actors: ROUTERS,
    to: ['registered'],
  },
  {
    action: 'forwardToUnit',
    from: HELD,
    actors: HANDLERS,
    to: ['registered'],
    when: isRoutable,
  },
  {
    action: 'sendBack',
    from: ['registered'],
    actors: ['manager'],
    to: ['registered', 'assigned'],
    when: item => !item.isWithRegistry,
  },
  {
    action: 'sendBack',
    from: HELD,
    actors: ['assignee'],
    to: ['registered', 'assigned'],
    when: item => isRoutable(item) && item.returnTargets.length > 0,
  },
  {
    action: 'copy',
    from: NOT_ARCHIVED,
    actors: HANDLERS_AND_CLERKS,
    when: item => !isRestricted(item),
  },

  {
    action: 'reply',
    from: HELD,
    actors: ['assignee'],
    to: AWAITING,
    when: acceptsReply,
  },
  {
    action: 'reply',
    from: ['registered'],
    actors: SUPERVISORS,
    to: AWAITING,
    when: acceptsReply,
  },
  {
    action: 'reviseLetter',
    from: HELD,
    actors: ['assignee'],
    to: AWAITING,
    when: isUnsentLetter,
  },
  {
    action: 'requestApproval',
    from: HELD,
    actors: ['assignee'],
    to: AWAITING,
    when: acceptsReply,
  },
  {
    action: 'approve',
    from: AWAITING,
    actors: ['approver'],
    to: ['awaiting_approval', 'in_progress'],
    when: awaitsDecision,
  },
  {
    action: 'reject',
    from: AWAITING,
    actors: ['approver'],
    to: ['in_progress'],
    when: awaitsDecision,
  },
  {
    action: 'recall',
    from: AWAITING,
    actors: ['assignee'],
    to: ['in_progress'],
    when: ({ approval }) => approval !== null && !hasAnyDecision(approval),
  },

  {
    action: 'sendEmail',
    from: AWAITING,
    actors: HANDLERS_AND_CLERKS,
    to: ['awaiting_approval', 'dispatched'],
    when: awaitsEmail,
  },
  {
    action: 'markSent',
    from: AWAITING,
    actors: HANDLERS_AND_CLERKS,
    to: ['dispatched'],
    when: item => item.dispatch?.state === 'unknown',
  },
  {
    action: 'attachLetterPdf',
    from: AWAITING,
    actors: HANDLERS_AND_CLERKS,
    when: item => awaitsPaperDispatch(item) && !hasLetterPdf(item),
  },
  {
    action: 'confirmDispatch',
    from: AWAITING,
    actors: ['dispatcher', 'admin'],
    to: ['dispatched'],
    when: item => awaitsPaperDispatch(item) && hasLetterPdf(item),
  },
  {
    action: 'changeChannel',
    from: AWAITING,
    actors: HANDLERS_AND_CLERKS,
    when: awaitsDispatch,
  },
  {
    action: 'cancelDispatch',
    from: AWAITING,
    actors: HANDLERS,
    to: ['in_progress'],
    when: awaitsDispatch,
  },

  {
    action: 'correct',
    from: [...ROUTABLE, 'dispatched', 'closed'],
    actors: ROUTERS,
    when: item => item.letter === null,
  },
  {
    action: 'close',
    from: ['registered'],
    actors: ROUTERS,
    to: ['closed'],
    when: isReceived,
  },
  {
    action: 'close',
    from: ['assigned'],
    actors: HANDLERS,
    to: ['closed'],
    when: isReceived,
  },
  { action: 'close', from: ['in_progress'], actors: HANDLERS, to: ['closed'] },
  {
    action: 'close',
    from: ['dispatched'],
    actors: HANDLERS_AND_CLERKS,
    to: ['closed'],
  },
  { action: 'archive', from: ['closed'], actors: ROUTERS, to: ['archived'] },
  {
    action: 'reopen',
    from: ['closed', 'archived'],
    actors: ['manager'],
    to: ['in_progress'],
  },
  {
    action: 'delete',
    from: ['registered'],
    actors: ['clerk', 'registrar'],
    when: item => item.version === 1,
  },
];
