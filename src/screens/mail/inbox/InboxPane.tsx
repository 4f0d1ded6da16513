import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasRole } from '../../../../domain/organisation/User';
import {
  BulkReportView,
  type BulkReport,
} from '../../../components/mail/BulkReportView';
import {
  Button,
  FloatingButton,
  IconButton,
  Screen,
  Stack,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { NO_INBOX_FILTERS } from '../../../repositories/mailRepository';
import { BulkActionBar } from './BulkActionBar';
import { InboxFilterButton } from './InboxFilterButton';
import type { InboxListProps } from './InboxList';
import { InboxTabs } from './InboxTabs';
import { useMailSelection } from './useMailSelection';

export function InboxPane(
  props: Pick<InboxListProps, 'openMailId' | 'onOpenMail'>,
) {
  const { t } = useTranslation(['mail', 'common']);
  const navigation = useAppNavigation();
  const { user } = useSession();
  const [filters, setFilters] = useState(NO_INBOX_FILTERS);
  const [bulkReport, setBulkReport] = useState<BulkReport | null>(null);
  const selection = useMailSelection();
  const { isSelecting, selectedRows } = selection;
  const closeBulkReport = () => setBulkReport(null);
  useAndroidBack(isSelecting, selection.endSelection);
  useAndroidBack(bulkReport !== null, closeBulkReport);

  const showBulkReport = (report: BulkReport) => {
    selection.endSelection();
    setBulkReport(report);
  };

  const actions = isSelecting ? (
    <Button
      variant="text"
      label={t('common:actions.cancel')}
      onPress={selection.endSelection}
    />
  ) : (
    <>
      <InboxFilterButton filters={filters} onChange={setFilters} />
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label={t('bulk.select')}
        onPress={() => selection.selectRows([])}
      />
      <IconButton
        icon="square-edit-outline"
        label={t('inbox.newLetter')}
        onPress={() => navigation.navigate('OutgoingComposer')}
      />
    </>
  );

  return (
    <>
      {/* Hidden, not unmounted, so that the tab and its scroll position survive the report. */}
      <Stack fill style={bulkReport && styles.hidden}>
        <Screen
          scroll={false}
          title={
            isSelecting
              ? t('bulk.selected', { count: selectedRows.length })
              : t('inbox.title')
          }
          actions={actions}
          footer={
            isSelecting && (
              <BulkActionBar rows={selectedRows} onFinished={showBulkReport} />
            )
          }
        >
          <InboxTabs
            {...props}
            filters={filters}
            selection={selection}
            onResetFilters={() => setFilters(NO_INBOX_FILTERS)}
          />
          {hasRole(user, 'clerk') && !isSelecting && (
            <FloatingButton
              label={t('register.title')}
              onPress={() => navigation.navigate('RegisterMail')}
            />
          )}
        </Screen>
      </Stack>
      {bulkReport && (
        <BulkReportView report={bulkReport} onDone={closeBulkReport} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
