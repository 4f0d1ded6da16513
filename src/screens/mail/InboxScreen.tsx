import { hasReaderKey } from '../../../domain/mail/access';
import type { MailSummary } from '../../../domain/mail/MailSummary';
import { SplitView } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDetailPane } from '../../hooks/useDetailPane';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { InboxPane } from './inbox/InboxPane';
import { SelectedMailPane } from './SelectedMailPane';

export function InboxScreen() {
  const navigation = useAppNavigation();
  const openDestination = useOpenDestination();
  const { user } = useSession();
  const pane = useDetailPane<string>(mailId =>
    navigation.navigate('MailDetail', { mailId }),
  );

  const openMail = (mail: MailSummary) => {
    // A clerk dispatches a restricted letter from its address label, without reading it.
    const isDispatchOnly =
      mail.dispatchState !== null && !hasReaderKey(user, mail);
    if (isDispatchOnly) {
      openDestination('Dispatch');
    } else {
      pane.openItem(mail.id);
    }
  };

  return (
    <SplitView
      keepSecondary={pane.coversList}
      primary={
        <InboxPane openMailId={pane.selectedItem} onOpenMail={openMail} />
      }
      secondary={<SelectedMailPane pane={pane} onDeleted={pane.closePane} />}
    />
  );
}
