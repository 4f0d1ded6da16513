import type { Transaction, WriteBatch } from 'firebase-admin/firestore';
import { v5 as uuidV5 } from 'uuid';
import { defineCollection } from '../../../domain/common/collection';
import { DomainError } from '../../../domain/common/DomainError';
import type {
  IssuedReference,
  ReferenceSeries,
} from '../../../domain/common/reference';
import { commitWithReference } from '../references/commitWithReference';
import { getDocumentRef } from './collections';
import { retryOnContention } from './contention';
import { buildExpiry, type Expiring } from './expiry';
import type { CallContext } from './Services';

/** Longer than a device plausibly stays offline between a lost response and its retry. */
const RECORD_RETENTION_DAYS = 90;

/** Committed with a command's writes, so that a repeat returns `result` and writes nothing. */
interface CommandRecord {
  callableName: string;
  result: unknown;
  at: number;
}

export const COMMANDS = defineCollection<CommandRecord>('commands');

/** The writes of a command. `stage` may run more than once, so it must only add to `batch`. */
export type CommandPlan<Result> =
  | { series?: undefined; stage(batch: WriteBatch): Result }
  | {
      series: ReferenceSeries;
      stage(batch: WriteBatch, issued: IssuedReference): Result;
    };

/** An id that is the same on every repeat of a command, and that no other caller can produce. */
export function deriveId(
  { caller }: Pick<CallContext, 'caller'>,
  commandId: string,
  label: string,
): string {
  return uuidV5(`${caller.id}/${label}`, commandId);
}

export function getCommandRecordId(userId: string, commandId: string): string {
  return `${commandId}-${userId}`;
}

function readRecordedResult<Result>(
  context: CallContext,
  record: CommandRecord,
): Result {
  if (record.callableName !== context.callableName) {
    throw new DomainError('common.commandIdReused');
  }
  return record.result as Result;
}

function buildRecord(
  context: CallContext,
  result: unknown,
): CommandRecord & Expiring {
  return {
    callableName: context.callableName,
    result,
    at: context.now,
    ...buildExpiry(context.now, RECORD_RETENTION_DAYS),
  };
}

/**
 * Runs a command exactly once, without locks. `buildPlan` reads through the
 * context it is given, and guards its updates with `reader.getPrecondition`.
 * If a precondition fails, it is called again with fresh reads.
 */
export function runCommand<Result>(
  callContext: CallContext,
  commandId: string,
  buildPlan: (context: CallContext) => Promise<CommandPlan<Result>>,
): Promise<Result> {
  const recordId = getCommandRecordId(callContext.caller.id, commandId);
  const recordRef = getDocumentRef(callContext.firestore, COMMANDS, recordId);
  return retryOnContention(callContext, async context => {
    const record = await context.reader.find(COMMANDS, recordId);
    if (record) {
      return readRecordedResult<Result>(context, record);
    }
    function stageRecord(batch: WriteBatch, result: Result): Result {
      batch.create(recordRef, buildRecord(context, result));
      return result;
    }

    let plan: CommandPlan<Result>;
    try {
      plan = await buildPlan(context);
    } catch (error) {
      // A concurrent repeat may have committed after `record` was read, and caused this refusal.
      const lateRecord = (await recordRef.get()).data();
      if (!lateRecord) {
        throw error;
      }
      return readRecordedResult<Result>(context, lateRecord);
    }
    if (plan.series) {
      return commitWithReference(
        context.firestore,
        plan.series,
        (batch, issued) => stageRecord(batch, plan.stage(batch, issued)),
      );
    }
    const batch = context.firestore.batch();
    const result = stageRecord(batch, plan.stage(batch));
    await batch.commit();
    return result;
  });
}

/** Runs a command exactly once in a locking transaction, for invariants that span queries. */
export function runTransactionalCommand<Result>(
  context: CallContext,
  commandId: string,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const recordRef = getDocumentRef(
    context.firestore,
    COMMANDS,
    getCommandRecordId(context.caller.id, commandId),
  );
  return context.firestore.runTransaction(async transaction => {
    const record = (await transaction.get(recordRef)).data();
    if (record) {
      return readRecordedResult<Result>(context, record);
    }
    const result = await execute(transaction);
    transaction.create(recordRef, buildRecord(context, result));
    return result;
  });
}
