import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildRegistration } from '../../../dev/backend/createMailClient';
import { DAY_MS } from '../../../domain/common/calendar';
import {
  deleteMailContract,
  registerMailContract,
} from '../../../domain/mail/contracts';
import {
  CANCELLED_REFERENCES,
  MAIL_ITEMS,
} from '../../../domain/mail/MailItem';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import { SITES } from '../../../domain/organisation/Site';
import { commitWithReference } from '../../../functions/src/references/commitWithReference';
import { getOutcome } from '../../support/getOutcome';
import { createPdfFile, setUpMailBackend } from './setUpMailBackend';

const { backend, users, units, sites, mail, createRegisteredItem } =
  await setUpMailBackend();

function listRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

async function registerItem(fields: Partial<RegistrationInput> = {}) {
  return mail.getItem(await createRegisteredItem(fields));
}

test('each direction has its own series', async () => {
  backend.clock.setTime(Date.UTC(2031, 5, 1));
  const items = [
    await registerItem(),
    await registerItem({ direction: 'out' }),
    await registerItem({
      direction: 'internal',
      sendingUnitId: units.legal.id,
    }),
  ];
  expect(items.map(item => item.reference)).toEqual([
    'IN-HQ1-2031-000001',
    'OUT-HQ1-2031-000001',
    'INT-HQ1-2031-000001',
  ]);
});

test('concurrent registrations leave no gap and no duplicate', async () => {
  backend.clock.setTime(Date.UTC(2032, 5, 1));
  const items = await Promise.all(listRange(30).map(() => registerItem()));
  expect(new Set(items.map(item => item.sequence))).toEqual(
    new Set(listRange(30)),
  );
});

test('several server instances share one counter', async () => {
  const series = { direction: 'in', siteCode: 'MUL', year: 2033 } as const;
  const sequencesByInstance = await Promise.all(
    listRange(4).map(() => {
      const firestore = backend.project.createClient();
      return Promise.all(
        listRange(10).map(() =>
          commitWithReference(
            firestore,
            series,
            (_batch, issued) => issued.sequence,
          ),
        ),
      );
    }),
  );
  expect(new Set(sequencesByInstance.flat())).toEqual(new Set(listRange(40)));
});

test('racing repeats of one command draw one number', async () => {
  backend.clock.setTime(Date.UTC(2034, 5, 1));
  const input = {
    commandId: randomUUID(),
    registration: buildRegistration(units.finance.id),
  };
  const receipts = await Promise.all(
    listRange(5).map(() =>
      backend.call(users.clerk, registerMailContract, input),
    ),
  );
  expect(new Set(receipts.map(receipt => receipt.reference))).toEqual(
    new Set(['IN-HQ1-2034-000001']),
  );
  expect((await registerItem()).sequence).toBe(2);
});

test.each([
  ['Pacific/Auckland', '2035-12-31T10:59:59Z', 2035],
  ['Pacific/Auckland', '2035-12-31T11:00:00Z', 2036],
  ['America/Toronto', '2036-01-01T04:59:59Z', 2035],
  ['America/Toronto', '2036-01-01T05:00:00Z', 2036],
])(
  'a site in %s at %s issues references of %i',
  async (timeZone, instant, expectedYear) => {
    await backend.updateDocument(SITES, sites.branch.id, { timeZone });
    backend.clock.freezeTime(Date.parse(instant));
    const { reference } = await mail.registerMail(
      users.branchClerk,
      units.branch.id,
    );
    expect(reference).toContain(`IN-BR2-${expectedYear}-`);
  },
);

test.each([
  ['normal', '2026-03-12'],
  ['urgent', '2026-03-05'],
] as const)(
  'the default due date of %s mail received on 2 March is %s',
  async (priority, expectedDueDate) => {
    const item = await registerItem({
      priority,
      receivedAt: Date.UTC(2026, 2, 2, 9),
    });
    expect(item.dueDate).toBe(expectedDueDate);
  },
);

test.each<[Partial<RegistrationInput>, string]>([
  [{ subject: '  ' }, 'mail.subjectRequired'],
  [{ subject: 'x'.repeat(201) }, 'common.tooLong'],
  [{ correspondentName: '' }, 'mail.correspondentRequired'],
  [{ channel: 'email' }, 'mail.emailRequired'],
  [{ channel: 'email', correspondentEmail: 'nadia@' }, 'common.invalidEmail'],
  [{ direction: 'internal' }, 'mail.sendingUnitRequired'],
  [{ dueDate: '2020-01-01' }, 'mail.dueBeforeReceived'],
  [{ letterDate: '2026-02-30' }, 'common.invalidDate'],
  [{ receivedAt: Date.now() + 3 * DAY_MS }, 'mail.dateInFuture'],
])('invalid registration %# is refused', async (fields, expectedCode) => {
  expect(await getOutcome(createRegisteredItem(fields))).toBe(expectedCode);
});

test('a clerk cannot register at another site', async () => {
  expect(
    await getOutcome(mail.registerMail(users.branchClerk, units.finance.id)),
  ).toBe('common.forbidden');
});

test('one refused file leaves no item', async () => {
  const files = [
    await createPdfFile(),
    { fileName: 'notes.pdf', content: Buffer.from('plain text') },
  ];
  expect(
    await getOutcome(createRegisteredItem({ subject: 'Mixed files' }, files)),
  ).toBe('files.wrongType');
  expect(
    (await backend.listDocuments(MAIL_ITEMS)).map(item => item.subject),
  ).not.toContain('Mixed files');
});

test('a recorded outgoing letter is dispatched at once', async () => {
  expect(await registerItem({ direction: 'out' })).toMatchObject({
    status: 'dispatched',
    dispatch: { state: 'sent' },
  });
});

test('a deleted item leaves a cancelled line, and its number is not reused', async () => {
  const { id: mailId, sequence } = await registerItem();
  await backend.call(users.clerk, deleteMailContract, { mailId, version: 1 });
  expect(await backend.findDocument(MAIL_ITEMS, mailId)).toBeNull();
  expect(await backend.getDocument(CANCELLED_REFERENCES, mailId)).toMatchObject(
    { sequence },
  );
  expect((await registerItem()).sequence).toBe(sequence + 1);
});
