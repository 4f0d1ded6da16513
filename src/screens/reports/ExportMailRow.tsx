import { useTranslation } from 'react-i18next';
import { exportMailContract } from '../../../domain/reports/contracts';
import { ListRow, showToast, Spinner } from '../../components/ui';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useErrorText } from '../../i18n/useErrorText';
import { useLanguage } from '../../i18n/useLanguage';

export function ExportMailRow({ mailId }: { mailId: string }) {
  const { t } = useTranslation('reports');
  const { describeError } = useErrorText();
  const language = useLanguage();
  const exporting = useShareDownload(exportMailContract, {
    onError: error => showToast(describeError(error), 'danger'),
  });

  return (
    <ListRow
      icon="folder-download-outline"
      title={t('mailExport.label')}
      subtitle={t('mailExport.description')}
      trailing={exporting.isPending ? <Spinner /> : null}
      disabled={exporting.isPending}
      onPress={() => exporting.mutate({ mailId, language })}
    />
  );
}
