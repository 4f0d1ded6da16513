import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  editCorrespondentContract,
  listCorrespondentMailContract,
  mergeCorrespondentsContract,
} from '../../../domain/correspondents/contracts';
import {
  CORRESPONDENTS,
  getAliasId,
  getContact,
  type Contact,
} from '../../../domain/correspondents/Correspondent';
import { deleteMailContract } from '../../../domain/mail/contracts';
import type { MailDetails } from '../../../domain/mail/MailItem';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import type { User } from '../../../domain/organisation/User';
import { getOutcome } from '../../support/getOutcome';
import { setUpMailBackend } from '../mail/setUpMailBackend';

const { backend, users, units, sites, mail, createRegisteredItem } =
  await setUpMailBackend();

/** Keeps the entries of one test apart from those of the others. */
let correspondentOrg: string;
beforeEach(() => {
  correspondentOrg = randomUUID();
});

async function registerFrom(
  correspondentName: string,
  fields: Partial<RegistrationInput> = {},
) {
  const names = { correspondentName, correspondentOrg };
  const mailId = await createRegisteredItem({ ...names, ...fields });
  return { mailId, entryId: getAliasId(sites.hq.id, names) };
}

async function listContacts(siteId = sites.hq.id) {
  const entries = await backend.listDocuments(CORRESPONDENTS);
  return entries
    .filter(
      entry =>
        entry.siteId === siteId && entry.isListed && entry.survivorCount === 0,
    )
    .map(getContact)
    .filter(contact => contact.correspondentOrg === correspondentOrg);
}

async function serializeDirectory() {
  return JSON.stringify(await backend.listDocuments(CORRESPONDENTS));
}

async function listMailIds(correspondentId: string, user: User = users.clerk) {
  const { rows } = await backend.call(user, listCorrespondentMailContract, {
    correspondentId,
  });
  return rows.map(({ summary }) => summary.id);
}

async function correctMail(mailId: string, details: Partial<MailDetails>) {
  await mail.moveMail(users.admin, mailId, {
    action: 'correct',
    details: { ...(await mail.getItem(mailId)), ...details },
  });
}

async function editEntry(
  correspondentId: string,
  edits: Partial<Contact>,
  user: User = users.clerk,
) {
  const entry = await backend.getDocument(CORRESPONDENTS, correspondentId);
  const result = await backend.call(user, editCorrespondentContract, {
    correspondentId,
    contact: { ...getContact(entry), ...edits },
  });
  return result.correspondentId;
}

async function mergeEntries(survivorId: string, duplicateId: string) {
  const result = await backend.call(users.admin, mergeCorrespondentsContract, {
    survivorId,
    duplicateId,
  });
  return result.correspondentId;
}

test('spellings that differ in case and accents fill one entry', async () => {
  await registerFrom('HELENE PREVOST', { correspondentAddress: '2 rue Haute' });
  await registerFrom('Hélène Prévost', {
    correspondentEmail: 'hp@post.example',
  });

  expect(await listContacts()).toMatchObject([
    {
      correspondentName: 'Hélène Prévost',
      correspondentAddress: '2 rue Haute',
      correspondentEmail: 'hp@post.example',
    },
  ]);
});

test('restricted mail writes nothing to the directory', async () => {
  await registerFrom('Hugo Marchand', { confidentiality: 'restricted' });

  expect(await serializeDirectory()).not.toMatch(/marchand/i);
});

test('a correction to restricted erases the entry in the same commit', async () => {
  const { mailId } = await registerFrom('Olga Whistler');

  await correctMail(mailId, { confidentiality: 'restricted' });

  expect(await serializeDirectory()).not.toMatch(/whistler/i);
});

test('a deletion removes the details of that item and keeps those of other mail', async () => {
  await registerFrom('Tom Reed', { correspondentAddress: '1 Mill Lane' });
  const { mailId } = await registerFrom('Tom Reed', {
    correspondentAddress: '9 Refuge Road',
    correspondentFax: '555',
  });

  await backend.call(
    users.clerk,
    deleteMailContract,
    await mail.getTarget(mailId),
  );
  await backend.waitForJobs();

  expect(await listContacts()).toMatchObject([
    { correspondentAddress: '1 Mill Lane', correspondentFax: null },
  ]);
});

