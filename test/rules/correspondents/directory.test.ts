import {
  collection,
  doc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { createMailClient } from '../../../dev/backend/createMailClient';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import {
  CORRESPONDENTS,
  getAliasId,
} from '../../../domain/correspondents/Correspondent';
import type { User } from '../../../domain/organisation/User';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users, units, sites } = await setUpBackend();
const NAMES = { correspondentName: 'Tom Reed', correspondentOrg: null };
await createMailClient(backend).registerMail(
  users.clerk,
  units.finance.id,
  NAMES,
);

const getEntriesRef = (user: User | null) =>
  collection(getClientFirestore(backend, user), CORRESPONDENTS.name);

test.each([
  ['clerk', 'ok'],
  ['legalProcessor', 'ok'],
  ['branchClerk', 'permission-denied'],
  ['employee', 'permission-denied'],
  ['inactiveProcessor', 'permission-denied'],
  [null, 'permission-denied'],
] as const)(
  'listing a site’s directory as %s gives %s',
  async (userKey, expected) => {
    const entries = query(
      getEntriesRef(userKey && users[userKey]),
      where('siteId', '==', sites.hq.id),
    );

    expect(await getOutcome(getDocs(entries))).toBe(expected);
  },
);

test('a clerk cannot write an entry directly', async () => {
  const entryRef = doc(
    getEntriesRef(users.clerk),
    getAliasId(sites.hq.id, NAMES),
  );

  expect(await getOutcome(updateDoc(entryRef, { isListed: false }))).toBe(
    'permission-denied',
  );
});
