import type { z } from 'zod';
import type { Contract } from '../../../domain/common/contract';
import { DomainError } from '../../../domain/common/DomainError';
import type { Job } from '../../../domain/common/Job';
import { parseInput } from '../../../domain/common/schemas';
import {
  hasAnyRole,
  USERS,
  type Role,
} from '../../../domain/organisation/User';
import type { DocumentReader } from './DocumentReader';
import type { ResourceProfile } from './resourceProfiles';
import { COMMANDS, getCommandRecordId } from './runCommand';
import {
  createWorkContext,
  type CallContext,
  type Services,
  type WorkContext,
} from './Services';

export interface CallableEndpoint {
  type: 'callable';
  contract: Contract;
  /** Null when no sign-in is needed. */
  roles: readonly Role[] | null;
  profile: ResourceProfile;
  handle(
    services: Services,
    userId: string | null,
    data: unknown,
  ): Promise<unknown>;
}

export interface ScheduleEndpoint {
  type: 'schedule';
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  profile: ResourceProfile;
  run(services: Services): Promise<void>;
}

export type JobStepResult<Cursor, Result> =
  | {
      isDone: false;
      cursor: Cursor;
      doneCount: number;
      totalCount: number | null;
    }
  | { isDone: true; result: Result };

export interface JobEndpoint<
  Input = unknown,
  Cursor = unknown,
  Result = unknown,
> {
  type: 'job';
  kind: string;
  /** Must be idempotent and finish within a minute: after a crash it runs again from the same cursor. */
  runStep(
    context: WorkContext,
    job: Job<Input, Cursor, Result>,
  ): Promise<JobStepResult<Cursor, Result>>;
}

export type Endpoint = CallableEndpoint | ScheduleEndpoint | JobEndpoint;

interface CallableOptions<Input> {
  /** The caller needs one of these. */
  roles: readonly Role[];
  profile?: ResourceProfile;
  /** Names documents to read in the same request as the caller's profile. */
  prefetch?(reader: DocumentReader, input: Input): void;
}

function hasCommandId(input: unknown): input is { commandId: string } {
  return typeof input === 'object' && input !== null && 'commandId' in input;
}

async function authorizeCaller(
  reader: DocumentReader,
  userId: string,
  roles: readonly Role[],
) {
  const caller = await reader.find(USERS, userId);
  if (!caller?.active) {
    throw new DomainError('common.accountNotEnabled');
  }
  if (!hasAnyRole(caller, roles)) {
    throw new DomainError('common.forbidden');
  }
  return caller;
}

/** Refuses, in this order: a signed-out caller, an inactive one, a wrong role, invalid input. */
export function defineCallable<Schema extends z.ZodType, Output>(
  contract: Contract<Schema, Output>,
  options: CallableOptions<z.output<Schema>>,
  handler: (
    context: CallContext,
    input: z.output<Schema>,
  ) => Promise<NoInfer<Output>>,
): CallableEndpoint {
  async function handle(
    services: Services,
    userId: string | null,
    data: unknown,
  ) {
    if (!userId) {
      throw new DomainError('common.signedOut');
    }
    const context = createWorkContext(services);
    const parsed = contract.input.safeParse(data);
    if (parsed.success) {
      options.prefetch?.(context.reader, parsed.data);
    }
    if (hasCommandId(parsed.data)) {
      context.reader.prefetch(
        COMMANDS,
        getCommandRecordId(userId, parsed.data.commandId),
      );
    }
    const caller = await authorizeCaller(context.reader, userId, options.roles);
    const input = parsed.success
      ? parsed.data
      : parseInput(contract.input, data);
    return handler({ ...context, caller, callableName: contract.name }, input);
  }
  return {
    type: 'callable',
    contract,
    roles: options.roles,
    profile: options.profile ?? 'light',
    handle,
  };
}

export function definePublicCallable<Schema extends z.ZodType, Output>(
  contract: Contract<Schema, Output>,
  handler: (
    context: WorkContext,
    input: z.output<Schema>,
  ) => Promise<NoInfer<Output>>,
): CallableEndpoint {
  return {
    type: 'callable',
    contract,
    roles: null,
    profile: 'light',
    handle: async (services, _userId, data) =>
      handler(createWorkContext(services), parseInput(contract.input, data)),
  };
}

export function defineSchedule(
  options: Pick<ScheduleEndpoint, 'name' | 'schedule' | 'profile'>,
  handler: (context: WorkContext) => Promise<void>,
): ScheduleEndpoint {
  return {
    type: 'schedule',
    ...options,
    run: services => handler(createWorkContext(services)),
  };
}

export function defineJob<Input, Cursor, Result>(
  kind: string,
  runStep: JobEndpoint<Input, Cursor, Result>['runStep'],
): JobEndpoint<Input, Cursor, Result> {
  return { type: 'job', kind, runStep };
}
