import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import type { RegistrationInput } from '../../domain/mail/schemas';
import { useQueue } from '../context/QueueContext';
import { useAdapters } from '../services/AdaptersContext';
import type { LocalFile } from '../services/LocalFile';
import { saveRegistration } from '../usecases/queue/saveRegistration';
import { useQueueEntries } from './useQueueState';

/** Saves the Register Mail form. `queueEntryId` names a failed entry to edit, which is returned as `draft`. */
export function useRegistrationQueue(queueEntryId?: string) {
  const queue = useQueue();
  const { fileSystem } = useAdapters();
  const failedEntry = useQueueEntries<RegistrationInput>('registration').find(
    ({ id, status }) => id === queueEntryId && status === 'failed',
  );
  // Kept until a save succeeds, so that saving after a refusal replaces the refused entry.
  const entryIdRef = useRef<string | null>(null);
  useEffect(() => {
    entryIdRef.current ??= failedEntry?.id ?? null;
  }, [failedEntry]);

  return {
    draft: failedEntry
      ? {
          registration: failedEntry.payload,
          files: failedEntry.files,
          error: failedEntry.error,
        }
      : null,
    async saveRegistration(
      registration: RegistrationInput,
      files: readonly LocalFile[],
    ) {
      entryIdRef.current ??= createUuid();
      const outcome = await saveRegistration(
        { queue, fileSystem },
        entryIdRef.current,
        registration,
        files,
      );
      entryIdRef.current = null;
      return outcome;
    },
  };
}
