import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { deactivateUserContract } from '../../../domain/admin/contracts';
import { ROLES } from '../../../domain/organisation/User';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users, units, sites } = await setUpBackend();

describe.each(ROLES)('a client with the role %s', role => {
  const user = users[role];
  const firestore = getClientFirestore(backend, user);

  test.each([
    { role: 'admin' },
    { extraRoles: ['clerk'] },
    { siteIds: [sites.branch.id] },
    { active: false },
    { managedUnitIds: [units.root.id] },
  ])('cannot write %j to any profile', async fields => {
    await assertFails(updateDoc(doc(firestore, 'users', user.id), fields));
    await assertFails(
      updateDoc(doc(firestore, 'users', users.secondProcessor.id), fields),
    );
  });

  test('cannot create or delete a profile', async () => {
    await assertFails(
      setDoc(doc(firestore, 'users/new'), { ...user, id: 'new' }),
    );
    await assertFails(deleteDoc(doc(firestore, 'users', user.id)));
  });

  test('cannot write a site, a unit, the settings, the log or a job', async () => {
    const paths = [
      `sites/${sites.hq.id}`,
      `units/${units.finance.id}`,
      'settings/organisation',
      'auditEntries/new',
      'revisions/organisation',
      'jobs/new',
    ];
    for (const path of paths) {
      await assertFails(
        setDoc(doc(firestore, path), { createdBy: user.id }, { merge: true }),
      );
    }
  });

  test('cannot read the log directly', async () => {
    await assertFails(getDocs(collection(firestore, 'auditEntries')));
  });
});

test('an inactive user cannot activate themselves', async () => {
  const firestore = getClientFirestore(backend, users.inactiveProcessor);
  await assertFails(
    updateDoc(doc(firestore, 'users', users.inactiveProcessor.id), {
      active: true,
    }),
  );
});

test('a signed-in client loses access when its user is deactivated', async () => {
  const unitRef = doc(
    getClientFirestore(backend, users.legalProcessor),
    'units',
    units.legal.id,
  );
  expect((await getDoc(unitRef)).exists()).toBe(true);

  await backend.call(users.admin, deactivateUserContract, {
    userId: users.legalProcessor.id,
  });
  await assertFails(getDoc(unitRef));
});
