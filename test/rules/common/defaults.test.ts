import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { DEFAULT_PREFERENCES } from '../../../domain/common/Preferences';
import type { User } from '../../../domain/organisation/User';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users, sites } = await setUpBackend({ triggersJobs: false });

const DENIED = 'permission-denied';
const CALLERS = [
  null,
  users.admin,
  users.clerk,
  users.manager,
  users.processor,
  users.employee,
];
const SERVER_ONLY_COLLECTIONS = [
  'counters',
  'commands',
  'signInCodes',
  'cancelledReferences',
  'searchEntries',
  'unitStatistics',
  'sentDigests',
  'undeclared',
];
const SERVER_WRITTEN_COLLECTIONS = [
  'sites',
  'units',
  'users',
  'settings',
  'jobs',
  'mailItems',
  'mailSummaries',
  'routingEvents',
  'attachments',
  'approvals',
];

function getRef(
  caller: User | null,
  collectionName: string,
  id = caller?.id ?? 'any',
) {
  return doc(getClientFirestore(backend, caller), collectionName, id);
}

test.each([...SERVER_ONLY_COLLECTIONS, ...SERVER_WRITTEN_COLLECTIONS])(
  'no role writes or deletes in %s',
  async collectionName => {
    const attempts = CALLERS.flatMap(caller => [
      setDoc(getRef(caller, collectionName), { active: true }, { merge: true }),
      deleteDoc(getRef(caller, collectionName)),
    ]);
    expect(new Set(await Promise.all(attempts.map(getOutcome)))).toEqual(
      new Set([DENIED]),
    );
  },
);

test.each(SERVER_ONLY_COLLECTIONS)('no role reads %s', async collectionName => {
  const attempts = CALLERS.map(caller =>
    getDoc(getRef(caller, collectionName)),
  );
  expect(new Set(await Promise.all(attempts.map(getOutcome)))).toEqual(
    new Set([DENIED]),
  );
});

test.each<[string, User | null, string, string, string]>([
  ['an employee reads a site', users.employee, 'sites', sites.hq.id, 'ok'],
  ['a signed-out client reads no site', null, 'sites', sites.hq.id, DENIED],
  [
    'an inactive user reads no site',
    users.inactiveProcessor,
    'sites',
    sites.hq.id,
    DENIED,
  ],
  [
    'an inactive user reads their own profile',
    users.inactiveProcessor,
    'users',
    users.inactiveProcessor.id,
    'ok',
  ],
  [
    'a processor reads a colleague',
    users.processor,
    'users',
    users.manager.id,
    'ok',
  ],
  [
    'an employee reads no colleague',
    users.employee,
    'users',
    users.manager.id,
    DENIED,
  ],
  [
    'an admin reads nobody else’s preferences',
    users.admin,
    'preferences',
    users.employee.id,
    DENIED,
  ],
])('%s', async (_name, caller, collectionName, id, expectedOutcome) => {
  expect(await getOutcome(getDoc(getRef(caller, collectionName, id)))).toBe(
    expectedOutcome,
  );
});

test.each<[string, User, object, string]>([
  ['the owner writes them', users.employee, { language: 'fr' }, 'ok'],
  ['an admin cannot write them', users.admin, {}, DENIED],
  ['an unknown field is refused', users.employee, { role: 'admin' }, DENIED],
  [
    'an unknown language is refused',
    users.employee,
    { language: 'xx' },
    DENIED,
  ],
  [
    'a wrong type is refused',
    users.employee,
    { isDigestEnabled: 'yes' },
    DENIED,
  ],
])('preferences: %s', async (_name, caller, fields, expectedOutcome) => {
  expect(
    await getOutcome(
      setDoc(getRef(caller, 'preferences', users.employee.id), {
        ...DEFAULT_PREFERENCES,
        ...fields,
      }),
    ),
  ).toBe(expectedOutcome);
});

test('only its creator reads a job', async () => {
  await backend.firestore.doc('jobs/export').set({ createdBy: users.clerk.id });
  const outcomes = await Promise.all(
    [users.clerk, users.admin].map(user =>
      getOutcome(getDoc(getRef(user, 'jobs', 'export'))),
    ),
  );
  expect(outcomes).toEqual(['ok', DENIED]);
});
