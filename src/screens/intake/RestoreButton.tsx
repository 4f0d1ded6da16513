import { useTranslation } from 'react-i18next';
import { restoreIntakeEntriesContract } from '../../../domain/intake/contracts';
import { Button, ErrorNotice, showToast } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';

export function RestoreButton({
  entryIds,
  onDone,
}: {
  entryIds: string[];
  onDone?(): void;
}) {
  const { t } = useTranslation('intake');
  const command = useCommand(restoreIntakeEntriesContract, {
    onSuccess: (_result, input) => {
      showToast(t('setAside.restored', { count: input.entryIds.length }));
      onDone?.();
    },
  });
  return (
    <>
      <ErrorNotice error={command.error} />
      <Button
        icon="tray-arrow-down"
        label={t('setAside.restore')}
        busy={command.isPending}
        disabled={entryIds.length === 0}
        onPress={() => command.mutate({ entryIds })}
      />
    </>
  );
}
