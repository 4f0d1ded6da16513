import { useTranslation } from 'react-i18next';
import type { DecisionOutcome } from '../../../domain/approvals/Approval';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import type { MailState } from '../../../domain/mail/contracts';
import { DecisionSheet } from '../../components/approvals/DecisionSheet';
import { useFormText } from '../../components/forms/useFormText';
import { LabelValue } from '../../components/ui';
import { useFormRequest } from '../../hooks/forms/useFormRequest';
import { useDecideApproval } from '../../hooks/useDecideApproval';
import type { DecideApproval } from '../../usecases/approvals/DecideApproval';
import { useApprovalToast } from '../mail/moves/useApprovalToast';

export interface RowDecision {
  approval: PendingApproval;
  outcome: DecisionOutcome;
}

interface RowDecisionSheetProps extends RowDecision {
  decide: DecideApproval;
  onClose: () => void;
}

/** The dates or the amount, so that a form can be decided without opening it. */
function FormSummary({ approval }: Pick<RowDecision, 'approval'>) {
  const { summarizeForm } = useFormText();
  const form = useFormRequest(approval.id).data;
  const summary = form && summarizeForm(form);
  return summary ? (
    <LabelValue label={approval.requesterName} value={summary} />
  ) : null;
}

export function RowDecisionSheet({
  approval,
  outcome,
  decide,
  onClose,
}: RowDecisionSheetProps) {
  const { t } = useTranslation(['approvals', 'forms']);
  const showResultToast = useApprovalToast();
  const { mutate, isPending, error } = useDecideApproval(decide);
  const { reference, title } = approval;
  const isFormApproval =
    approval.subjectType === 'form' && outcome === 'approved';

  const handleDecided = (state: MailState | null) => {
    showResultToast(t(`decision.${outcome}.done`, { reference }), state);
    onClose();
  };

  return (
    <DecisionSheet
      outcome={outcome}
      subtitle={[reference, title].filter(Boolean).join(' · ')}
      description={
        isFormApproval
          ? t('forms:detail.approvalDescription')
          : t(`decision.${outcome}.description`)
      }
      busy={isPending}
      error={error}
      onSubmit={comment =>
        mutate({ approval, outcome, comment }, { onSuccess: handleDecided })
      }
      onClose={onClose}
    >
      {approval.subjectType === 'form' && <FormSummary approval={approval} />}
    </DecisionSheet>
  );
}
