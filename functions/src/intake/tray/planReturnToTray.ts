import type { WriteBatch } from 'firebase-admin/firestore';
import {
  INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import type { MailItem } from '../../../../domain/mail/MailItem';
import { getDocumentRef } from '../../runtime/collections';
import type { CallContext } from '../../runtime/Services';
import { REGISTERED_ENTRIES, stagePageLock } from './entryStore';

/**
 * The writes that put a deleted item's entry among those set aside, or null if
 * the item didn't come from the tray. The entry shares the item's stored files,
 * so the caller must not remove them.
 */
export async function planReturnToTray(
  context: CallContext,
  item: MailItem,
): Promise<((batch: WriteBatch) => void) | null> {
  const { caller, firestore, now, reader } = context;
  const registered = await reader.find(REGISTERED_ENTRIES, item.id);
  if (!registered) {
    return null;
  }
  const entry: IntakeEntry = {
    ...registered,
    status: 'setAside',
    isAwaitingText: false,
    setAside: {
      reason: null,
      cancelledReference: item.reference,
      userName: caller.displayName,
      at: now,
    },
  };
  return batch => {
    batch.set(getDocumentRef(firestore, INTAKE_ENTRIES, entry.id), entry);
    batch.delete(getDocumentRef(firestore, REGISTERED_ENTRIES, item.id));
    stagePageLock(context, batch, entry, false);
  };
}
