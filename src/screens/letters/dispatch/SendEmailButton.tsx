import { useTranslation } from 'react-i18next';
import { sendMailContract } from '../../../../domain/mail/contracts';
import type { MailItem } from '../../../../domain/mail/MailItem';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import {
  Button,
  ErrorNotice,
  showToast,
  useConfirm,
} from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';

export function SendEmailButton({ item }: { item: MailItem }) {
  const { t } = useTranslation(['letters', 'common']);
  const confirm = useConfirm();
  const state = item.dispatch?.state;
  const sending = useCommand(sendMailContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
    onSuccess: ({ dispatchState }) =>
      dispatchState === 'sent'
        ? showToast(t('result.sent'))
        : showToast(t('result.notSent'), 'danger'),
  });

  async function sendEmail(): Promise<void> {
    const isConfirmed =
      state !== 'unknown' ||
      (await confirm({
        title: t('dispatch.resend.title'),
        message: t('dispatch.resend.message'),
        confirmLabel: t('dispatch.resend.confirm'),
      }));
    if (isConfirmed) {
      sending.mutate({ mailId: item.id, version: item.version });
    }
  }

  return (
    <>
      <ErrorNotice error={sending.error} />
      <Button
        icon="send-outline"
        label={t(state === 'ready' ? 'composer.send' : 'common:actions.retry')}
        busy={sending.isPending}
        onPress={sendEmail}
      />
    </>
  );
}
