import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveBatchLayoutContract } from '../../../../domain/intake/contracts';
import type { BatchPage, ScanBatch } from '../../../../domain/intake/ScanBatch';
import { showToast } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { useOpenDestination } from '../../../hooks/useOpenDestination';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';

/** The clerk's unsaved layout. Until the first edit, it follows the stored batch. */
export function useBatchDraft(batch: ScanBatch) {
  const { t } = useTranslation('intake');
  const openDestination = useOpenDestination();
  const [draft, setDraft] = useState<Pick<
    ScanBatch,
    'pages' | 'version'
  > | null>(null);
  const { allowLeaving } = useUnsavedChangesGuard(draft !== null);
  const command = useCommand(saveBatchLayoutContract);
  const { pages, version } = draft ?? batch;

  function handleSaved(): void {
    allowLeaving();
    showToast(t('batch.saved'));
    openDestination('Intake');
  }

  return {
    layout: { pages, registeredEntryIds: batch.registeredEntryIds },
    isDirty: draft !== null,
    isSaving: command.isPending,
    error: command.error,
    setPages: (nextPages: BatchPage[]) =>
      setDraft({ pages: nextPages, version }),
    saveLayout: () =>
      command.mutate(
        { batchId: batch.id, version, pages },
        { onSuccess: handleSaved },
      ),
    discardEdits() {
      setDraft(null);
      command.reset();
    },
  };
}
