import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { exportMailContract } from '../../../domain/reports/contracts';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import { ListRow, showToast, Spinner } from '../../components/ui';
import { useApi } from '../../context/ApiContext';
import { useFileServices } from '../../hooks/useFileServices';
import { useErrorText } from '../../i18n/useErrorText';
import { useLanguage } from '../../i18n/useLanguage';
import { shareDownload } from '../../usecases/files/shareFile';

export function ExportMailRow({ mailId }: { mailId: string }) {
  const { t } = useTranslation('reports');
  const { describeError } = useErrorText();
  const language = useLanguage();
  const api = useApi();
  const services = useFileServices();
  const exporting = useMutation({
    async mutationFn() {
      const link = await api.call(
        exportMailContract,
        { mailId, language },
        { timeoutMs: TRANSFER_TIMEOUT_MS },
      );
      await shareDownload(services, link);
    },
    onError: error => showToast(describeError(error), 'danger'),
  });

  return (
    <ListRow
      icon="folder-download-outline"
      title={t('mailExport.label')}
      subtitle={t('mailExport.description')}
      trailing={exporting.isPending ? <Spinner /> : null}
      disabled={exporting.isPending}
      onPress={exporting.mutate}
    />
  );
}
