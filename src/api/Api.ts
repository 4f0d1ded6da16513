import { httpsCallable } from 'firebase/functions';
import type {
  Contract,
  ContractInput,
  ContractOutput,
} from '../../domain/common/contract';
import type { FirebaseClients } from './FirebaseClients';
import { toDomainError } from './toDomainError';

/** How long a spinner shows before it gives way to Retry. */
export const DEFAULT_TIMEOUT_MS = 20_000;

export interface CallOptions {
  timeoutMs?: number;
}

export interface Api {
  /** Makes one attempt, and rejects only with a DomainError. */
  call<C extends Contract>(
    contract: C,
    input: ContractInput<C>,
    options?: CallOptions,
  ): Promise<ContractOutput<C>>;
}

/** The callable protocol encodes `undefined` as null, which an optional schema field rejects. */
function omitUndefined(input: unknown): unknown {
  return JSON.parse(JSON.stringify(input ?? null));
}

export function createApi({
  auth,
  functions,
}: Pick<FirebaseClients, 'auth' | 'functions'>): Api {
  async function call<C extends Contract>(
    contract: C,
    input: ContractInput<C>,
    { timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {},
  ) {
    const callable = httpsCallable<unknown, ContractOutput<C>>(
      functions,
      contract.name,
      { timeout: timeoutMs },
    );
    try {
      await auth.authStateReady();
      // The SDK ignores a failed token refresh and calls anonymously, which would look like a refusal.
      await auth.currentUser?.getIdToken();
      return (await callable(omitUndefined(input))).data;
    } catch (error) {
      throw toDomainError(error);
    }
  }
  return { call };
}
