import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import {
  DEFAULT_PREFERENCES,
  PREFERENCES,
  type Preferences,
} from '../../domain/common/Preferences';
import { useFirestore } from '../context/FirebaseContext';
import { useSession } from '../context/SessionContext';
import { i18n, resolveLanguage } from '../i18n/i18n';
import {
  createPreferencesWriter,
  writeDevicePreferences,
} from '../repositories/preferencesRepository';
import { useAdapters } from '../services/AdaptersContext';
import { usePreferencesState } from '../store/preferencesState';
import { useLiveDocument } from './useLiveDocument';

function useApplyPreferences() {
  const { keyValueStore } = useAdapters();
  const [, setPreferences] = usePreferencesState();
  return useCallback(
    (preferences: Preferences) => {
      setPreferences(preferences);
      writeDevicePreferences(keyValueStore, preferences);
    },
    [keyValueStore, setPreferences],
  );
}

function usePreferencesWriter() {
  const firestore = useFirestore();
  const { keyValueStore } = useAdapters();
  const userId = useSession().user.id;
  return useMemo(
    () => createPreferencesWriter(firestore, keyValueStore, userId),
    [firestore, keyValueStore, userId],
  );
}

export function usePreferences() {
  const [preferences] = usePreferencesState();
  const applyPreferences = useApplyPreferences();
  const { mutate: updatePreferences, error } = useMutation({
    mutationFn: usePreferencesWriter().saveChanges,
    onMutate: changes => applyPreferences({ ...preferences, ...changes }),
  });
  return { preferences, error, updatePreferences };
}

/** Follows the server's copy. A first sign-in stores the device's language, which e-mail notices then use. */
export function usePreferencesSync(): void {
  const { user } = useSession();
  const applyPreferences = useApplyPreferences();
  const writer = usePreferencesWriter();
  const { data: serverPreferences } = useLiveDocument(PREFERENCES, user.id);

  useEffect(() => {
    writer.sendUnsentChanges().catch(logSaveFailure);
  }, [writer]);

  useEffect(() => {
    if (serverPreferences) {
      applyPreferences(serverPreferences);
    } else if (serverPreferences === null) {
      const language = resolveLanguage(i18n.language);
      writer
        .saveChanges({ ...DEFAULT_PREFERENCES, language })
        .catch(logSaveFailure);
    }
  }, [serverPreferences, applyPreferences, writer]);
}

/** The next start tries again. */
function logSaveFailure(error: unknown): void {
  console.warn('The preferences could not be saved.', error);
}
