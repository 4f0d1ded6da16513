import { useTranslation } from 'react-i18next';
import { createLazyComponent } from '../../components/createLazyComponent';
import { EmptyState } from '../../components/ui';
import type { useDetailPane } from '../../hooks/useDetailPane';

const MailDetailPane = createLazyComponent(() =>
  import('./MailDetailPane').then(module => module.MailDetailPane),
);

interface SelectedMailPaneProps {
  /** Its selected item is a mail id. */
  pane: ReturnType<typeof useDetailPane<string>>;
  onDeleted: () => void;
}

/** The secondary pane beside a list of mail. */
export function SelectedMailPane({ pane, onDeleted }: SelectedMailPaneProps) {
  const { t } = useTranslation('mail');
  return pane.selectedItem ? (
    <MailDetailPane
      mailId={pane.selectedItem}
      onBack={pane.coversList ? pane.closePane : undefined}
      onDeleted={onDeleted}
    />
  ) : (
    <EmptyState
      icon="email-open-outline"
      tone="neutral"
      title={t('inbox.noSelection')}
      message={t('inbox.noSelectionHint')}
    />
  );
}
