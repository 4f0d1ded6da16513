import { useTranslation } from 'react-i18next';
import { Notice, ProgressBar } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useMailSources } from '../../../hooks/intake/useMailSources';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { buildUnfinishedBatchesQuery } from '../../../repositories/intakeRepository';

const MAX_SHOWN_BATCH_COUNT = 5;

/** Mail that hasn't reached the tray yet: mailboxes that fail, and batches that are being split. */
export function TrayActivity() {
  const { t } = useTranslation('intake');
  const { user } = useSession();
  const { data: sources = [] } = useMailSources(user.siteIds);
  const { data: batches = [] } = useLiveQuery(
    buildUnfinishedBatchesQuery(user),
    { limit: MAX_SHOWN_BATCH_COUNT },
  );
  const failingNames = sources
    .filter(({ active, lastError }) => active && lastError)
    .map(({ name }) => name);
  return (
    <>
      {failingNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('tray.failingSources', { names: failingNames.join(', ') })}
        />
      )}
      {batches.map(({ id, file, pages }) => {
        const message = t('tray.splitting', { fileName: file.fileName });
        return (
          <Notice key={id} icon="content-cut" message={message}>
            <ProgressBar
              tone="info"
              label={message}
              progress={pages.length / file.pageCount}
            />
          </Notice>
        );
      })}
    </>
  );
}
