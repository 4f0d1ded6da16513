import { useEffect, useEffectEvent } from 'react';
import { readDispatchLabelContract } from '../../../../domain/mail/contracts';
import type { MailSummary } from '../../../../domain/mail/MailSummary';
import { showToast } from '../../../components/ui';
import { useCallableQuery } from '../../../hooks/useCallableQuery';
import { useErrorText } from '../../../i18n/useErrorText';
import { ConfirmDispatchSheet } from './ConfirmDispatchSheet';

/** Opens once the letter's address has loaded. Each opening logs a view. */
export function RestrictedDispatchSheet({
  summary,
  onClose,
}: {
  summary: MailSummary;
  onClose(): void;
}) {
  const { describeError } = useErrorText();
  const { data: label, error } = useCallableQuery(
    readDispatchLabelContract,
    { mailId: summary.id },
    { gcTime: 0, staleTime: Infinity },
  );
  const reportError = useEffectEvent(() => {
    showToast(describeError(error), 'danger');
    onClose();
  });
  useEffect(() => {
    if (error) {
      reportError();
    }
  }, [error]);
  return (
    label && (
      <ConfirmDispatchSheet item={{ ...summary, ...label }} onClose={onClose} />
    )
  );
}
