import {
  buildPendingApproval,
  type PendingApproval,
} from '../approvals/PendingApproval';
import { getApprovalScope } from './access';
import type { MailItem } from './MailItem';

export function buildMailApprovalRow(item: MailItem): PendingApproval | null {
  return buildPendingApproval(
    {
      id: item.id,
      subjectType: item.letter ? 'letter' : 'signOff',
      reference: item.reference,
      title: item.subject,
      isUrgent: item.priority === 'urgent',
      ...getApprovalScope(item),
    },
    item.approval,
  );
}
