import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../domain/common/arrays';
import {
  checkMailSourcesContract,
  type SourceCheck,
} from '../../../domain/intake/contracts';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import { showToast } from '../../components/ui';
import { useApi } from '../../context/ApiContext';
import { useErrorText } from '../../i18n/useErrorText';

/** The props of a "Check now" button, which reports its outcome in a toast. */
export function useCheckSources() {
  const { t } = useTranslation('intake');
  const { describeDetails, describeError } = useErrorText();
  const api = useApi();

  function reportChecks(checks: SourceCheck[]): void {
    const failed = checks.find(({ error }) => error !== null);
    const count = sumBy(checks, check => check.newMessageCount);
    if (failed?.error) {
      const cause = describeDetails(failed.error);
      showToast(
        t('check.failed', { name: failed.sourceName, cause }),
        'danger',
      );
    } else if (checks.length === 0) {
      showToast(t('check.noSources'), 'danger');
    } else if (checks.some(({ hasMore }) => hasMore)) {
      showToast(t('check.partial', { count }));
    } else {
      showToast(
        count === 0 ? t('check.nothingNew') : t('check.done', { count }),
      );
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      api.call(
        checkMailSourcesContract,
        {},
        { timeoutMs: TRANSFER_TIMEOUT_MS },
      ),
    onSuccess: reportChecks,
    onError: error => showToast(describeError(error), 'danger'),
  });
  return {
    label: t('check.action'),
    icon: 'sync' as const,
    busy: isPending,
    onPress: () => mutate(),
  };
}
