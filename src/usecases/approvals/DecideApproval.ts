import type { Firestore } from 'firebase/firestore';
import type { DecisionOutcome } from '../../../domain/approvals/Approval';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import type { MailState } from '../../../domain/mail/contracts';
import type { Api } from '../../api/Api';

export interface DecisionCommand {
  commandId: string;
  /** The row as the user saw it. */
  approval: PendingApproval;
  outcome: DecisionOutcome;
  comment: string;
}

/** Decides a row of the Approvals list. It resolves to the item's state for mail, and to null otherwise. */
export type DecideApproval = (
  services: { api: Api; firestore: Firestore },
  command: DecisionCommand,
) => Promise<MailState | null>;