test('an edited entry is deleted when its only item becomes restricted', async () => {
  const { mailId, entryId } = await registerFrom('Ines Quarrel');
  await editEntry(entryId, { correspondentName: 'Inès Quarrell' });

  await correctMail(mailId, { confidentiality: 'restricted' });
  await backend.waitForJobs();

  expect(await serializeDirectory()).not.toMatch(/quarrel/i);
});

test('an entry follows its only item to another site', async () => {
  const { mailId } = await registerFrom('Tom Reed');

  await mail.moveMail(users.clerk, mailId, {
    action: 'forwardToUnit',
    unitId: units.branch.id,
  });

  expect(await listContacts(sites.hq.id)).toHaveLength(0);
  expect(await listContacts(sites.branch.id)).toHaveLength(1);
});

test('the exchange lists the normal mail that each user may read', async () => {
  const finance = await registerFrom('Tom Reed');
  const legal = await registerFrom('Tom Reed', { ownerUnitId: units.legal.id });
  await registerFrom('Tom Reed', { confidentiality: 'restricted' });

  expect(await listMailIds(finance.entryId, users.admin)).toEqual([
    legal.mailId,
    finance.mailId,
  ]);
  expect(await listMailIds(finance.entryId, users.processor)).toEqual([
    finance.mailId,
  ]);
  expect(await listMailIds(finance.entryId, users.branchClerk)).toEqual([]);
});

test('mail under the old or the new name joins an edited entry and leaves the edit intact', async () => {
  const first = await registerFrom('Tom Red', { correspondentFax: '111' });
  const edits = { correspondentName: 'Tom Reed', correspondentFax: '222' };
  const entryId = await editEntry(first.entryId, edits);

  await registerFrom('Tom Red', { correspondentFax: '111' });
  await registerFrom('Tom Reed');

  expect(await listContacts()).toMatchObject([edits]);
  expect(await listMailIds(entryId)).toHaveLength(3);
});

test('an edit survives the correction of an item', async () => {
  const { mailId, entryId } = await registerFrom('Tom Reed', {
    correspondentFax: '111',
  });
  await editEntry(entryId, { correspondentFax: null });

  await correctMail(mailId, { correspondentAddress: '1 Mill Lane' });
  await backend.waitForJobs();

  expect(await listContacts()).toMatchObject([
    { correspondentFax: null, correspondentAddress: '1 Mill Lane' },
  ]);
});

test('after two merges, mail under the first name joins the last survivor', async () => {
  const initials = await registerFrom('T. R.', { correspondentFax: '111' });
  const short = await registerFrom('T. Reed');
  const full = await registerFrom('Tom Reed');
  const survivorId = await mergeEntries(
    full.entryId,
    await mergeEntries(short.entryId, initials.entryId),
  );

  await registerFrom('T. R.');

  expect(await listContacts()).toMatchObject([
    { correspondentName: 'Tom Reed', correspondentFax: '111' },
  ]);
  expect(await listMailIds(survivorId)).toHaveLength(4);
});

test('a merged entry drops its name when the only item with that name becomes restricted', async () => {
  const initials = await registerFrom('V. L.');
  const full = await registerFrom('Vera Lindqvist');
  await mergeEntries(full.entryId, initials.entryId);

  await correctMail(full.mailId, { confidentiality: 'restricted' });
  await backend.waitForJobs();

  expect(await listContacts()).toMatchObject([{ correspondentName: 'V. L.' }]);
  expect(await serializeDirectory()).not.toMatch(/lindqvist/i);
});

test('of two opposite merges at once, one is refused', async () => {
  const first = await registerFrom('T. Reed');
  const second = await registerFrom('Tom Reed');

  const outcomes = await Promise.all([
    getOutcome(mergeEntries(first.entryId, second.entryId)),
    getOutcome(mergeEntries(second.entryId, first.entryId)),
  ]);

  expect(outcomes.sort()).toEqual(['correspondents.entryReplaced', 'ok']);
});

test('renaming to the name of another entry is refused', async () => {
  await registerFrom('Tom Reed');
  const { entryId } = await registerFrom('T. Reed');

  expect(
    await getOutcome(editEntry(entryId, { correspondentName: 'tom reed' })),
  ).toBe('correspondents.nameTaken');
});

test.each(['manager', 'branchClerk'] as const)(
  '%s cannot edit an entry',
  async userKey => {
    const { entryId } = await registerFrom('Tom Reed');

    expect(
      await getOutcome(
        editEntry(entryId, { correspondentFax: '1' }, users[userKey]),
      ),
    ).toBe('common.forbidden');
  },
);
