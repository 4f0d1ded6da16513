import { createHmac } from 'node:crypto';
import {
  INITIAL_SIGN_IN_STATE,
  type SignInState,
} from '../../../domain/auth/SignInState';
import { defineCollection } from '../../../domain/common/collection';
import { getDocumentRef } from '../runtime/collections';
import { retryOnContention } from '../runtime/contention';
import { buildExpiry } from '../runtime/expiry';
import type { WorkContext } from '../runtime/Services';

/** Longer than a code, a lock-out and the throttling window. */
const STATE_RETENTION_DAYS = 1;

export const SIGN_IN_CODES = defineCollection<SignInState>('signInCodes');

/** Keyed, because a plain hash of six digits could be reversed by trying them all. */
export function hashWithSecret(
  { settings }: WorkContext,
  ...parts: string[]
): string {
  return createHmac('sha256', settings.SERVER_SECRET)
    .update(parts.join('\n'))
    .digest('hex');
}

/** Stores the state that `transition` returns, atomically with respect to other attempts on `email`. */
export function updateSignInState<Result extends { state: SignInState }>(
  workContext: WorkContext,
  email: string,
  transition: (state: SignInState, now: number) => Result,
): Promise<Result> {
  const id = hashWithSecret(workContext, email);
  const stateRef = getDocumentRef(workContext.firestore, SIGN_IN_CODES, id);
  return retryOnContention(workContext, async ({ reader, now }) => {
    const storedState = await reader.find(SIGN_IN_CODES, id);
    const result = transition(storedState ?? INITIAL_SIGN_IN_STATE, now);
    const state = {
      ...result.state,
      ...buildExpiry(now, STATE_RETENTION_DAYS),
    };
    if (storedState) {
      await stateRef.update(state, reader.getPrecondition(SIGN_IN_CODES, id));
    } else {
      await stateRef.create(state);
    }
    return result;
  });
}
