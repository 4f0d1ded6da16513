import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { INTAKE_ENTRIES } from '../../../domain/intake/IntakeEntry';
import { MAIL_SOURCES } from '../../../domain/intake/MailSource';
import { ROUTING_RULE_SETS } from '../../../domain/intake/RoutingRule';
import { SCAN_BATCHES } from '../../../domain/intake/ScanBatch';
import { SOURCE_STATES } from '../../../functions/src/intake/sources/SourceState';
import { REGISTERED_ENTRIES } from '../../../functions/src/intake/tray/entryStore';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, sites, users } = await setUpBackend();
const siteId = sites.hq.id;
const { admin, clerk, manager, employee, branchClerk } = users;
const CALLERS = {
  admin,
  clerk,
  manager,
  employee,
  branchClerk,
  signedOut: null,
};

async function listReaders(path: string): Promise<string[]> {
  const readers = await Promise.all(
    Object.entries(CALLERS).map(([name, caller]) =>
      getDoc(doc(getClientFirestore(backend, caller), path)).then(
        () => [name],
        () => [],
      ),
    ),
  );
  return readers.flat();
}

describe.each([
  [INTAKE_ENTRIES.name, ['clerk']],
  [SCAN_BATCHES.name, ['clerk']],
  [MAIL_SOURCES.name, ['admin', 'clerk']],
  [ROUTING_RULE_SETS.name, ['admin']],
  [SOURCE_STATES.name, []],
  [REGISTERED_ENTRIES.name, []],
])('a document of %s', (collectionName, expectedReaders) => {
  const path = `${collectionName}/${siteId}`;

  test(`is read by [${expectedReaders}] alone`, async () => {
    await backend.firestore.doc(path).set({ siteId });

    expect(await listReaders(path)).toEqual(expectedReaders);
  });

  test.each([admin, clerk])(
    'can’t be written or deleted by the $role',
    async user => {
      const documentRef = doc(getClientFirestore(backend, user), path);

      await assertFails(setDoc(documentRef, { siteId }));
      await assertFails(deleteDoc(documentRef));
    },
  );
});

test('a clerk can’t list another site’s tray', async () => {
  const entries = collection(
    getClientFirestore(backend, branchClerk),
    INTAKE_ENTRIES.name,
  );

  await assertFails(getDocs(query(entries, where('siteId', '==', siteId))));
});
