import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import type { DecideApproval } from '../../usecases/approvals/DecideApproval';
import { decideFormApproval } from '../../usecases/approvals/decideFormApproval';
import { decideMailApproval } from '../../usecases/approvals/decideMailApproval';
import { FormDetailPane } from '../forms/FormDetailPane';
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

const FORM_HANDLER: ApprovalSubjectHandler = {
  renderPane: (formId, onBack) => (
    <FormDetailPane formId={formId} onBack={onBack} />
  ),
  createOpenAction: formId => StackActions.push('FormDetail', { formId }),
  decide: decideFormApproval,
};

export const SUBJECT_HANDLERS: Record<
  PendingApproval['subjectType'],
  ApprovalSubjectHandler
> = {
  form: FORM_HANDLER,
  letter: MAIL_HANDLER,
  signOff: MAIL_HANDLER,
};
