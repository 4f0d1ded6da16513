import type { WriteBatch } from 'firebase-admin/firestore';
import type { Attachment } from '../../../domain/files/Attachment';
import { deleteMailContract } from '../../../domain/mail/contracts';
import {
  CANCELLED_REFERENCES,
  MAIL_ITEMS,
  type CancelledReference,
  type MailItem,
} from '../../../domain/mail/MailItem';
import { authorizeMove } from '../../../domain/mail/permissions';
import { markUnconfirmed } from '../files/markUnconfirmed';
import { removeAttachmentFiles } from '../files/removeAttachmentFiles';
import { REGISTERED_ENTRIES } from '../intake/tray/entryStore';
import { planReturnToTray } from '../intake/tray/planReturnToTray';
import { getDocumentRef } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import { runCommand } from '../runtime/runCommand';
import type { CallContext } from '../runtime/Services';
import {
  listMailAttachments,
  prefetchAttachments,
  stageRemovedAttachments,
} from './mailAttachments';
import { stageMailDeletion } from './stageMailChanges';

function buildCancelledReference(
  { caller, now }: CallContext,
  item: MailItem,
): CancelledReference {
  const {
    id,
    reference,
    year,
    sequence,
    registerSiteId,
    direction,
    createdAt,
  } = item;
  return {
    id,
    reference,
    year,
    sequence,
    registerSiteId,
    direction,
    createdAt,
    cancelledBy: caller.id,
    cancelledByName: caller.displayName,
    cancelledAt: now,
  };
}

/** The item's events stay: they hold no content, and they include the log of restricted views. */
export const deleteMail = defineCallable(
  deleteMailContract,
  {
    roles: ['clerk'],
    prefetch(reader, target) {
      reader.prefetch(MAIL_ITEMS, target.mailId);
      reader.prefetch(REGISTERED_ENTRIES, target.mailId);
      prefetchAttachments(reader, target);
    },
  },
  async (callContext, { commandId, mailId, version }) => {
    let orphanedFiles: Attachment[] = [];
    await runCommand(callContext, commandId, async context => {
      const { firestore, reader } = context;
      const item = await reader.get(MAIL_ITEMS, mailId);
      authorizeMove(
        context.caller,
        item,
        { action: 'delete', version },
        context.now,
      );
      const [attachments, stageReturnToTray] = await Promise.all([
        listMailAttachments(context, item),
        planReturnToTray(context, item),
      ]);
      // A tray entry shares its stored files with the item.
      orphanedFiles = stageReturnToTray ? [] : attachments;
      await markUnconfirmed(context, orphanedFiles);
      return {
        stage(batch: WriteBatch) {
          stageMailDeletion(context, batch, item);
          batch.create(
            getDocumentRef(firestore, CANCELLED_REFERENCES, mailId),
            buildCancelledReference(context, item),
          );
          stageRemovedAttachments(context, batch, attachments);
          stageReturnToTray?.(batch);
          return null;
        },
      };
    });
    await removeAttachmentFiles(callContext, orphanedFiles);
    return null;
  },
);
