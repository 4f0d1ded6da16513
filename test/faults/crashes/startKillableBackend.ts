import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import pRetry from 'p-retry';
import type { FunctionsClient } from '../../../dev/backend/createFunctionsClient';
import { createCacheDirectory } from '../../../dev/createCacheDirectory';
import { LOOPBACK_HOST } from '../../../dev/servers/startHttpServer';
import { DomainError } from '../../../domain/common/DomainError';
import { setUpEmptyBackend } from '../../support/setUpBackend';
import type { CrashPoint } from '../processes/childProtocol';
import { ServerProcess } from '../processes/ServerProcess';
import type { SmtpChildOptions } from '../processes/smtpChild';
import { startFunctionsProcess } from '../processes/startFunctionsProcess';
import type { StorageChildOptions } from '../processes/storageChild';

const RETRY_OPTIONS = {
  retries: Infinity,
  minTimeout: 100,
  maxTimeout: 500,
  randomize: true,
  maxRetryTime: 300_000,
};

export type CrashPlan = Record<'functions' | 'smtp' | 'storage', CrashPoint[]>;

/** Retries as the app does: after any failure but a refusal. */
export function retryUntilAnswered<Result>(
  attempt: () => Promise<Result>,
): Promise<Result> {
  return pRetry(attempt, {
    ...RETRY_OPTIONS,
    shouldRetry: ({ error }) =>
      !(error instanceof DomainError) || error.kind === 'unavailable',
  });
}

/** Every attempt of a call carries the same command id. */
export function addRetries(client: FunctionsClient): FunctionsClient {
  return {
    ...client,
    call(caller, contract, input) {
      const command = Object.assign({ commandId: randomUUID() }, input);
      return retryUntilAnswered(() => client.call(caller, contract, command));
    },
  };
}

/** Runs the functions, the SMTP server and the storage server as child processes, for this test file. */
export async function startKillableBackend(plan: CrashPlan) {
  const directory = createCacheDirectory('faults');
  const logPath = path.join(directory, 'subjects.log');
  const secretAccessKey = randomBytes(20).toString('hex');
  const [smtp, storage] = await Promise.all([
    ServerProcess.start<SmtpChildOptions>(
      'smtpChild.ts',
      { logPath },
      plan.smtp,
    ),
    ServerProcess.start<StorageChildOptions>(
      'storageChild.ts',
      { directory, secretAccessKey },
      plan.storage,
    ),
  ]);
  const backend = await setUpEmptyBackend({
    triggersJobs: false,
    settings: {
      SMTP_PORT: String(smtp.port),
      STORAGE_ENDPOINT: `http://${LOOPBACK_HOST}:${storage.port}`,
      STORAGE_SECRET_ACCESS_KEY: secretAccessKey,
    },
  });
  backend.addCleanup(async () => {
    await Promise.all([smtp.stop(), storage.stop()]);
    await rm(directory, { recursive: true });
  });
  const { server: functions, client } = await startFunctionsProcess(
    backend,
    plan.functions,
  );

  return {
    /** Serves calls and schedules from the test's own process, on the same data and servers. */
    backend,
    /** Sends its calls to the functions' child process, with retries. */
    killableBackend: { ...backend, ...addRetries(client) },
    servers: { functions, smtp, storage },
    /** Counts the accepted messages whose subject has `reference`. */
    countMessages: (reference: string) =>
      readFileSync(logPath, 'utf8')
        .split('\n')
        .filter(subject => subject.includes(reference)).length,
  };
}
