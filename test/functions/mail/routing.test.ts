import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  moveMailContract,
  moveManyMailContract,
} from '../../../domain/mail/contracts';
import { getOutcome } from '../../support/getOutcome';
import { createPdfFile, setUpMailBackend } from './setUpMailBackend';

const {
  backend,
  users,
  units,
  sites,
  mail,
  createRegisteredItem,
  createAssignedItem,
  createSubmittedReply,
  listEvents,
  getSummary,
} = await setUpMailBackend();

const SEND_BACK = { action: 'sendBack', comment: 'Not ours' } as const;
const ANNOTATE = { action: 'annotate', comment: 'Noted' } as const;

test('an item waits for its manager, then for its assignee', async () => {
  const mailId = await createRegisteredItem();
  expect((await getSummary(mailId)).waitingFor).toEqual([units.finance.id]);
  await mail.moveMail(users.manager, mailId, {
    action: 'assign',
    userId: users.processor.id,
  });
  expect((await getSummary(mailId)).waitingFor).toEqual([users.processor.id]);
});

test.each(['employee', 'inactiveProcessor', 'branchProcessor'] as const)(
  'mail cannot be assigned to %s',
  async name => {
    const assignment = mail.moveMail(
      users.manager,
      await createRegisteredItem(),
      { action: 'assign', userId: users[name].id },
    );
    expect(await getOutcome(assignment)).toBe('mail.recipientNotEligible');
  },
);

test('forwarding to another site keeps the reference and the first register', async () => {
  const mailId = await createAssignedItem();
  await mail.moveMail(users.processor, mailId, {
    action: 'forwardToUnit',
    unitId: units.branch.id,
  });
  expect(await mail.getItem(mailId)).toMatchObject({
    status: 'registered',
    assigneeId: null,
    siteId: sites.branch.id,
    registerSiteId: sites.hq.id,
    reference: expect.stringContaining('HQ1'),
  });
});

test('Send back retraces the route to the registry', async () => {
  const mailId = await createAssignedItem();
  await mail.moveMail(users.processor, mailId, {
    action: 'forwardToUnit',
    unitId: units.legal.id,
  });
  const waitingKeys = [];
  for (const user of [users.legalManager, users.processor, users.manager]) {
    await mail.moveMail(user, mailId, SEND_BACK);
    waitingKeys.push(...(await getSummary(mailId)).waitingFor);
  }
  expect(waitingKeys).toEqual([
    users.processor.id,
    units.finance.id,
    'registry',
  ]);
});

test('a copy lets its recipient annotate, and keeps the state', async () => {
  const mailId = await createAssignedItem();
  await mail.moveMail(users.manager, mailId, {
    action: 'copy',
    userId: users.legalProcessor.id,
  });
  expect(
    await mail.moveMail(users.legalProcessor, mailId, ANNOTATE),
  ).toMatchObject({ status: 'assigned' });
});

test('of two annotations on one version, one gets a conflict', async () => {
  const input = {
    ...(await mail.getTarget(await createAssignedItem())),
    move: ANNOTATE,
  };
  const outcomes = await Promise.all(
    [users.manager, users.processor].map(user =>
      getOutcome(backend.call(user, moveMailContract, input)),
    ),
  );
  expect(outcomes.sort()).toEqual(['common.versionConflict', 'ok']);
});

test('a repeated move returns its first result and adds no event', async () => {
  const mailId = await createRegisteredItem();
  const input = { commandId: randomUUID(), mailId, version: 1, move: ANNOTATE };
  const firstResult = await backend.call(
    users.manager,
    moveMailContract,
    input,
  );
  expect(await backend.call(users.manager, moveMailContract, input)).toEqual(
    firstResult,
  );
  expect(await listEvents(mailId)).toHaveLength(2);
});

test('a correction records each value before and after', async () => {
  const item = await mail.getItem(
    await createRegisteredItem({ subject: 'Invoce' }),
  );
  await mail.moveMail(users.clerk, item.id, {
    action: 'correct',
    details: { ...item, subject: 'Invoice' },
  });
  expect((await listEvents(item.id)).at(-1)?.changes).toEqual([
    { field: 'subject', before: 'Invoce', after: 'Invoice' },
  ]);
});

test('a bulk move reports a result for each item', async () => {
  const [currentId, staleId] = [
    await createRegisteredItem(),
    await createAssignedItem(),
  ];
  const results = await backend.call(users.manager, moveManyMailContract, {
    items: [currentId, staleId].map(mailId => ({ mailId, version: 1 })),
    move: { action: 'close' },
  });
  expect(results.map(({ error }) => error?.code)).toEqual([
    undefined,
    'common.versionConflict',
  ]);
});

test('forwarding an original closes its rejected reply', async () => {
  const { originalId, replyId } = await createSubmittedReply({
    files: [await createPdfFile()],
  });
  await mail.moveMail(users.manager, replyId, {
    action: 'reject',
    comment: 'Legal should answer',
  });
  await mail.moveMail(users.processor, originalId, {
    action: 'forwardToUnit',
    unitId: units.legal.id,
  });
  expect(await mail.getItem(replyId)).toMatchObject({
    status: 'closed',
    pairedMailId: null,
  });
});
