import { useTranslation } from 'react-i18next';
import type { DecisionOutcome } from '../../../domain/approvals/Approval';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import type { MailState } from '../../../domain/mail/contracts';
import { DecisionSheet } from '../../components/approvals/DecisionSheet';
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

export function RowDecisionSheet({
  approval,
  outcome,
  decide,
  onClose,
}: RowDecisionSheetProps) {
  const { t } = useTranslation('approvals');
  const showResultToast = useApprovalToast();
  const { mutate, isPending, error } = useDecideApproval(decide);
  const { reference, title } = approval;

  const handleDecided = (state: MailState | null) => {
    showResultToast(t(`decision.${outcome}.done`, { reference }), state);
    onClose();
  };

  return (
    <DecisionSheet
      outcome={outcome}
      subtitle={[reference, title].filter(Boolean).join(' · ')}
      busy={isPending}
      error={error}
      onSubmit={comment =>
        mutate({ approval, outcome, comment }, { onSuccess: handleDecided })
      }
      onClose={onClose}
    />
  );
}
