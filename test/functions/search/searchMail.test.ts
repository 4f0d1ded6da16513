import { expect, test } from 'vitest';
import type { z } from 'zod';
import { deleteMailContract } from '../../../domain/mail/contracts';
import type { User } from '../../../domain/organisation/User';
import {
  searchMailContract,
  type searchCriteriaSchema,
} from '../../../domain/search/contracts';
import { MAX_TEXT_TOKEN_COUNT } from '../../../domain/search/tokens';
import { getOutcome } from '../../support/getOutcome';
import { createPdfFile, setUpMailBackend } from '../mail/setUpMailBackend';

const {
  backend,
  users,
  mail,
  createRegisteredItem,
  createAssignedItem,
  listEvents,
} = await setUpMailBackend();

function searchMail(
  user: User,
  criteria: z.input<typeof searchCriteriaSchema>,
  cursor: string | null = null,
) {
  return backend.call(user, searchMailContract, { criteria, cursor });
}

async function findIds(text: string, user = users.clerk): Promise<string[]> {
  return (await searchMail(user, { text })).rows.map(hit => hit.summary.id);
}

backend.clock.setTime(Date.UTC(2025, 2, 3));
await backend.firestore
  .doc('counters/IN-HQ1-2025')
  .set({ direction: 'in', siteCode: 'HQ1', year: 2025, next: 42 });
const sampleId = await createRegisteredItem({
  receivedAt: Date.UTC(2025, 2, 3),
  subject: "Demande d'achat",
  correspondentName: 'Zoé Cœur',
  correspondentOrg: 'Préfecture du Nord',
  externalRef: 'PN/7731-B',
  body: 'طلب إعادة النظر, said the constructor',
});
backend.clock.reset();

test.each([
  'prefe',
  'PRÉFECTURE',
  'achat',
  'nord demande',
  'coeur',
  'اعادة',
  'constructor',
  'pn/7731',
  '42',
  '000042',
  'IN-HQ1-2025-000042',
  'in-hq1-2025-000042',
])('%s finds the item', async text => {
  expect(await findIds(text)).toEqual([sampleId]);
});

test.each(['achat sud', 'fecture', 'constr', 'IN-HQ1-2025-000043'])(
  '%s finds nothing',
  async text => {
    expect(await findIds(text)).toEqual([]);
  },
);

test('a word of a PDF’s text layer is found and shown in its context', async () => {
  await createRegisteredItem({}, [
    await createPdfFile('survey.pdf', 'The culvert has collapsed'),
  ]);
  await backend.waitForJobs();
  const { rows } = await searchMail(users.clerk, { text: 'culvert' });
  expect(rows.map(hit => hit.snippet)).toEqual(['The culvert has collapsed']);
});

test('a long text is indexed up to the stated number of distinct words', async () => {
  const words = Array.from(
    { length: MAX_TEXT_TOKEN_COUNT + 1 },
    (_, index) => `word${index}`,
  );
  const mailId = await createRegisteredItem({}, [
    { ...(await createPdfFile()), ocrText: words.join(' ') },
  ]);
  expect([
    await findIds(String(words.at(-2))),
    await findIds(String(words.at(-1))),
  ]).toEqual([[mailId], []]);
});

test('a correction replaces the old words', async () => {
  const item = await mail.getItem(
    await createRegisteredItem({ subject: 'Lighthouse' }),
  );
  await mail.moveMail(users.clerk, item.id, {
    action: 'correct',
    details: { ...item, subject: 'Boathouse', receivedAt: item.receivedAt - 1 },
  });
  expect([await findIds('lighthouse'), await findIds('boathouse')]).toEqual([
    [],
    [item.id],
  ]);
});

test('a deleted item is no longer found', async () => {
  const mailId = await createRegisteredItem({ subject: 'Windmill' });
  await backend.call(users.clerk, deleteMailContract, { mailId, version: 1 });
  expect(await findIds('windmill')).toEqual([]);
});

test('pages neither skip nor repeat while mail arrives', async () => {
  const mailIds = await Promise.all(
    Array.from({ length: 30 }, () =>
      createRegisteredItem({ subject: 'Tender' }),
    ),
  );
  const firstPage = await searchMail(users.clerk, { text: 'tender' });
  await createRegisteredItem({ subject: 'Tender' });
  const secondPage = await searchMail(
    users.clerk,
    { text: 'tender' },
    firstPage.nextCursor,
  );
  expect([firstPage.rows.length, secondPage.nextCursor]).toEqual([25, null]);
  expect(
    [...firstPage.rows, ...secondPage.rows].map(hit => hit.summary.id).sort(),
  ).toEqual(mailIds.sort());
});

test('an altered cursor is refused', async () => {
  expect(await getOutcome(searchMail(users.clerk, {}, 'altered'))).toBe(
    'common.invalidInput',
  );
});

test('a match on restricted content returns an envelope and logs a view', async () => {
  const mailId = await createAssignedItem({
    confidentiality: 'restricted',
    subject: 'Grievance',
    body: 'A grievance',
  });
  const { rows } = await searchMail(users.processor, { text: 'grievance' });
  expect(rows).toMatchObject([
    { summary: { id: mailId, subject: null }, snippet: null },
  ]);
  expect((await listEvents(mailId)).at(-1)).toMatchObject({
    isView: true,
    fromUserId: users.processor.id,
  });
});

test('a match on a restricted reference alone logs no view', async () => {
  const { id, reference } = await mail.getItem(
    await createAssignedItem({ confidentiality: 'restricted' }),
  );
  expect(await findIds(reference, users.processor)).toEqual([id]);
  expect((await listEvents(id)).some(event => event.isView)).toBe(false);
});

test('an Arabic word is found although its lam-alef ligature was extracted reversed', async () => {
  const mailId = await createRegisteredItem({}, [
    { ...(await createPdfFile()), ocrText: 'اإلدارة والسالم' },
  ]);
  expect(await findIds('الإدارة والسلام')).toEqual([mailId]);
});
