import { useEffect, useRef, useState } from 'react';
import { isRestricted } from '../../../../domain/mail/MailItem';
import { useDebouncedSave } from '../../../hooks/useDebouncedSave';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { LetterDraft } from '../../../repositories/LetterDraftRepository';
import { useAdapters } from '../../../services/AdaptersContext';
import { removeTemporaryFiles } from '../../../usecases/files/removeTemporaryFiles';
import type { ComposerSetup } from './useComposerSetup';

const DEBOUNCE_MS = 400;

type DraftStatus = 'unchanged' | 'saved' | 'restricted' | 'failed';

/** Stores `draft` as it changes. If it can't be stored, leaving the screen asks first. */
export function useDraftAutosave(
  { repository, blankDraft }: ComposerSetup,
  draft: LetterDraft,
) {
  const { fileSystem } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  const isClosedRef = useRef(false);
  const draftJson = JSON.stringify(draft);
  const isChanged = draftJson !== JSON.stringify(blankDraft);

  function getStatus(): DraftStatus {
    if (!isChanged) {
      return 'unchanged';
    }
    if (isRestricted(draft.form)) {
      return 'restricted';
    }
    return hasFailed ? 'failed' : 'saved';
  }
  const status = getStatus();
  const { allowLeaving } = useUnsavedChangesGuard(
    status === 'restricted' || status === 'failed',
  );

  const scheduleSave = useDebouncedSave(() => {
    if (!isClosedRef.current) {
      const write = isChanged
        ? repository.writeDraft(draft)
        : repository.removeDraft();
      write.then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    }
  }, DEBOUNCE_MS);

  useEffect(() => {
    scheduleSave();
  }, [draftJson, scheduleSave]);

  /** Removes the draft with its files, and lets the screen close. A failed removal must not hide a successful submission. */
  async function closeDraft(): Promise<void> {
    isClosedRef.current = true;
    await Promise.allSettled([
      repository.removeDraft(),
      removeTemporaryFiles(fileSystem, draft.files),
    ]);
    allowLeaving();
  }

  return { status, closeDraft };
}
