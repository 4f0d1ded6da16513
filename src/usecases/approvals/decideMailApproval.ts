import { getPendingStep } from '../../../domain/approvals/Approval';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import { DomainError } from '../../../domain/common/DomainError';
import {
  moveMailContract,
  readMailContract,
} from '../../../domain/mail/contracts';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import { toMailTarget } from '../../../domain/mail/MailTarget';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import { findDocument } from '../../repositories/firestore';
import type { DecideApproval } from './DecideApproval';

/** False if the request was decided, or recalled and submitted again, since the user saw `row`. */
function isStillPending({ approval }: MailItem, row: PendingApproval): boolean {
  return (
    approval?.requestedAt === row.requestedAt &&
    approval.steps[row.stepNumber - 1] === getPendingStep(approval)
  );
}

/** A row has no version, so the item is read first. */
export const decideMailApproval: DecideApproval = async (
  { api, firestore },
  { commandId, approval, outcome, comment },
) => {
  const mailId = approval.id;
  const item = approval.isRestricted
    ? (await api.call(readMailContract, { mailId })).item
    : await findDocument(firestore, MAIL_ITEMS, mailId);
  if (!item || !isStillPending(item, approval)) {
    throw new DomainError('approvals.alreadyDecided');
  }
  const move = {
    action: outcome === 'approved' ? 'approve' : 'reject',
    comment,
  } as const;
  return api.call(
    moveMailContract,
    { commandId, ...toMailTarget(item), move },
    { timeoutMs: TRANSFER_TIMEOUT_MS },
  );
};
