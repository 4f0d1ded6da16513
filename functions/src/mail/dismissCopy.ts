import type { WriteBatch } from 'firebase-admin/firestore';
import { dismissCopyContract } from '../../../domain/mail/contracts';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { removePendingCopy } from '../../../domain/mail/moves/routingMoves';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import { assertAtSite } from '../intake/assertAtSite';
import { defineCallable } from '../runtime/Endpoint';
import { runCommand } from '../runtime/runCommand';
import { prefetchMailItem } from './mailStore';
import { stageMailChanges } from './stageMailChanges';

export const dismissCopy = defineCallable(
  dismissCopyContract,
  { roles: MAIL_ROLES, prefetch: prefetchMailItem },
  (callContext, { commandId, mailId }) =>
    runCommand(callContext, commandId, async context => {
      const item = await context.reader.get(MAIL_ITEMS, mailId);
      assertAtSite(context, item.siteId);
      const changes = removePendingCopy(item, context.caller.id);
      return {
        stage(batch: WriteBatch) {
          stageMailChanges(context, batch, changes);
          return null;
        },
      };
    }),
);
