import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './ConfirmProvider';

/** Returns a function that resolves to true if the user agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }),
    [confirm, t],
  );
}
