import { afterEach, expect, test } from 'vitest';
import { seedOrganisation } from '../../../dev/backend/standardOrganisation';
import { createApprovalStep } from '../../../domain/approvals/ApprovalStep';
import { setDeputyContract } from '../../../domain/approvals/contracts';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import {
  addCalendarDays,
  DAY_MS,
  getDateInTimeZone,
} from '../../../domain/common/calendar';
import { UNITS } from '../../../domain/organisation/Unit';
import type { User } from '../../../domain/organisation/User';
import { getOutcome } from '../../support/getOutcome';
import { setUpMailBackend } from './setUpMailBackend';

const {
  backend,
  users,
  units,
  sites,
  mail,
  createAssignedItem,
  createSubmittedReply,
  listEvents,
} = await setUpMailBackend();
afterEach(() => seedOrganisation(backend, { users, units, sites }));

const APPROVE = { action: 'approve' } as const;

function setDeputy(principal: User, deputy: User) {
  const startDate = getDateInTimeZone(Date.now(), 'UTC');
  return backend.call(principal, setDeputyContract, {
    deputy: {
      userId: deputy.id,
      startDate,
      endDate: addCalendarDays(startDate, 1),
    },
  });
}

function requireTwoSteps() {
  return backend.updateDocument(UNITS, units.finance.id, {
    approvalSteps: [
      createApprovalStep('manager'),
      createApprovalStep('nextManager'),
    ],
  });
}

test('steps are decided in order', async () => {
  await requireTwoSteps();
  const { replyId } = await createSubmittedReply();
  expect(
    await getOutcome(mail.moveMail(users.director, replyId, APPROVE)),
  ).toBe('mail.moveNotAllowed');
  expect(await mail.moveMail(users.manager, replyId, APPROVE)).toMatchObject({
    status: 'awaiting_approval',
  });
  expect(await mail.moveMail(users.director, replyId, APPROVE)).toMatchObject({
    status: 'dispatched',
  });
});

test('a request cannot be recalled once a step is decided', async () => {
  await requireTwoSteps();
  const { replyId } = await createSubmittedReply();
  await mail.moveMail(users.manager, replyId, APPROVE);
  expect(
    await getOutcome(
      mail.moveMail(users.processor, replyId, { action: 'recall' }),
    ),
  ).toBe('mail.moveNotAllowed');
});

test('a recalled request leaves the Approvals list', async () => {
  const { replyId } = await createSubmittedReply();
  expect(await backend.findDocument(PENDING_APPROVALS, replyId)).toMatchObject({
    approverKey: users.manager.id,
  });
  await mail.moveMail(users.processor, replyId, { action: 'recall' });
  expect(await backend.findDocument(PENDING_APPROVALS, replyId)).toBeNull();
});

test('a rejected reply is revised under its number', async () => {
  const { replyId } = await createSubmittedReply();
  const { reference } = await mail.moveMail(users.manager, replyId, {
    action: 'reject',
    comment: 'Cite the article',
  });
  expect(
    await mail.submitRevision(users.processor, replyId, {
      body: 'Granted under article 4.',
    }),
  ).toMatchObject({ reference, status: 'awaiting_approval' });
});

test('Reject needs a comment', async () => {
  const { replyId } = await createSubmittedReply();
  expect(
    await getOutcome(
      mail.moveMail(users.manager, replyId, { action: 'reject', comment: ' ' }),
    ),
  ).toBe('common.required');
});

test('an approved sign-off returns the item to in_progress', async () => {
  const mailId = await createAssignedItem();
  await mail.moveMail(users.processor, mailId, { action: 'requestApproval' });
  expect(await mail.moveMail(users.manager, mailId, APPROVE)).toMatchObject({
    status: 'in_progress',
  });
});

test.each([
  [false, 'mail.sendNotAllowed'],
  [true, 'ok'],
])(
  'with canProcessorsSend=%s, a processor sending directly gets %s',
  async (canProcessorsSend, expectedOutcome) => {
    await backend.updateDocument(UNITS, units.finance.id, {
      canProcessorsSend,
    });
    expect(
      await getOutcome(
        mail.submitNewLetter(users.processor, units.finance.id, {
          mode: 'send',
        }),
      ),
    ).toBe(expectedOutcome);
  },
);

test('a deputy decides work that was already waiting, on behalf of the approver', async () => {
  const { replyId } = await createSubmittedReply({ channel: 'paper' });
  await setDeputy(users.manager, users.legalManager);
  await mail.moveMail(users.legalManager, replyId, APPROVE);
  expect((await listEvents(replyId)).at(-1)).toMatchObject({
    type: 'approved',
    fromUserId: users.legalManager.id,
    onBehalfOfName: users.manager.displayName,
  });
});

test('a deputy cannot decide after the period', async () => {
  await setDeputy(users.manager, users.legalManager);
  const { replyId } = await createSubmittedReply();
  backend.clock.advanceTime(2 * DAY_MS);
  expect(
    await getOutcome(mail.moveMail(users.legalManager, replyId, APPROVE)),
  ).toBe('common.forbidden');
});

test('a replaced deputy cannot decide', async () => {
  await setDeputy(users.manager, users.legalManager);
  await setDeputy(users.manager, users.legalProcessor);
  const { replyId } = await createSubmittedReply();
  expect(
    await getOutcome(mail.moveMail(users.legalManager, replyId, APPROVE)),
  ).toBe('common.forbidden');
});

test('deputies do not chain', async () => {
  await setDeputy(users.manager, users.legalManager);
  await setDeputy(users.legalManager, users.legalProcessor);
  const { replyId } = await createSubmittedReply();
  expect(
    await getOutcome(mail.moveMail(users.legalProcessor, replyId, APPROVE)),
  ).toBe('common.forbidden');
});

test('a deputy cannot decide their own request', async () => {
  await setDeputy(users.manager, users.processor);
  const { replyId } = await createSubmittedReply();
  expect(
    await getOutcome(mail.moveMail(users.processor, replyId, APPROVE)),
  ).toBe('mail.moveNotAllowed');
});

test('a deputy cannot decide restricted mail', async () => {
  await setDeputy(users.manager, users.legalManager);
  const { replyId } = await createSubmittedReply(
    {},
    { confidentiality: 'restricted' },
  );
  expect(
    await getOutcome(mail.moveMail(users.legalManager, replyId, APPROVE)),
  ).toBe('common.forbidden');
});
