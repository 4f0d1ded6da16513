import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canHandleMail, canSucceed } from '../../../../domain/admin/adminScope';
import {
  countOpenWorkContract,
  deactivateUserContract,
} from '../../../../domain/admin/contracts';
import type { User } from '../../../../domain/organisation/User';
import {
  Button,
  ErrorNotice,
  ListRow,
  Notice,
  Section,
  Sheet,
  Text,
} from '../../../components/ui';
import { useCallableQuery } from '../../../hooks/useCallableQuery';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../i18n/useFormatters';
import { UserField } from '../../organisation/UserPicker';

interface DeactivationSheetProps {
  user: User;
  hasUnsavedInput: boolean;
  onClose(): void;
  onDeactivated(message: string): void;
}

function OpenWorkSummary({ user }: { user: User }) {
  const { t } = useTranslation('admin');
  const { formatNumber } = useFormatters();
  const { data, error, refetch } = useCallableQuery(
    countOpenWorkContract,
    { userId: user.id },
    { gcTime: 0 },
  );
  if (error) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  const renderCount = (count?: number) => (
    <Text variant="bodyStrong">
      {count === undefined ? '…' : formatNumber(count)}
    </Text>
  );
  return (
    <Section flush>
      <ListRow
        icon="email-outline"
        title={t('deactivation.openMail')}
        trailing={renderCount(data?.mailCount)}
      />
      <ListRow
        icon="check-decagram-outline"
        title={t('deactivation.approvals')}
        trailing={renderCount(data?.approvalCount)}
      />
      {user.managedUnitIds.length > 0 && (
        <ListRow
          icon="sitemap-outline"
          title={t('deactivation.units')}
          subtitle={t('deactivation.unitsHint')}
          trailing={renderCount(user.managedUnitIds.length)}
        />
      )}
    </Section>
  );
}

export function DeactivationSheet({
  user,
  hasUnsavedInput,
  onClose,
  onDeactivated,
}: DeactivationSheetProps) {
  const { t } = useTranslation('admin');
  const [successorUserId, setSuccessorUserId] = useState<string | null>(null);
  const { mutate, isPending, error } = useCommand(deactivateUserContract);
  const name = user.displayName;
  const finishDeactivation = () => {
    onClose();
    onDeactivated(t('deactivation.done', { name }));
  };
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={t(
          successorUserId
            ? 'deactivation.confirmWithHandover'
            : 'deactivation.confirm',
        )}
        busy={isPending}
        onPress={() =>
          mutate(
            { userId: user.id, successorUserId },
            { onSuccess: finishDeactivation },
          )
        }
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t('deactivation.title', { name })}
      onClose={onClose}
      footer={footer}
    >
      <Text color="secondary">{t('deactivation.explanation')}</Text>
      {hasUnsavedInput && (
        <Notice tone="warning" message={t('deactivation.unsavedInput')} />
      )}
      {canHandleMail(user) && (
        <>
          <OpenWorkSummary user={user} />
          <UserField
            optional
            label={t('deactivation.successor')}
            hint={t('deactivation.successorHint')}
            value={successorUserId}
            onChange={setSuccessorUserId}
            siteId={user.siteIds.length === 1 ? user.siteIds[0] : null}
            preferredUnitId={user.unitId}
            isSelectable={candidate => canSucceed(candidate, user)}
          />
        </>
      )}
    </Sheet>
  );
}
