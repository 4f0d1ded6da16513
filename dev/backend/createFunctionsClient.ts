import { randomUUID } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import type {
  Contract,
  ContractInput,
  ContractOutput,
} from '../../domain/common/contract';
import {
  DomainError,
  isErrorCode,
  type ErrorDetails,
} from '../../domain/common/DomainError';
import { getAuthEmulatorUrl, requestEmulator } from '../servers/emulatorHosts';
import { LOOPBACK_HOST } from '../servers/startHttpServer';

/** Null is a signed-out caller. */
export type Caller = { id: string } | null;

type WithOptionalCommandId<Input> = Input extends { commandId: string }
  ? Omit<Input, 'commandId'> & { commandId?: string }
  : Input;

export type CallInput<C extends Contract> = WithOptionalCommandId<
  ContractInput<C>
>;

export interface FunctionsClient {
  /** Calls a function over HTTP. Adds a new `commandId` unless `input` has one, and throws a refusal as a DomainError. */
  call<C extends Contract>(
    caller: Caller,
    contract: C,
    input: CallInput<C>,
  ): Promise<ContractOutput<C>>;
  /** Like `call`, but sends `data` untyped and unchanged. */
  callUnchecked(caller: Caller, name: string, data: unknown): Promise<unknown>;
  getIdToken(userId: string): Promise<string>;
}

interface CallableResponse {
  result?: unknown;
  error?: { details?: ErrorDetails };
}

async function createIdToken(auth: Auth, userId: string): Promise<string> {
  const { idToken } = await requestEmulator<{ idToken: string }>(
    'POST',
    new URL(
      '/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator',
      getAuthEmulatorUrl(),
    ),
    { token: await auth.createCustomToken(userId), returnSecureToken: true },
  );
  return idToken;
}

/** Leaves `input` unchanged if the contract is strict and has no `commandId`. */
function addCommandId(contract: Contract, input: unknown): unknown {
  if (typeof input !== 'object' || input === null) {
    return input;
  }
  const command = { commandId: randomUUID(), ...input };
  const issues = contract.input.safeParse(command).error?.issues ?? [];
  const isRejected = issues.some(
    issue =>
      issue.code === 'unrecognized_keys' && issue.keys.includes('commandId'),
  );
  return isRejected ? input : command;
}

async function readResult(name: string, response: Response): Promise<unknown> {
  const body = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  const { result, error }: CallableResponse = isJson ? JSON.parse(body) : {};
  if (response.ok) {
    return result;
  }
  if (isErrorCode(error?.details?.code)) {
    throw new DomainError(error.details.code, error.details.params);
  }
  throw new Error(
    `Call failed: name=${name} status=${response.status} body=${body}`,
  );
}

export function createFunctionsClient(
  auth: Auth,
  port: number,
  projectId: string,
): FunctionsClient {
  const baseUrl = `http://${LOOPBACK_HOST}:${port}/${projectId}/us-central1`;
  const idTokensByUserId = new Map<string, Promise<string>>();

  function getIdToken(userId: string): Promise<string> {
    const idToken = idTokensByUserId.get(userId) ?? createIdToken(auth, userId);
    idTokensByUserId.set(userId, idToken);
    return idToken;
  }

  async function callUnchecked(caller: Caller, name: string, data: unknown) {
    const headers = new Headers({ 'Content-Type': 'application/json' });
    if (caller) {
      headers.set('Authorization', `Bearer ${await getIdToken(caller.id)}`);
    }
    const body = JSON.stringify({ data: data ?? null });
    return readResult(
      name,
      await fetch(`${baseUrl}/${name}`, { method: 'POST', headers, body }),
    );
  }

  async function call<C extends Contract>(
    caller: Caller,
    contract: C,
    input: CallInput<C>,
  ) {
    const result = await callUnchecked(
      caller,
      contract.name,
      addCommandId(contract, input),
    );
    return result as ContractOutput<C>;
  }

  return { call, callUnchecked, getIdToken };
}
