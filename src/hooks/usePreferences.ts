import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import {
  DEFAULT_PREFERENCES,
  PREFERENCES,
  type Preferences,
} from '../../domain/common/Preferences';
import { useFirestore } from '../context/FirebaseContext';
import { useSession } from '../context/SessionContext';
import { i18n, resolveLanguage } from '../i18n/i18n';
import {
  writeDevicePreferences,
  writeUserPreferences,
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

function useSavePreferences() {
  const firestore = useFirestore();
  const { user } = useSession();
  return useMutation({
    onMutate: useApplyPreferences(),
    mutationFn: (preferences: Preferences) =>
      writeUserPreferences(firestore, user.id, preferences),
  });
}

export function usePreferences() {
  const [preferences] = usePreferencesState();
  const { mutate: savePreferences, error } = useSavePreferences();
  return {
    preferences,
    error,
    updatePreferences: (changes: Partial<Preferences>) =>
      savePreferences({ ...preferences, ...changes }),
  };
}

/** Follows the server's copy. A first sign-in stores the device's language, which e-mail notices then use. */
export function usePreferencesSync(): void {
  const { user } = useSession();
  const applyPreferences = useApplyPreferences();
  const { mutate: savePreferences } = useSavePreferences();
  const { data: serverPreferences } = useLiveDocument(PREFERENCES, user.id);

  useEffect(() => {
    if (serverPreferences) {
      applyPreferences(serverPreferences);
    } else if (serverPreferences === null) {
      savePreferences({
        ...DEFAULT_PREFERENCES,
        language: resolveLanguage(i18n.language),
      });
    }
  }, [serverPreferences, applyPreferences, savePreferences]);
}
