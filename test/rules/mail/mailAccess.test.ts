import {
  collection,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { DAY_MS } from '../../../domain/common/calendar';
import {
  canReadMail,
  listReaderKeys,
  listRouterKeys,
  listInboxKeys,
} from '../../../domain/mail/access';
import { USERS, type User } from '../../../domain/organisation/User';
import {
  createPdfFile,
  setUpMailBackend,
} from '../../functions/mail/setUpMailBackend';
import { getOutcome } from '../../support/getOutcome';

const {
  backend,
  users,
  units,
  sites,
  mail,
  createAssignedItem,
  createSubmittedReply,
} = await setUpMailBackend();

type UserName = keyof typeof users;
const USER_NAMES = Object.keys(users) as UserName[];
const FINANCE_READERS: UserName[] = [
  'admin',
  'clerk',
  'director',
  'manager',
  'processor',
  'secondProcessor',
];
const RESTRICTED = { confidentiality: 'restricted' } as const;

// The Legal manager is the Finance manager's deputy now. The Legal processor was last week.
users.legalManager.deputyFor = {
  [users.manager.id]: {
    startsAt: Date.now() - DAY_MS,
    endsAt: Date.now() + DAY_MS,
  },
};
users.legalProcessor.deputyFor = {
  [users.manager.id]: {
    startsAt: Date.now() - 8 * DAY_MS,
    endsAt: Date.now() - DAY_MS,
  },
};
await backend.putDocuments(USERS, [users.legalManager, users.legalProcessor]);

const normalId = await createAssignedItem({}, [await createPdfFile()]);
const restrictedId = await createAssignedItem(RESTRICTED, [
  await createPdfFile(),
]);
const copiedId = await createAssignedItem();
await mail.moveMail(users.manager, copiedId, {
  action: 'copy',
  userId: users.legalProcessor.id,
});
const forwardedId = await createAssignedItem();
await mail.moveMail(users.manager, forwardedId, {
  action: 'forwardToUnit',
  unitId: units.branch.id,
});
const pending = await createSubmittedReply();
const restrictedPending = await createSubmittedReply({}, RESTRICTED);

async function canGet(
  user: User | null,
  collectionName: string,
  id: string,
): Promise<boolean> {
  return (
    (await getOutcome(
      getDoc(doc(getClientFirestore(backend, user), collectionName, id)),
    )) === 'ok'
  );
}

async function canList(
  user: User,
  collectionName: string,
  ...constraints: QueryConstraint[]
): Promise<boolean> {
  return (
    (await getOutcome(
      getDocs(
        query(
          collection(getClientFirestore(backend, user), collectionName),
          ...constraints,
        ),
      ),
    )) === 'ok'
  );
}

async function listAllowedNames(
  isAllowed: (user: User) => boolean | Promise<boolean>,
): Promise<UserName[]> {
  const flags = await Promise.all(
    USER_NAMES.map(name => isAllowed(users[name])),
  );
  return USER_NAMES.filter((_, index) => flags[index]);
}

describe.each<{
  name: string;
  mailId: string;
  readers: UserName[];
  isRestricted?: boolean;
}>([
  { name: 'normal mail', mailId: normalId, readers: FINANCE_READERS },
  {
    name: 'copied mail',
    mailId: copiedId,
    readers: [...FINANCE_READERS, 'legalProcessor'],
  },
  {
    name: 'mail forwarded to another site',
    mailId: forwardedId,
    readers: ['admin', 'branchClerk', 'branchManager', 'branchProcessor'],
  },
  {
    name: 'a pending reply',
    mailId: pending.replyId,
    readers: [...FINANCE_READERS, 'legalManager'],
  },
  {
    name: 'the original of a pending reply',
    mailId: pending.originalId,
    readers: [...FINANCE_READERS, 'legalManager'],
  },
  {
    name: 'restricted mail',
    mailId: restrictedId,
    readers: ['admin', 'manager', 'processor'],
    isRestricted: true,
  },
  {
    name: 'a restricted pending reply',
    mailId: restrictedPending.replyId,
    readers: ['admin', 'manager', 'processor'],
    isRestricted: true,
  },
])('$name', ({ mailId, readers, isRestricted }) => {
  const directReaders = isRestricted ? [] : readers;

  test('has the expected readers in the domain', async () => {
    const item = await mail.getItem(mailId);
    expect(
      await listAllowedNames(user => canReadMail(user, item, Date.now())),
    ).toEqual(readers);
  });

  test('has the expected direct readers in the rules', async () => {
    expect(
      await listAllowedNames(user => canGet(user, 'mailItems', mailId)),
    ).toEqual(directReaders);
  });

  test('gives its events the same readers', async () => {
    expect(
      await listAllowedNames(user =>
        canList(user, 'routingEvents', where('mailId', '==', mailId)),
      ),
    ).toEqual(directReaders);
  });

  test('gives its attachments the same readers', async () => {
    expect(
      await listAllowedNames(user =>
        canList(
          user,
          'attachments',
          where('parentType', '==', 'mail'),
          where('parentId', '==', mailId),
        ),
      ),
    ).toEqual(directReaders);
  });
});

describe('list rows', () => {
  const atHeadquarters = where('siteId', '==', sites.hq.id);

  test('the envelope of restricted mail has the readers of its content', async () => {
    expect(
      await listAllowedNames(user =>
        canGet(user, 'mailSummaries', restrictedId),
      ),
    ).toEqual(['admin', 'manager', 'processor']);
  });

  const inboxTabs = [
    [
      'readers',
      listReaderKeys,
      [where('status', '==', 'closed'), orderBy('updatedAt', 'desc')],
    ],
    ['waitingFor', listInboxKeys, [orderBy('dueDate')]],
    ['routedBy', listRouterKeys, [orderBy('updatedAt', 'desc')]],
  ] as const;

  test.each(inboxTabs)(
    'every mail role can query %s with its own keys',
    async (field, listKeys, tabConstraints) => {
      for (const user of [
        users.admin,
        users.clerk,
        users.manager,
        users.processor,
      ]) {
        expect(
          await canList(
            user,
            'mailSummaries',
            where('siteId', 'in', user.siteIds),
            where(field, 'array-contains-any', listKeys(user)),
            ...tabConstraints,
          ),
          user.role,
        ).toBe(true);
      }
    },
  );

  test.each(inboxTabs)(
    'only its holder can query %s with a key',
    async (field, _listKeys, tabConstraints) => {
      expect(
        await listAllowedNames(user =>
          canList(
            user,
            'mailSummaries',
            atHeadquarters,
            where(field, 'array-contains', units.finance.id),
            ...tabConstraints,
          ),
        ),
      ).toEqual(['manager']);
    },
  );

  test('a held key does not admit a foreign key in the same query', async () => {
    expect(
      await canList(
        users.processor,
        'mailSummaries',
        atHeadquarters,
        where('readers', 'array-contains-any', [users.processor.id, 'admins']),
      ),
    ).toBe(false);
  });

  test('a key does not reach another site', async () => {
    expect(
      await canList(
        users.branchClerk,
        'mailSummaries',
        atHeadquarters,
        where('readers', 'array-contains', 'registry'),
      ),
    ).toBe(false);
  });

  test.each<[boolean, UserName[]]>([
    [false, ['manager', 'legalManager']],
    [true, ['manager']],
  ])(
    'approvals with isRestricted=%s are listed by %j',
    async (isRestricted, expectedNames) => {
      const constraints = [
        atHeadquarters,
        where('approverKey', '==', users.manager.id),
        where('isRestricted', '==', isRestricted),
      ];
      expect(
        await listAllowedNames(user =>
          canList(user, 'approvals', ...constraints),
        ),
      ).toEqual(expectedNames);
    },
  );
});

test('a signed-out client reads no mail', async () => {
  expect([
    await canGet(null, 'mailItems', normalId),
    await canGet(null, 'mailSummaries', normalId),
  ]).toEqual([false, false]);
});
