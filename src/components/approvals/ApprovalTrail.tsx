import { useTranslation } from 'react-i18next';
import {
  getPendingStep,
  type Approval,
  type ResolvedStep,
} from '../../../domain/approvals/Approval';
import { useFormatters } from '../../i18n/useFormatters';
import { Timeline, type TimelineEntry } from '../ui';

const STEP_APPEARANCES = {
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  waiting: { icon: 'timer-sand', tone: 'review' },
  upcoming: { icon: 'circle-outline', tone: 'neutral' },
} as const;

interface ApprovalTrailProps {
  approval: Approval;
  /** Hides the steps that will never be decided. */
  isWithdrawn?: boolean;
  /** What followed the steps, such as a withdrawal. */
  laterEntries?: readonly TimelineEntry[];
}

/** The request and each of its steps, for a letter or a form. */
export function ApprovalTrail({
  approval,
  isWithdrawn = false,
  laterEntries = [],
}: ApprovalTrailProps) {
  const { t } = useTranslation('approvals');
  const { formatDateTime } = useFormatters();
  const pendingStep = isWithdrawn ? null : getPendingStep(approval);

  const buildStepEntry = (step: ResolvedStep, index: number): TimelineEntry => {
    const id = String(index);
    const { decision } = step;
    if (!decision) {
      const state = step === pendingStep ? 'waiting' : 'upcoming';
      return {
        id,
        ...STEP_APPEARANCES[state],
        title: t(`trail.${state}`, {
          name: step.approverName ?? t('trail.anAdministrator'),
        }),
        caption: t(`stepKinds.${step.kind}`),
      };
    }
    const name = decision.onBehalfOfName
      ? t('onBehalfOf', {
          name: decision.userName,
          principal: decision.onBehalfOfName,
        })
      : decision.userName;
    return {
      id,
      ...STEP_APPEARANCES[decision.outcome],
      title: t(`trail.${decision.outcome}`, { name }),
      caption: formatDateTime(decision.at),
      comment: decision.comment,
    };
  };

  const requestEntry: TimelineEntry = {
    id: 'request',
    icon: 'file-send-outline',
    tone: 'info',
    title: t('trail.requested', { name: approval.requesterName }),
    caption: formatDateTime(approval.requestedAt),
  };
  const steps = approval.steps.filter(step => step.decision || pendingStep);
  return (
    <Timeline
      entries={[requestEntry, ...steps.map(buildStepEntry), ...laterEntries]}
    />
  );
}
