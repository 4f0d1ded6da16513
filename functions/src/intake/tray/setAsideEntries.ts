import type { WriteBatch } from 'firebase-admin/firestore';
import { removeDuplicates } from '../../../../domain/common/arrays';
import {
  restoreIntakeEntriesContract,
  setAsideIntakeEntriesContract,
} from '../../../../domain/intake/contracts';
import {
  OPEN_INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import { getDocumentRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import { runCommand } from '../../runtime/runCommand';
import type { CallContext } from '../../runtime/Services';
import { loadOpenEntry } from './entryStore';

function updateEntries(
  callContext: CallContext,
  input: { commandId: string; entryIds: string[] },
  fields: Pick<IntakeEntry, 'status' | 'setAside'>,
): Promise<null> {
  const entryIds = removeDuplicates(input.entryIds);
  return runCommand(callContext, input.commandId, async context => {
    await Promise.all(entryIds.map(id => loadOpenEntry(context, id)));
    return {
      stage(batch: WriteBatch) {
        for (const id of entryIds) {
          batch.update(
            getDocumentRef(context.firestore, OPEN_INTAKE_ENTRIES, id),
            fields,
            context.reader.getPrecondition(OPEN_INTAKE_ENTRIES, id),
          );
        }
        return null;
      },
    };
  });
}

export const setAsideIntakeEntries = defineCallable(
  setAsideIntakeEntriesContract,
  { roles: ['clerk'] },
  (context, { reason, ...input }) =>
    updateEntries(context, input, {
      status: 'setAside',
      setAside: {
        reason,
        cancelledReference: null,
        userName: context.caller.displayName,
        at: context.now,
      },
    }),
);

export const restoreIntakeEntries = defineCallable(
  restoreIntakeEntriesContract,
  { roles: ['clerk'] },
  (context, input) =>
    updateEntries(context, input, { status: 'waiting', setAside: null }),
);
