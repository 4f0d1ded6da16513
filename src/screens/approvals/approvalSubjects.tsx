import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import type { DecideApproval } from '../../usecases/approvals/DecideApproval';
import { decideMailApproval } from '../../usecases/approvals/decideMailApproval';
import { MailDetailPane } from '../mail/MailDetailPane';

/** How the Approvals list opens and decides one type of row. */
interface ApprovalSubjectHandler {
  renderPane(id: string, onBack?: () => void): ReactElement;
  /** Opens the detail as a screen of its own. */
  createOpenAction(id: string): NavigationAction;
  decide: DecideApproval;
}

const MAIL_HANDLER: ApprovalSubjectHandler = {
  renderPane: (mailId, onBack) => (
    <MailDetailPane mailId={mailId} onBack={onBack} />
  ),
  createOpenAction: mailId => StackActions.push('MailDetail', { mailId }),
  decide: decideMailApproval,
};

export const SUBJECT_HANDLERS: Partial<
  Record<PendingApproval['subjectType'], ApprovalSubjectHandler>
> = {
  letter: MAIL_HANDLER,
  signOff: MAIL_HANDLER,
};
