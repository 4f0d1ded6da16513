import type { WriteBatch } from 'firebase-admin/firestore';
import { getDateInTimeZone } from '../../../../domain/common/calendar';
import {
  DomainError,
  toErrorDetails,
} from '../../../../domain/common/DomainError';
import type { IssuedReference } from '../../../../domain/common/reference';
import {
  registerIntakeEntriesContract,
  registerIntakeEntryContract,
  type EntryOutcome,
  type EntryRegistration,
} from '../../../../domain/intake/contracts';
import {
  INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import type { RegistrationReceipt } from '../../../../domain/mail/contracts';
import { planRegistration } from '../../mail/planRegistration';
import { getDocumentRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import { deriveId, runCommand } from '../../runtime/runCommand';
import type { CallContext } from '../../runtime/Services';
import { buildAttachments } from './buildAttachments';
import {
  loadOpenEntry,
  REGISTERED_ENTRIES,
  stageClosedEntry,
  stagePageLock,
} from './entryStore';

/** The time of arrival, unless the clerk gives an earlier day, as for paper that was scanned late. */
async function resolveReceivedAt(
  { directory }: CallContext,
  entry: IntakeEntry,
  enteredAt: number,
): Promise<number> {
  const { timeZone } = await directory.getSite(entry.siteId);
  const arrivalDate = getDateInTimeZone(entry.receivedAt, timeZone);
  const enteredDate = getDateInTimeZone(enteredAt, timeZone);
  if (enteredDate > arrivalDate) {
    throw new DomainError('intake.receivedAfterArrival', {
      field: 'receivedAt',
    });
  }
  return enteredDate === arrivalDate ? entry.receivedAt : enteredAt;
}

/** The item, its reference and the closing of the entry are one commit, so only one clerk can succeed. */
function registerEntry(
  callContext: CallContext,
  commandId: string,
  { entryId, registration }: EntryRegistration,
): Promise<RegistrationReceipt> {
  return runCommand(callContext, commandId, async context => {
    const { caller, firestore, now } = context;
    const entry = await loadOpenEntry(context, entryId);
    if (entry.status === 'setAside') {
      throw new DomainError('intake.entrySetAside');
    }
    const mailId = deriveId(context, commandId, 'mail');
    const receivedAt = await resolveReceivedAt(
      context,
      entry,
      registration.receivedAt,
    );
    const plan = await planRegistration(context, {
      mailId,
      registration: { ...registration, receivedAt, body: entry.draft.body },
      attachments: buildAttachments(entry, { mailId, userId: caller.id, now }),
      emailThread: entry.emailThread,
    });
    return {
      series: plan.series,
      stage(batch: WriteBatch, issued: IssuedReference) {
        stageClosedEntry(context, batch, entry, issued.reference);
        stagePageLock(context, batch, entry, true);
        batch.create(
          getDocumentRef(firestore, REGISTERED_ENTRIES, mailId),
          entry,
        );
        return plan.stage(batch, issued);
      },
    };
  });
}

export const registerIntakeEntry = defineCallable(
  registerIntakeEntryContract,
  {
    roles: ['clerk'],
    prefetch: (reader, { entryId }) => reader.prefetch(INTAKE_ENTRIES, entryId),
  },
  (context, { commandId, ...item }) => registerEntry(context, commandId, item),
);

export const registerIntakeEntries = defineCallable(
  registerIntakeEntriesContract,
  { roles: ['clerk'], profile: 'transfer' },
  async (context, { commandId, items }) => {
    const outcomes: EntryOutcome[] = [];
    for (const item of items) {
      const { entryId } = item;
      try {
        const itemCommandId = deriveId(context, commandId, entryId);
        const { reference } = await registerEntry(context, itemCommandId, item);
        outcomes.push({ entryId, reference, error: null });
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        outcomes.push({
          entryId,
          reference: null,
          error: toErrorDetails(error),
        });
      }
    }
    return outcomes;
  },
);
