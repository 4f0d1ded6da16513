import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listOwnApproverKeys } from '../../../domain/approvals/Approval';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import { ApprovalRow } from '../../components/approvals/ApprovalRow';
import {
  DeputyNotice,
  getCurrentDeputy,
} from '../../components/approvals/DeputyNotice';
import { Button, PagedList, Screen } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildApprovalsQuery } from '../../repositories/approvalsRepository';
import { SUBJECT_HANDLERS } from './approvalSubjects';
import { RowDecisionSheet, type RowDecision } from './RowDecisionSheet';

interface ApprovalsPaneProps {
  openApprovalId: string | undefined;
  onOpenApproval: (approval: PendingApproval) => void;
}

export function ApprovalsPane({
  openApprovalId,
  onOpenApproval,
}: ApprovalsPaneProps) {
  const { t } = useTranslation('approvals');
  const navigation = useAppNavigation();
  const { user } = useSession();
  const now = useNow();
  const result = usePagedQuery(buildApprovalsQuery(user, now));
  const [decision, setDecision] = useState<RowDecision | null>(null);
  const deputy = getCurrentDeputy(user, now);

  const renderRow = (approval: PendingApproval) => (
    <ApprovalRow
      approval={approval}
      isDelegated={!listOwnApproverKeys(user).includes(approval.approverKey)}
      isOwnRequest={approval.requesterId === user.id}
      active={approval.id === openApprovalId}
      disabled={!result.isLive}
      onPress={() => onOpenApproval(approval)}
      onDecide={outcome => setDecision({ approval, outcome })}
    />
  );

  return (
    <Screen
      scroll={false}
      title={t('title')}
      actions={
        <Button
          variant="text"
          icon="account-switch-outline"
          label={t('deputy.title')}
          onPress={() => navigation.navigate('Deputy')}
        />
      }
    >
      <PagedList
        list={{ ...result, items: result.rows }}
        getKey={approval => approval.id}
        renderItem={renderRow}
        header={deputy && <DeputyNotice deputy={deputy} />}
        empty={{
          icon: 'check-decagram-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
      {decision && (
        <RowDecisionSheet
          {...decision}
          decide={SUBJECT_HANDLERS[decision.approval.subjectType].decide}

          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
}
