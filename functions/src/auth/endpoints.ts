import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  CODE_LENGTH,
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { attemptCode, issueCode } from '../../../domain/auth/SignInState';
import { DomainError } from '../../../domain/common/DomainError';
import { USERS, type User } from '../../../domain/organisation/User';
import { getCollection, listDocuments } from '../runtime/collections';
import { definePublicCallable, type Endpoint } from '../runtime/Endpoint';
import type { Services } from '../runtime/Services';
import { deliverCode } from './deliverCode';
import { hashWithSecret, updateSignInState } from './signInStore';

/** Hides the time that sending takes, which would tell known addresses from unknown ones. */
const MIN_DELIVERY_DURATION_MS = 500;

async function findUserByEmail(
  { firestore }: Services,
  email: string,
): Promise<User | null> {
  const [user] = await listDocuments(
    getCollection(firestore, USERS).where('email', '==', email).limit(1),
  );
  return user ?? null;
}

const requestCode = definePublicCallable(
  requestCodeContract,
  async (context, { email, language }) => {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const codeHash = hashWithSecret(context, email, code);
    const [user] = await Promise.all([
      findUserByEmail(context, email),
      updateSignInState(context, email, (state, now) => ({
        state: issueCode(state, codeHash, now),
      })),
    ]);
    await Promise.all([
      deliverCode(context, user, code, language),
      sleep(MIN_DELIVERY_DURATION_MS),
    ]);
    return null;
  },
);

const verifyCode = definePublicCallable(
  verifyCodeContract,
  async (context, { email, code }) => {
    const codeHash = hashWithSecret(context, email, code);
    const [user, { error }] = await Promise.all([
      findUserByEmail(context, email),
      updateSignInState(context, email, (state, now) =>
        attemptCode(state, codeHash, now),
      ),
    ]);
    if (error || !user) {
      throw error ?? new DomainError('auth.wrongCode');
    }
    return { token: await context.auth.createCustomToken(user.authSubject) };
  },
);

export const authEndpoints: Endpoint[] = [requestCode, verifyCode];
