import { randomUUID } from 'node:crypto';
import type { CallInput } from '../../../dev/backend/createFunctionsClient';
import type { Contract } from '../../../domain/common/contract';
import type { ErrorCode } from '../../../domain/common/DomainError';
import type { Role, User } from '../../../domain/organisation/User';

export const ADMINS: Role[] = ['admin'];
export const CLERKS: Role[] = ['clerk'];
export const REGISTRY: Role[] = ['clerk', 'admin'];
export const SUPERVISORS: Role[] = ['manager', 'admin'];
export const MAIL_STAFF: Role[] = ['manager', 'admin', 'clerk', 'processor'];
export const EVERYONE: Role[] = ['employee', ...MAIL_STAFF];

/** For a callable whose input names nothing that belongs to a site. */
export const NO_SITE_RECORD = null;

interface Expectations {
  /** Written here, not imported, so that a change in the product's lists fails a test. Null needs no sign-in. */
  roles: Role[] | null;
  /** What each of `roles` gets at another site: an error code, or a result that matches this. */
  otherSite: ErrorCode | object | typeof NO_SITE_RECORD;
  /** For whom `input` succeeds. Defaults to the user of the first role. */
  caller?: User;
}

export interface CallableCase extends Expectations {
  contract: Contract;
  input: object;
}

/** `input` is valid, and names records of the headquarters. */
export function defineCase<C extends Contract>(
  contract: C,
  expectations: Expectations,
  input: CallInput<C>,
): CallableCase {
  const needsCommandId = !contract.input.safeParse(input).success;
  return {
    ...expectations,
    contract,
    input: Object.assign(
      needsCommandId ? { commandId: randomUUID() } : {},
      input,
    ),
  };
}
