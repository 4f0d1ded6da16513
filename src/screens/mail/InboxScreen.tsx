import { useTranslation } from 'react-i18next';
import { hasReaderKey } from '../../../domain/mail/access';
import type { MailSummary } from '../../../domain/mail/MailSummary';
import { EmptyState, SplitView } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDetailPane } from '../../hooks/useDetailPane';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { InboxPane } from './inbox/InboxPane';
import { MailDetailPane } from './MailDetailPane';

export function InboxScreen() {
  const { t } = useTranslation('mail');
  const navigation = useAppNavigation();
  const openDestination = useOpenDestination();
  const { user } = useSession();
  const {
    selectedItem: openMailId,
    coversList,
    openItem,
    closePane,
  } = useDetailPane<string>(mailId =>
    navigation.navigate('MailDetail', { mailId }),
  );

  const openMail = (mail: MailSummary) => {
    // A clerk dispatches a restricted letter from its address label, without reading it.
    const isDispatchOnly =
      mail.dispatchState !== null && !hasReaderKey(user, mail);
    if (isDispatchOnly) {
      openDestination('Dispatch');
    } else {
      openItem(mail.id);
    }
  };

  return (
    <SplitView
      keepSecondary={coversList}
      primary={<InboxPane openMailId={openMailId} onOpenMail={openMail} />}
      secondary={
        openMailId ? (
          <MailDetailPane
            mailId={openMailId}
            onBack={coversList ? closePane : undefined}
            onDeleted={closePane}
          />
        ) : (
          <EmptyState
            icon="email-open-outline"
            tone="neutral"
            title={t('inbox.noSelection')}
            message={t('inbox.noSelectionHint')}
          />
        )
      }
    />
  );
}
