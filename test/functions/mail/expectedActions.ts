import type { MailAction } from '../../../domain/mail/Move';

/** `processor` is the assignee, and `secondProcessor` a colleague in the same unit. */
export const MATRIX_USER_NAMES = [
  'admin',
  'clerk',
  'manager',
  'processor',
  'secondProcessor',
  'employee',
  'branchClerk',
] as const;

type ActionsByUser = Partial<
  Record<(typeof MATRIX_USER_NAMES)[number], MailAction[]>
>;

const READ: MailAction[] = ['annotate'];
const SHARE: MailAction[] = [...READ, 'copy'];
const ROUTE: MailAction[] = ['forwardToPerson', 'forwardToUnit', 'close'];
const SUPERVISE: MailAction[] = [...ROUTE, 'assign', 'correct'];
const PROCESS: MailAction[] = [
  ...ROUTE,
  'sendBack',
  'reply',
  'requestApproval',
];

/** `handlerActions` go to the admin, the manager and the assignee. */
function buildHandlerRow(
  handlerActions: MailAction[],
  clerkActions: MailAction[],
): ActionsByUser {
  const actions = [...SHARE, ...handlerActions];
  return {
    admin: actions,
    manager: actions,
    processor: actions,
    clerk: [...SHARE, ...clerkActions],
    secondProcessor: READ,
  };
}

const IN_PROGRESS: ActionsByUser = {
  ...buildHandlerRow(SUPERVISE, ['correct']),
  processor: [...SHARE, ...PROCESS],
};

const ACTIONS_BY_STATE = {
  registered: {
    admin: [...SHARE, ...SUPERVISE, 'reply'],
    manager: [...SHARE, ...SUPERVISE, 'reply', 'sendBack'],
    clerk: [...SHARE, ...ROUTE, 'correct', 'delete'],
    processor: READ,
    secondProcessor: READ,
  },
  assigned: { ...IN_PROGRESS, processor: [...SHARE, ...PROCESS, 'start'] },
  restrictedAssigned: {
    admin: [...READ, ...SUPERVISE],
    manager: [...READ, ...SUPERVISE],
    processor: [...READ, ...PROCESS, 'start'],
  },
  inProgress: IN_PROGRESS,
  replyAwaitingDecision: {
    ...buildHandlerRow([], []),
    manager: [...SHARE, 'approve', 'reject'],
    processor: [...SHARE, 'recall'],
  },
  originalAwaitingReply: buildHandlerRow([], []),
  emailUnknown: buildHandlerRow(
    ['sendEmail', 'markSent', 'changeChannel', 'cancelDispatch'],
    ['sendEmail', 'markSent', 'changeChannel'],
  ),
  paperApproved: buildHandlerRow(
    ['attachLetterPdf', 'changeChannel', 'cancelDispatch'],
    ['attachLetterPdf', 'changeChannel'],
  ),
  paperPrinted: {
    ...buildHandlerRow(
      ['changeChannel', 'cancelDispatch'],
      ['confirmDispatch', 'changeChannel'],
    ),
    admin: [...SHARE, 'confirmDispatch', 'changeChannel', 'cancelDispatch'],
  },
  dispatched: buildHandlerRow(['close'], ['close']),
  closed: {
    ...buildHandlerRow(['correct', 'archive'], ['correct', 'archive']),
    manager: [...SHARE, 'correct', 'archive', 'reopen'],
    processor: SHARE,
  },
  archived: { manager: ['reopen'] },
} satisfies Record<string, ActionsByUser>;

export type MatrixState = keyof typeof ACTIONS_BY_STATE;

/** Written apart from the move table, so that a change of the table fails the test. An omitted user has no action. */
export const EXPECTED_ACTIONS: Record<MatrixState, ActionsByUser> =
  ACTIONS_BY_STATE;
