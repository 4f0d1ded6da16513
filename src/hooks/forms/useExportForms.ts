import { useMutation } from '@tanstack/react-query';
import { exportFormsContract } from '../../../domain/forms/contracts';
import type { DateRange } from '../../../domain/forms/FormInput';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import { useApi } from '../../context/ApiContext';
import { useLanguage } from '../../i18n/useLanguage';
import { shareDownload } from '../../usecases/files/shareFile';
import { useFileServices } from '../useFileServices';

/** Shares a CSV file of the forms that the user's units fulfil. */
export function useExportForms() {
  const api = useApi();
  const services = useFileServices();
  const language = useLanguage();
  return useMutation({
    async mutationFn(period: DateRange) {
      const link = await api.call(
        exportFormsContract,
        { period, language },
        { timeoutMs: TRANSFER_TIMEOUT_MS },
      );
      await shareDownload(services, link);
    },
  });
}
