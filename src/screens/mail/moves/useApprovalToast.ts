import { useTranslation } from 'react-i18next';
import type { MailState } from '../../../../domain/mail/contracts';
import { showToast } from '../../../components/ui';

/** Returns a function that confirms an approval, or warns if the approved e-mail did not leave. */
export function useApprovalToast() {
  const { t } = useTranslation('mail');
  return (successMessage: string, state: MailState | null) => {
    if (
      state?.dispatchState === 'failed' ||
      state?.dispatchState === 'unknown'
    ) {
      const warning = t(`approvedButUnsent.${state.dispatchState}`, {
        reference: state.reference,
      });
      showToast(
        [warning, state.providerMessage].filter(Boolean).join('\n'),
        'danger',
      );
    } else {
      showToast(successMessage);
    }
  };
}
