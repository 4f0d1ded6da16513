import { useTranslation } from 'react-i18next';
import { deleteMailContract } from '../../../../domain/mail/contracts';
import type { MailItem } from '../../../../domain/mail/MailItem';
import { showToast, useConfirm } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { useErrorText } from '../../../i18n/useErrorText';

export function useDeleteMail(onDeleted: () => void) {
  const { t } = useTranslation('mail');
  const { describeError } = useErrorText();
  const confirm = useConfirm();
  const { mutate, isPending } = useCommand(deleteMailContract, {
    onSuccess: () => showToast(t('actions.delete.done')),
    onError: error => showToast(describeError(error), 'danger'),
  });

  const deleteMail = async ({
    id,
    reference,
    version,
  }: Pick<MailItem, 'id' | 'reference' | 'version'>) => {
    const isConfirmed = await confirm({
      title: t('actions.delete.question', { reference }),
      message: t('actions.delete.description'),
      confirmLabel: t('actions.delete.label'),
      destructive: true,
    });
    if (isConfirmed) {
      mutate({ mailId: id, version }, { onSuccess: () => onDeleted() });
    }
  };

  return { deleteMail, isPending };
}
