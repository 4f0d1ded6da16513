import pMap from 'p-map';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { buildUser } from '../../dev/backend/builders';
import type { Caller } from '../../dev/backend/createFunctionsClient';
import {
  DomainError,
  ERROR_KINDS,
  isErrorCode,
} from '../../domain/common/DomainError';
import { USERS, type Role, type User } from '../../domain/organisation/User';
import { ENDPOINTS } from '../../functions/src/endpoints';
import { setUpBackend } from '../support/setUpBackend';
import * as adminCases from './guards/adminCases';
import {
  EVERYONE,
  NO_SITE_RECORD,
  type CallableCase,
} from './guards/CallableCase';
import * as formCases from './guards/formCases';
import * as intakeCases from './guards/intakeCases';
import {
  listMalformedValues,
  listMutations,
  listOversizedValues,
} from './guards/listMutations';
import * as mailCases from './guards/mailCases';
import * as reportCases from './guards/reportCases';

const CASE_FACTORIES = [
  mailCases,
  formCases,
  intakeCases,
  reportCases,
  adminCases,
].flatMap(factories => Object.values(factories));
const CONCURRENT_CALL_COUNT = 8;

const fixture = await setUpBackend({ triggersJobs: false });
const { backend, users, units } = fixture;
const deactivatedUsers = EVERYONE.map(role =>
  buildUser(units.finance, { role, active: false }),
);
const otherSiteUsers = [
  users.branchManager,
  ...EVERYONE.filter(role => role !== 'manager').map(role =>
    buildUser(units.branch, { role }),
  ),
];
await backend.putDocuments(USERS, [...deactivatedUsers, ...otherSiteUsers]);

const cases: CallableCase[] = [];
for (const createCases of CASE_FACTORIES) {
  cases.push(...(await createCases(fixture)));
}
const protectedCases = cases.filter(({ roles }) => roles !== null);

interface Call extends Pick<CallableCase, 'contract' | 'otherSite'> {
  label: string;
  caller: Caller;
  input: unknown;
}

function allowsRole({ roles }: CallableCase, role: Role): boolean {
  return roles?.includes(role) ?? true;
}

function buildCall(callableCase: CallableCase, caller: User | null): Call {
  return {
    ...callableCase,
    caller,
    label: `${callableCase.contract.name} as ${caller?.role ?? 'nobody'}`,
  };
}

function buildPermittedCall(callableCase: CallableCase): Call {
  const role = callableCase.roles?.[0];
  return buildCall(
    callableCase,
    callableCase.caller ?? (role ? users[role] : null),
  );
}

/** The calls of every protected callable by those of `callers` whose role it allows. */
function listCallsByAllowedRoles(callers: User[]): Call[] {
  return protectedCases.flatMap(callableCase =>
    callers
      .filter(({ role }) => allowsRole(callableCase, role))
      .map(caller => buildCall(callableCase, caller)),
  );
}

/** Each outcome is the call's result, or the code of its refusal. */
function runCalls(calls: Call[], concurrency = CONCURRENT_CALL_COUNT) {
  return pMap(
    calls,
    async ({ label, caller, contract, input }) => ({
      label,
      outcome: await backend
        .callUnchecked(caller, contract.name, input)
        .catch(error =>
          error instanceof DomainError ? error.code : Promise.reject(error),
        ),
    }),
    { concurrency },
  );
}

async function listUnexpectedOutcomes(
  calls: Call[],
  isExpected: (outcome: unknown) => boolean,
) {
  expect(calls).not.toEqual([]);
  return (await runCalls(calls)).filter(({ outcome }) => !isExpected(outcome));
}

function isInputRefusal(outcome: unknown): boolean {
  return isErrorCode(outcome) && ERROR_KINDS[outcome] === 'invalid';
}

async function readServerState() {
  const collections = await backend.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.select().get()),
  );
  return {
    documents: snapshots.flatMap(({ docs }) =>
      docs.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`),
    ),
    objectKeys: backend.fileServer.bucket.listKeys(),
    messageCount: backend.smtp.messages.length,
  };
}

test('every callable has a case', () => {
  const callables = ENDPOINTS.filter(endpoint => endpoint.type === 'callable');

  expect(cases.map(({ contract }) => contract.name).sort()).toEqual(
    callables.map(({ contract }) => contract.name).sort(),
  );
});

describe('with no change to documents, files or e-mail', () => {
  let initialState: unknown;
  beforeAll(async () => {
    initialState = await readServerState();
  });
  afterEach(async () => {
    expect(await readServerState()).toEqual(initialState);
  });

  test('a signed-out caller is refused', async () => {
    const calls = protectedCases.map(callableCase =>
      buildCall(callableCase, null),
    );

    expect(
      await listUnexpectedOutcomes(calls, code => code === 'common.signedOut'),
    ).toEqual([]);
  });

  test('a deactivated user is refused', async () => {
    const calls = listCallsByAllowedRoles(deactivatedUsers);

    expect(
      await listUnexpectedOutcomes(
        calls,
        code => code === 'common.accountNotEnabled',
      ),
    ).toEqual([]);
  });

  test('a signed-in caller without a profile is refused', async () => {
    const stranger = buildUser(null);
    const calls = protectedCases.map(callableCase =>
      buildCall(callableCase, stranger),
    );

    expect(
      await listUnexpectedOutcomes(
        calls,
        code => code === 'common.accountNotEnabled',
      ),
    ).toEqual([]);
  });

  test('each wrong role is refused', async () => {
    const calls = protectedCases.flatMap(callableCase =>
      EVERYONE.filter(role => !allowsRole(callableCase, role)).map(role =>
        buildCall(callableCase, users[role]),
      ),
    );

    expect(
      await listUnexpectedOutcomes(calls, code => code === 'common.forbidden'),
    ).toEqual([]);
  });

  test('each allowed role gets as far as input validation', async () => {
    const calls = listCallsByAllowedRoles(
      EVERYONE.map(role => users[role]),
    ).map(call => ({ ...call, input: null }));

    expect(await listUnexpectedOutcomes(calls, isInputRefusal)).toEqual([]);
  });

  test('a user of another site gets nothing with real ids', async () => {
    const calls = listCallsByAllowedRoles(otherSiteUsers).filter(
      ({ otherSite }) => otherSite !== NO_SITE_RECORD,
    );

    expect(await runCalls(calls)).toMatchObject(
      calls.map(({ label, otherSite }) => ({ label, outcome: otherSite })),
    );
  });

  test.each([
    ['a malformed', listMalformedValues],
    ['an oversized', listOversizedValues],
  ])('%s value in any field is refused', async (_kind, listReplacements) => {
    const calls = cases.map(buildPermittedCall).flatMap(call =>
      listMutations(call.input, listReplacements).map(({ path, input }) => ({
        ...call,
        input,
        label: call.contract.name + path,
      })),
    );
    // Checked before any is sent, because an accepted host or port would be connected to.
    const acceptedCalls = calls.filter(
      ({ contract, input }) => contract.input.safeParse(input).success,
    );

    expect(acceptedCalls.map(({ label }) => label)).toEqual([]);
    expect(await listUnexpectedOutcomes(calls, isInputRefusal)).toEqual([]);
  });
});

test('the input of every case succeeds for a permitted caller', async () => {
  const outcomes = await runCalls(cases.map(buildPermittedCall), 1);

  expect(outcomes.filter(({ outcome }) => isErrorCode(outcome))).toEqual([]);
});
