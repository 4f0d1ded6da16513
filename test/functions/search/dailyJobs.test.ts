import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../domain/common/calendar';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../../domain/common/Preferences';
import type { User } from '../../../domain/organisation/User';
import { setUpMailBackend } from '../mail/setUpMailBackend';

const { backend, users, mail, createRegisteredItem, createAssignedItem } =
  await setUpMailBackend();

async function runSchedule(name: string, instant: number): Promise<void> {
  backend.clock.setTime(instant);
  await backend.runSchedule(name);
  await backend.waitForJobs();
}

describe('the archive job', () => {
  test('closes dispatched mail, then archives it after the delay', async () => {
    const mailId = await createRegisteredItem({ direction: 'out' });
    const statuses = [];
    for (const dayCount of [1, 90, 92]) {
      await runSchedule('startArchiveJob', Date.now() + dayCount * DAY_MS);
      statuses.push((await mail.getItem(mailId)).status);
    }
    expect(statuses).toEqual(['closed', 'closed', 'archived']);
  });
});

describe('the digest', async () => {
  const LATE = { receivedAt: Date.UTC(2026, 0, 1), dueDate: '2040-01-01' };
  await createAssignedItem({ ...LATE, subject: 'Footbridge' });
  await createAssignedItem({
    ...LATE,
    subject: 'Grievance',
    confidentiality: 'restricted',
  });

  const sendDigests = (day: number, hour = 7) =>
    runSchedule('startDigestJobs', Date.UTC(2040, 0, day, hour));
  const listTexts = (user: User) =>
    backend.smtp.listMessagesTo(user.email).map(message => message.text);
  const savePreferences = (user: User, fields: Partial<Preferences>) =>
    backend.firestore
      .doc(`preferences/${user.id}`)
      .set({ ...DEFAULT_PREFERENCES, ...fields });

  test('tells an assignee what is late', async () => {
    await sendDigests(3);
    expect(listTexts(users.processor)).toEqual([
      expect.stringContaining('Footbridge (2 days late)'),
    ]);
  });

  test('tells a manager what is late in the unit', async () => {
    await sendDigests(4);
    expect(listTexts(users.manager)).toEqual([
      expect.stringMatching(/^Late in your unit.*Footbridge/s),
    ]);
  });

  test('holds no restricted content', async () => {
    await sendDigests(5);
    expect(listTexts(users.processor)[0]).toContain('Restricted item');
    expect(
      backend.smtp.messages.map(message => message.text).join(),
    ).not.toContain('Grievance');
  });

  test('is not sent when empty', async () => {
    await sendDigests(6);
    expect(listTexts(users.legalProcessor)).toEqual([]);
  });

  test('is sent once a day, from 07:00 at the site', async () => {
    const counts = [];
    for (const hour of [6, 7, 8]) {
      await sendDigests(7, hour);
      counts.push(listTexts(users.processor).length);
    }
    expect(counts).toEqual([0, 1, 1]);
  });

  test('uses the language of its recipient', async () => {
    await savePreferences(users.manager, { language: 'fr' });
    await sendDigests(8);
    expect(listTexts(users.manager)[0]).toContain('7 jours de retard');
  });

  test('can be turned off', async () => {
    await savePreferences(users.processor, { isDigestEnabled: false });
    await sendDigests(9);
    expect(listTexts(users.processor)).toEqual([]);
  });
});
