import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildLetterContent } from '../../../dev/backend/createMailClient';
import { stageUpload } from '../../../dev/backend/stageUpload';
import type { SmtpBehavior } from '../../../dev/servers/SmtpCatcher';
import { removeDuplicates } from '../../../domain/common/arrays';
import type { MailItem } from '../../../domain/mail/MailItem';
import type { MailAction, MoveInput } from '../../../domain/mail/Move';
import { MOVE_TABLE } from '../../../domain/mail/moveTable';
import type { User } from '../../../domain/organisation/User';
import { deleteMail } from '../../../functions/src/mail/deleteMail';
import { loadMailPair } from '../../../functions/src/mail/mailStore';
import { moveMail } from '../../../functions/src/mail/moveMail';
import { sendMail } from '../../../functions/src/mail/sendMail';
import { stageMailChanges } from '../../../functions/src/mail/stageMailChanges';
import { submitLetter } from '../../../functions/src/mail/submitLetter';
import { createWorkContext } from '../../../functions/src/runtime/Services';
import { getOutcome } from '../../support/getOutcome';
import {
  EXPECTED_ACTIONS,
  MATRIX_USER_NAMES,
  type MatrixState,
} from './expectedActions';
import { createPdfFile, setUpMailBackend } from './setUpMailBackend';

const {
  backend,
  users,
  units,
  mail,
  createRegisteredItem,
  createAssignedItem,
  createSubmittedReply,
} = await setUpMailBackend();

const ACTIONS = removeDuplicates(MOVE_TABLE.map(rule => rule.action)).sort();
const REFUSAL_CODES = ['common.forbidden', 'mail.moveNotAllowed'];
const pdfFile = await createPdfFile();

async function applyMoves(
  mailId: string,
  user: User,
  ...moves: MoveInput[]
): Promise<string> {
  for (const move of moves) {
    await mail.moveMail(user, mailId, move);
  }
  return mailId;
}

async function createApprovedReply(
  channel: 'paper' | 'email',
  behavior: SmtpBehavior = 'accept',
): Promise<string> {
  const { replyId } = await createSubmittedReply({ channel });
  backend.smtp.behavior = behavior;
  await applyMoves(replyId, users.manager, { action: 'approve' });
  backend.smtp.reset();
  return replyId;
}

const STATE_BUILDERS: Record<MatrixState, () => Promise<string>> = {
  registered: () => createRegisteredItem(),
  assigned: () => createAssignedItem(),
  restrictedAssigned: () =>
    createAssignedItem({ confidentiality: 'restricted' }),
  inProgress: async () =>
    applyMoves(await createAssignedItem(), users.processor, {
      action: 'start',
    }),
  replyAwaitingDecision: async () => (await createSubmittedReply()).replyId,
  originalAwaitingReply: async () => (await createSubmittedReply()).originalId,
  emailUnknown: () => createApprovedReply('email', 'dropAfterData'),
  paperApproved: () => createApprovedReply('paper'),
  paperPrinted: async () =>
    applyMoves(await createApprovedReply('paper'), users.clerk, {
      action: 'attachLetterPdf',
      upload: await stageUpload(backend, users.clerk, pdfFile),
    }),
  dispatched: () => createApprovedReply('email'),
  closed: async () =>
    applyMoves(await createAssignedItem(), users.manager, { action: 'close' }),
  archived: async () =>
    applyMoves(
      await createAssignedItem(),
      users.manager,
      { action: 'close' },
      { action: 'archive' },
    ),
};

/** Stores a copy of the item, and of its paired item, so that an allowed move doesn't affect the next case. */
async function cloneItem(mailId: string): Promise<MailItem> {
  const context = createWorkContext(backend.services);
  const { item, paired } = await loadMailPair(context, mailId);
  const suffix = randomUUID();
  const buildClone = (source: MailItem): MailItem => ({
    ...source,
    id: source.id + suffix,
    searchEntryId: source.searchEntryId + suffix,
    pairedMailId: source.pairedMailId && source.pairedMailId + suffix,
  });
  const batch = context.firestore.batch();
  stageMailChanges(
    context,
    batch,
    (paired ? [item, paired] : [item]).map(source => ({
      before: null,
      after: buildClone(source),
      events: [],
    })),
  );
  await batch.commit();
  return buildClone(item);
}

async function callAction(
  user: User,
  item: MailItem,
  action: MailAction,
): Promise<unknown> {
  const command = {
    commandId: randomUUID(),
    mailId: item.id,
    version: item.version,
  };
  if (action === 'delete' || action === 'sendEmail') {
    return (action === 'delete' ? deleteMail : sendMail).handle(
      backend.services,
      user.id,
      command,
    );
  }
  if (action === 'reply' || action === 'reviseLetter') {
    const target = {
      ...command,
      kind: action === 'reply' ? 'reply' : 'revision',
    };
    return submitLetter.handle(backend.services, user.id, {
      ...command,
      target,
      content: buildLetterContent(),
      mode: 'approval',
    });
  }
  // Each move's schema keeps the parameters that it needs.
  const move = {
    action,
    comment: 'Reason',
    userId: users.legalManager.id,
    unitId: units.legal.id,
    details: { ...item, subject: 'Corrected subject' },
    dueDate: '2199-01-01',
    sentDate: '2026-01-05',
    channel: 'fax',
    upload:
      action === 'attachLetterPdf'
        ? await stageUpload(backend, user, pdfFile)
        : null,
  };
  return moveMail.handle(backend.services, user.id, { ...command, move });
}

async function listAcceptedActions(
  user: User,
  item: MailItem,
  expectedActions: MailAction[],
): Promise<MailAction[]> {
  const outcomes = await Promise.all(
    ACTIONS.map(async action =>
      getOutcome(
        callAction(
          user,
          expectedActions.includes(action) ? await cloneItem(item.id) : item,
          action,
        ),
      ),
    ),
  );
  expect(
    outcomes.filter(
      outcome => outcome !== 'ok' && !REFUSAL_CODES.includes(outcome),
    ),
  ).toEqual([]);
  return ACTIONS.filter((_, index) => outcomes[index] === 'ok');
}

test.each(Object.keys(STATE_BUILDERS) as MatrixState[])(
  'in state %s, each role can make exactly its expected moves',
  async state => {
    const item = await mail.getItem(await STATE_BUILDERS[state]());
    for (const userName of MATRIX_USER_NAMES) {
      const expectedActions = [
        ...(EXPECTED_ACTIONS[state][userName] ?? []),
      ].sort();
      const acceptedActions = await listAcceptedActions(
        users[userName],
        item,
        expectedActions,
      );
      expect({ [userName]: acceptedActions }).toEqual({
        [userName]: expectedActions,
      });
    }
  },
);
