import type { MailState } from '../../../domain/mail/contracts';
import type { MailChange } from '../../../domain/mail/MailChange';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import type { MailPair } from '../../../domain/mail/moves/MoveContext';
import type { MailTarget } from '../../../domain/mail/MailTarget';
import { retryOnContention } from '../runtime/contention';
import type { DocumentReader } from '../runtime/DocumentReader';
import type { WorkContext } from '../runtime/Services';
import { stageMailChanges } from './stageMailChanges';

export function prefetchMailItem(
  reader: DocumentReader,
  target: Omit<MailTarget, 'version'>,
): void {
  reader.prefetch(MAIL_ITEMS, target.mailId);
  reader.prefetch(MAIL_ITEMS, target.readHints?.pairedMailId);
}

export async function loadMailPair(
  { reader }: WorkContext,
  mailId: string,
): Promise<MailPair> {
  const item = await reader.get(MAIL_ITEMS, mailId);
  return {
    item,
    paired: item.pairedMailId
      ? await reader.get(MAIL_ITEMS, item.pairedMailId)
      : null,
  };
}

export function toMailState(item: MailItem): MailState {
  return {
    mailId: item.id,
    reference: item.reference,
    version: item.version,
    status: item.status,
    channel: item.channel,
    dispatchState: item.dispatch?.state ?? null,
    providerMessage: item.dispatch?.providerMessage ?? null,
  };
}

/** Commits a change that the server makes by itself. `buildChanges` runs again if another writer gets there first. */
export function updateMailItem<Changes extends MailChange[]>(
  workContext: WorkContext,
  mailId: string,
  buildChanges: (
    pair: MailPair,
    context: WorkContext,
  ) => Changes | Promise<Changes>,
): Promise<Changes> {
  return retryOnContention(workContext, async context => {
    const changes = await buildChanges(
      await loadMailPair(context, mailId),
      context,
    );
    if (changes.length > 0) {
      const batch = context.firestore.batch();
      stageMailChanges(context, batch, changes);
      await batch.commit();
    }
    return changes;
  });
}
