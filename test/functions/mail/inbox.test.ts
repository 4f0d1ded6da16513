import { describe, expect, test } from 'vitest';
import {
  addCalendarDays,
  getDateInTimeZone,
} from '../../../domain/common/calendar';
import {
  getCounterKey,
  getItemCounters,
} from '../../../domain/dashboard/UnitStatistics';
import { isPendingCopy } from '../../../domain/mail/access';
import {
  dismissCopyContract,
  moveMailContract,
} from '../../../domain/mail/contracts';
import { getOutcome } from '../../support/getOutcome';
import { setUpMailBackend } from './setUpMailBackend';

const {
  backend,
  users,
  mail,
  createAssignedItem,
  createSubmittedReply,
  getSummary,
} = await setUpMailBackend();

describe('a copy', () => {
  const recipient = users.legalProcessor;

  async function createCopiedItem() {
    const mailId = await createAssignedItem();
    await mail.moveMail(users.manager, mailId, {
      action: 'copy',
      userId: recipient.id,
    });
    return mailId;
  }

  async function isInRecipientInbox(mailId: string) {
    return isPendingCopy(recipient, (await getSummary(mailId)).waitingFor);
  }

  test('waits for its recipient, also after the item is closed', async () => {
    const mailId = await createCopiedItem();
    await mail.moveMail(users.processor, mailId, { action: 'close' });
    expect(await isInRecipientInbox(mailId)).toBe(true);
  });

  test('leaves the inbox when its recipient dismisses it', async () => {
    const mailId = await createCopiedItem();
    await backend.call(recipient, dismissCopyContract, { mailId });
    expect(await isInRecipientInbox(mailId)).toBe(false);
  });

  test('cannot be dismissed by another user', async () => {
    const mailId = await createCopiedItem();
    await backend.call(users.manager, dismissCopyContract, { mailId });
    expect(await isInRecipientInbox(mailId)).toBe(true);
  });

  test('changes nothing else on the item when it is dismissed', async () => {
    const item = await mail.getItem(await createCopiedItem());
    await backend.call(recipient, dismissCopyContract, { mailId: item.id });
    expect(await mail.getItem(item.id)).toEqual({
      ...item,
      pendingCopyUserIds: [],
    });
  });

  test('causes no conflict for a simultaneous move of the assignee', async () => {
    const mailId = await createCopiedItem();
    const target = await mail.getTarget(mailId);
    const outcomes = await Promise.all([
      getOutcome(backend.call(recipient, dismissCopyContract, { mailId })),
      getOutcome(
        backend.call(users.processor, moveMailContract, {
          ...target,
          move: { action: 'close' },
        }),
      ),
    ]);
    expect(outcomes).toEqual(['ok', 'ok']);
    expect(await getSummary(mailId)).toMatchObject({
      status: 'closed',
      waitingFor: [],
    });
  });
});

describe('a reply', () => {
  const dueDate = addCalendarDays(getDateInTimeZone(Date.now(), 'UTC'), 5);

  test('is listed under the due date of its original', async () => {
    const { replyId } = await createSubmittedReply({}, { dueDate });
    expect((await getSummary(replyId)).dueDate).toBe(dueDate);
  });

  test('adds nothing to the overdue figure or its list', async () => {
    const { replyId } = await createSubmittedReply({}, { dueDate });
    expect(getItemCounters(await mail.getItem(replyId))).not.toHaveProperty([
      getCounterKey('due', dueDate),
    ]);
    expect((await getSummary(replyId)).openDueDate).toBeNull();
  });
});
