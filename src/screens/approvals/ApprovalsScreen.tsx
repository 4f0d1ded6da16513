import { useTranslation } from 'react-i18next';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import { EmptyState, SplitView } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDetailPane } from '../../hooks/useDetailPane';
import { ApprovalsPane } from './ApprovalsPane';
import { SUBJECT_HANDLERS } from './approvalSubjects';

export function ApprovalsScreen() {
  const { t } = useTranslation('approvals');
  const navigation = useAppNavigation();
  const {
    selectedItem: approval,
    coversList,
    openItem,
    closePane,
  } = useDetailPane<PendingApproval>(({ id, subjectType }) =>
    navigation.dispatch(SUBJECT_HANDLERS[subjectType].createOpenAction(id)),
  );
  const detail =
    approval &&
    SUBJECT_HANDLERS[approval.subjectType].renderPane(
      approval.id,
      coversList ? closePane : undefined,
    );
  return (
    <SplitView
      keepSecondary={coversList}
      primary={
        <ApprovalsPane
          openApprovalId={approval?.id}
          onOpenApproval={openItem}
        />
      }
      secondary={
        detail ?? (
          <EmptyState
            icon="file-eye-outline"
            tone="neutral"
            title={t('noSelection')}
            message={t('noSelectionHint')}
          />
        )
      }
    />
  );
}
