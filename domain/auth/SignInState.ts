import { MINUTE_MS } from '../common/calendar';
import { DomainError } from '../common/DomainError';
import { CODE_LIFETIME_MINUTES } from './contracts';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;
const MAX_REQUEST_COUNT = 5;
const REQUEST_WINDOW_MS = 15 * MINUTE_MS;

/** The sign-in attempts of one address. It is kept for unknown addresses too, so they behave like known ones. */
export interface SignInState {
  codeHash: string | null;
  codeExpiresAt: number;
  failureCount: number;
  lockedUntil: number;
  /** The code requests within the throttling window, oldest first. */
  requestTimes: number[];
}

export const INITIAL_SIGN_IN_STATE: SignInState = {
  codeHash: null,
  codeExpiresAt: 0,
  failureCount: 0,
  lockedUntil: 0,
  requestTimes: [],
};

function getWaitParams(until: number, now: number) {
  return { minutes: Math.ceil((until - now) / MINUTE_MS) };
}

function assertNotLocked(state: SignInState, now: number): void {
  if (now < state.lockedUntil) {
    throw new DomainError(
      'auth.lockedOut',
      getWaitParams(state.lockedUntil, now),
    );
  }
}

/** Replaces the code. The failure count stays. */
export function issueCode(
  state: SignInState,
  codeHash: string,
  now: number,
): SignInState {
  assertNotLocked(state, now);
  const requestTimes = state.requestTimes.filter(
    time => now - time < REQUEST_WINDOW_MS,
  );
  if (requestTimes.length >= MAX_REQUEST_COUNT) {
    throw new DomainError(
      'auth.tooManyRequests',
      getWaitParams(Math.min(...requestTimes) + REQUEST_WINDOW_MS, now),
    );
  }
  return {
    ...state,
    codeHash,
    codeExpiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
    requestTimes: [...requestTimes, now],
  };
}

/** The caller must store `state` before it reveals `error`, or racing guesses would go uncounted. */
export function attemptCode(
  state: SignInState,
  codeHash: string,
  now: number,
): { state: SignInState; error: DomainError | null } {
  assertNotLocked(state, now);
  if (state.codeHash === null || now >= state.codeExpiresAt) {
    throw new DomainError('auth.expiredCode');
  }
  if (codeHash === state.codeHash) {
    return { state: INITIAL_SIGN_IN_STATE, error: null };
  }
  const failureCount = state.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    return {
      state: { ...state, failureCount },
      error: new DomainError('auth.wrongCode'),
    };
  }
  const lockedUntil = now + LOCKOUT_MS;
  return {
    state: { ...state, codeHash: null, failureCount: 0, lockedUntil },
    error: new DomainError('auth.lockedOut', getWaitParams(lockedUntil, now)),
  };
}
