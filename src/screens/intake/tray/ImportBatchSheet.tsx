import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE } from '../../../../domain/files/limits';
import { MAX_BYTES_BY_UPLOAD_KIND } from '../../../../domain/files/StagedUpload';
import { MAX_BATCH_PAGE_COUNT } from '../../../../domain/intake/ScanBatch';
import {
  Button,
  ErrorNotice,
  ProgressBar,
  Sheet,
  showToast,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useImportBatch } from '../../../hooks/intake/useImportBatch';
import { SiteField } from '../../organisation/SitePicker';

export function ImportBatchSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('intake');
  const { user } = useSession();
  const [siteId, setSiteId] = useState(user.siteIds[0] ?? null);
  const { mutate, isPending, error, progress } = useImportBatch();

  const handleImported = (wasPicked: boolean) => {
    if (wasPicked) {
      showToast(t('importBatch.done'));
      onClose();
    }
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      {isPending && (
        <ProgressBar label={t('importBatch.sending')} progress={progress} />
      )}
      <Button
        icon="file-upload-outline"
        label={t('importBatch.pick')}
        busy={isPending}
        disabled={!siteId}
        onPress={() => siteId && mutate(siteId, { onSuccess: handleImported })}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('importBatch.title')}
      footer={footer}
      onClose={() => !isPending && onClose()}
    >
      <Text color="secondary">
        {t('importBatch.description', {
          maxPageCount: MAX_BATCH_PAGE_COUNT,
          maxMegabytes: MAX_BYTES_BY_UPLOAD_KIND.scanBatch / BYTES_PER_MEGABYTE,
        })}
      </Text>
      <SiteField
        label={t('site')}
        siteIds={user.siteIds}
        value={siteId}
        onChange={setSiteId}
      />
    </Sheet>
  );
}
