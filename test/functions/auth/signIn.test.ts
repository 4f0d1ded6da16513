import { afterEach, expect, test } from 'vitest';
import { buildUser } from '../../../dev/backend/builders';
import {
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { MINUTE_MS } from '../../../domain/common/calendar';
import { USERS, type User } from '../../../domain/organisation/User';
import { SIGN_IN_CODES } from '../../../functions/src/auth/signInStore';
import { getOutcome } from '../../support/getOutcome';
import { setUpEmptyBackend } from '../../support/setUpBackend';

const backend = await setUpEmptyBackend({
  settings: { SMS_GATEWAY_DOMAIN: 'sms.example' },
});
afterEach(() => backend.clock.reset());

const requestCode = (email: string) =>
  backend.call(null, requestCodeContract, { email });
const verifyCode = (email: string, code: string) =>
  backend.call(null, verifyCodeContract, { email, code });

function readLatestCode(address: string): string {
  return String(
    backend.smtp.listMessagesTo(address).at(-1)?.text?.match(/\d{6}/),
  );
}

function getWrongCode(code: string): string {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

async function createUser(fields: Partial<User> = {}): Promise<User> {
  const user = buildUser(null, fields);
  await backend.putDocuments(USERS, [user]);
  return user;
}

async function createUserWithCode() {
  const { id, email } = await createUser();
  await requestCode(email);
  return { id, email, code: readLatestCode(email) };
}

function submitWrongCodes(
  email: string,
  attemptCount: number,
): Promise<string[]> {
  const wrongCode = getWrongCode(readLatestCode(email));
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      getOutcome(verifyCode(email, wrongCode)),
    ),
  );
}

test('the e-mailed code yields a custom token for the authSubject', async () => {
  const { id, email, code } = await createUserWithCode();
  const { token } = await verifyCode(email, code);
  const claims = JSON.parse(
    Buffer.from(String(token.split('.')[1]), 'base64url').toString(),
  );
  expect(claims.uid).toBe(id);
});

test('an address matches whatever its case and outer spaces', async () => {
  const { email } = await createUser();
  await requestCode(`  ${email.toUpperCase()} `);
  expect(await getOutcome(verifyCode(` ${email}`, readLatestCode(email)))).toBe(
    'ok',
  );
});

test('neither the code nor the address is stored in clear', async () => {
  const { email, code } = await createUserWithCode();
  const stored = JSON.stringify(await backend.listDocuments(SIGN_IN_CODES));
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
});

test('a code works once, also when two uses race', async () => {
  const { email, code } = await createUserWithCode();
  const outcomes = await Promise.all([
    getOutcome(verifyCode(email, code)),
    getOutcome(verifyCode(email, code)),
  ]);
  expect(outcomes.sort()).toEqual(['auth.expiredCode', 'ok']);
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await createUserWithCode();
  backend.clock.advanceTime(10 * MINUTE_MS);
  expect(await getOutcome(verifyCode(email, code))).toBe('auth.expiredCode');
});

test('racing guesses lock the address at the fifth failure', async () => {
  const { email, code } = await createUserWithCode();
  const outcomes = await submitWrongCodes(email, 12);
  expect(outcomes.filter(outcome => outcome === 'auth.wrongCode')).toHaveLength(
    4,
  );
  expect(await getOutcome(verifyCode(email, code))).toBe('auth.lockedOut');
});

test('a new code keeps the failure count', async () => {
  const { email } = await createUserWithCode();
  await submitWrongCodes(email, 4);
  await requestCode(email);
  expect(await submitWrongCodes(email, 1)).toEqual(['auth.lockedOut']);
});

test('the lock-out ends after 15 minutes', async () => {
  const { email } = await createUserWithCode();
  await submitWrongCodes(email, 5);
  backend.clock.advanceTime(15 * MINUTE_MS);
  await requestCode(email);
  expect(await getOutcome(verifyCode(email, readLatestCode(email)))).toBe('ok');
});

test.each(['known', 'unknown'])(
  'the sixth request for a %s address is throttled',
  async kind => {
    const email =
      kind === 'known'
        ? (await createUser()).email
        : 'throttled@northfield.example';
    const outcomes = await Promise.all(
      Array.from({ length: 6 }, () => getOutcome(requestCode(email))),
    );
    expect(outcomes.filter(outcome => outcome !== 'ok')).toEqual([
      'auth.tooManyRequests',
    ]);
  },
);

test('an unknown address gets no message, and the answers of a known one', async () => {
  const email = 'unknown@northfield.example';
  expect(await requestCode(email)).toBeNull();
  expect(await getOutcome(verifyCode(email, '123456'))).toBe('auth.wrongCode');
  expect(backend.smtp.listMessagesTo(email)).toEqual([]);
});

test('a user with a phone number gets the code through the SMS gateway', async () => {
  const { email } = await createUser({ phone: '+447700900123' });
  await requestCode(email);
  expect(
    await getOutcome(
      verifyCode(email, readLatestCode('447700900123@sms.example')),
    ),
  ).toBe('ok');
  expect(backend.smtp.listMessagesTo(email)).toEqual([]);
});

test('an unreachable mail server is reported for known and unknown addresses alike', async ({
  onTestFinished,
}) => {
  const { email } = await createUser();
  await backend.smtp.stop();
  onTestFinished(() => backend.smtp.restart());
  const outcomes = await Promise.all([
    getOutcome(requestCode(email)),
    getOutcome(requestCode('other@northfield.example')),
  ]);
  expect(outcomes).toEqual([
    'auth.deliveryUnavailable',
    'auth.deliveryUnavailable',
  ]);
});
