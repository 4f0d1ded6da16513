import { useTranslation } from 'react-i18next';
import { withdrawFormContract } from '../../../../domain/forms/contracts';
import type { SubmittedForm } from '../../../../domain/forms/FormRequest';
import { Button, showToast, useConfirm } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { useErrorText } from '../../../i18n/useErrorText';

export function WithdrawButton({
  form,
  disabled,
}: {
  form: SubmittedForm;
  disabled: boolean;
}) {
  const { t } = useTranslation('forms');
  const { describeError } = useErrorText();
  const confirm = useConfirm();
  // Toasts, because a decision that wins the race removes this button.
  const { mutate, isPending } = useCommand(withdrawFormContract, {
    onSuccess: ({ reference }) =>
      showToast(t('detail.withdrawn', { reference })),
    onError: error => showToast(describeError(error), 'danger'),
  });

  async function withdrawForm(): Promise<void> {
    if (
      await confirm({
        title: t('detail.withdrawQuestion'),
        message: t('detail.withdrawMessage'),
        confirmLabel: t('detail.withdraw'),
        destructive: true,
      })
    ) {
      mutate({ formId: form.id });
    }
  }

  return (
    <Button
      variant="dangerOutline"
      icon="undo-variant"
      label={t('detail.withdraw')}
      busy={isPending}
      disabled={disabled}
      onPress={withdrawForm}
    />
  );
}
