import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../../components/ui';
import { useAuditEntries } from '../../../hooks/admin/useAuditEntries';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import type { PaneProps } from '../SearchPane';
import { AuditCard } from './AuditCard';

export function AuditLogPane({ onBack }: PaneProps) {
  const { t } = useTranslation('admin');
  return (
    <Screen
      compact
      title={t('menu.AuditLog.title')}
      onBack={onBack}
      scroll={false}
    >
      <PagedList
        readable
        list={useAuditEntries()}
        getKey={entry => entry.id}
        renderItem={entry => <AuditCard entry={entry} />}
        empty={{
          icon: 'history',
          title: t('audit.emptyTitle'),
          message: t('audit.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>) {
  return <AuditLogPane onBack={navigation.goBack} />;
}
