import { addDoc, collection, getDocs } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { LETTER_TEMPLATES } from '../../../domain/letters/LetterTemplate';
import type { User } from '../../../domain/organisation/User';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users } = await setUpBackend();
const getTemplatesRef = (user: User | null) =>
  collection(getClientFirestore(backend, user), LETTER_TEMPLATES.name);

test.each([
  ['processor', 'ok'],
  ['employee', 'permission-denied'],
  ['inactiveProcessor', 'permission-denied'],
  [null, 'permission-denied'],
] as const)('listing templates as %s gives %s', async (userKey, expected) => {
  expect(
    await getOutcome(getDocs(getTemplatesRef(userKey && users[userKey]))),
  ).toBe(expected);
});

test('an admin cannot write a template directly', async () => {
  expect(
    await getOutcome(addDoc(getTemplatesRef(users.admin), { name: 'Answer' })),
  ).toBe('permission-denied');
});
