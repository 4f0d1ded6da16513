import type { GlobalOptions } from 'firebase-functions/v2';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import {
  HttpsError,
  onCall,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import {
  DomainError,
  ERROR_KINDS,
  toErrorDetails,
} from '../../../domain/common/DomainError';
import type { ErrorKind } from '../../../domain/common/errors';
import { JOBS } from '../../../domain/common/Job';
import { runJob } from '../jobs/runJob';
import type { CallableEndpoint, Endpoint, ScheduleEndpoint } from './Endpoint';
import { logFailure, runWithSafeErrors } from './logFailure';
import { RESOURCE_PROFILES, type ResourceProfile } from './resourceProfiles';
import type { Services } from './Services';

const STATUS_BY_KIND: Record<ErrorKind, FunctionsErrorCode> = {
  invalid: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  denied: 'permission-denied',
  notFound: 'not-found',
  conflict: 'aborted',
  refused: 'failed-precondition',
  rateLimited: 'resource-exhausted',
  unavailable: 'unavailable',
};

export interface FunctionsOptions {
  /** Called on each invocation, because secrets can't be read while functions are being deployed. */
  getServices(): Services;
  secrets: string[];
  /** Defaults to us-central1. */
  region?: GlobalOptions['region'];
}

function getRuntimeOptions(
  profile: ResourceProfile,
  { secrets, region }: FunctionsOptions,
) {
  return { ...RESOURCE_PROFILES[profile], secrets, ...(region && { region }) };
}

export function createCallableFunction(
  endpoint: CallableEndpoint,
  options: FunctionsOptions,
) {
  return onCall(getRuntimeOptions(endpoint.profile, options), async request => {
    const userId = request.auth?.uid ?? null;
    try {
      return await endpoint.handle(options.getServices(), userId, request.data);
    } catch (error) {
      if (!(error instanceof DomainError)) {
        logFailure(
          `Callable failed: name=${endpoint.contract.name} userId=${userId}`,
          error,
        );
      }
      const details = toErrorDetails(error);
      throw new HttpsError(
        STATUS_BY_KIND[ERROR_KINDS[details.code]],
        details.code,
        details,
      );
    }
  });
}

function createScheduledFunction(
  endpoint: ScheduleEndpoint,
  options: FunctionsOptions,
) {
  return onSchedule(
    {
      ...getRuntimeOptions(endpoint.profile, options),
      schedule: endpoint.schedule,
      timeZone: 'Etc/UTC',
    },
    () =>
      runWithSafeErrors(`Schedule failed: name=${endpoint.name}`, () =>
        endpoint.run(options.getServices()),
      ),
  );
}

function createJobTrigger(endpoints: Endpoint[], options: FunctionsOptions) {
  return onDocumentWritten(
    {
      ...getRuntimeOptions('compute', options),
      document: `${JOBS.name}/{jobId}`,
      // Without redelivery, a job whose worker dies before claiming it stays queued.
      retry: true,
    },
    async event => {
      const job = event.data?.after;
      if (job?.get('status') === 'queued') {
        await runWithSafeErrors(`Job run failed: jobId=${job.id}`, () =>
          runJob(options.getServices(), endpoints, job.id),
        );
      }
    },
  );
}

/** The Cloud Functions to export, by name. */
export function createFunctions(
  endpoints: Endpoint[],
  options: FunctionsOptions,
): Record<string, unknown> {
  const functionsByName: Record<string, unknown> = {
    runJob: createJobTrigger(endpoints, options),
  };
  for (const endpoint of endpoints) {
    if (endpoint.type === 'callable') {
      functionsByName[endpoint.contract.name] = createCallableFunction(
        endpoint,
        options,
      );
    } else if (endpoint.type === 'schedule') {
      functionsByName[endpoint.name] = createScheduledFunction(
        endpoint,
        options,
      );
    }
  }
  return functionsByName;
}
