import type { WriteBatch } from 'firebase-admin/firestore';
import {
  closeEntry,
  type IntakeEntry,
  type StoredIntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import { changeMail } from '../../../../domain/mail/MailChange';
import {
  isRestricted,
  MAIL_ITEMS,
  type MailItem,
} from '../../../../domain/mail/MailItem';
import { updateDispatch } from '../../../../domain/mail/moves/dispatchMoves';
import {
  findAcknowledgedItem,
  stageAcknowledgementBounce,
} from '../../correspondents/acknowledgementBounces';
import { stageAppendedAttachments } from '../../mail/mailAttachments';
import { stageMailChanges } from '../../mail/stageMailChanges';
import type { WorkContext } from '../../runtime/Services';
import { findLetterByMessageIds, toMailLink } from '../proposals/findMail';
import { buildAttachments } from '../tray/buildAttachments';
import type { DeliveryReport } from '../message/automaticMail';

export interface ReportPlan {
  entry: StoredIntakeEntry;
  stageLetter(batch: WriteBatch): void;
}

function buildBounceChange(
  letter: MailItem,
  { diagnostic }: DeliveryReport,
  bouncedAt: number,
  now: number,
) {
  const dispatch = updateDispatch(letter, now, {
    bouncedAt,
    providerMessage: diagnostic,
  });
  return changeMail(
    { caller: null, now },
    letter,
    { dispatch },
    { action: 'bounce', comment: diagnostic },
  );
}

/** A report quotes its letter, so it stays out of the tray if the tray's clerks can't read that letter. */
function linkEntry(entry: IntakeEntry, letter: MailItem): StoredIntakeEntry {
  if (isRestricted(letter) || letter.siteId !== entry.siteId) {
    return closeEntry(entry);
  }
  return entry.mark?.kind === 'bounce'
    ? { ...entry, mark: { ...entry.mark, letter: toMailLink(letter) } }
    : entry;
}

/** Shows a failure on the outgoing or acknowledged letter that it concerns. Returns null if none has the returned Message-ID. */
export async function planDeliveryReport(
  context: WorkContext,
  entry: IntakeEntry,
  report: DeliveryReport,
): Promise<ReportPlan | null> {
  const match =
    (await findLetterByMessageIds(context, report.returnedMessageIds)) ??
    (await findAcknowledgedItem(context, report.returnedMessageIds));
  if (!match) {
    return null;
  }
  const letter = await context.reader.get(MAIL_ITEMS, match.id);
  const linkedEntry = linkEntry(entry, letter);
  return {
    entry: linkedEntry,
    stageLetter(batch) {
      if (report.hasFailed && letter.direction === 'in') {
        stageAcknowledgementBounce(context, batch, letter, report.diagnostic);
      } else if (report.hasFailed) {
        stageMailChanges(context, batch, [
          buildBounceChange(letter, report, entry.receivedAt, context.now),
        ]);
      }
      if (linkedEntry.status === 'closed') {
        const attachments = buildAttachments(
          { files: [], originalMessage: entry.originalMessage },
          { mailId: letter.id, userId: letter.createdBy, now: context.now },
        );
        stageAppendedAttachments(context, batch, attachments);
      }
    },
  };
}
